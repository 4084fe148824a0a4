import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { OneOf } from '../../components/fields/choices';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen, useFormFlow } from '../../components/FormScreen';
import { Card } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Loaded } from '../../components/states';
import { useSnapshot } from '../../context/queries';
import { useServices } from '../../context/Services';
import { CATEGORY_COLORS, colorForCategory, OTHER_CATEGORY_ID } from '../../domain/defaults';
import { readCategoryName } from '../../domain/fields';
import { Refusal } from '../../domain/problems';
import type { Category } from '../../domain/records';
import { categoryLabel } from '../../i18n/categories';
import { describeProblem } from '../../i18n/problems';
import { countCategoryBills, deleteCategory, loadCategories, saveCategory } from '../../services/settings';
import type { RouteProps } from '../routes';

export function CategoryFormContainer({ route }: RouteProps<'CategoryForm'>): ReactElement {
  const start = useSnapshot(async (ports) => {
    const id = route.params?.id ?? ports.newId();
    return { id, categories: await loadCategories(ports), billCount: await countCategoryBills(ports, id) };
  });
  return <Loaded query={start}>{(props) => <CategoryForm {...props} />}</Loaded>;
}

function CategoryForm({
  id,
  categories,
  billCount,
}: {
  id: string;
  categories: Category[];
  billCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { ports } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const stored = categories.find((category) => category.id === id);
  const others = categories.filter((category) => category !== stored);
  const initial = stored
    ? { ...stored, name: categoryLabel(stored, categories) }
    : { name: '', color: colorForCategory(categories.length) };
  const [name, setName] = useState(initial.name);
  const [color, setColor] = useState(initial.color);
  const [error, setError] = useState<string>();
  const [heirId, setHeirId] = useState(OTHER_CATEGORY_ID);
  const heir = others.find((category) => category.id === heirId) ?? others[0];
  const flow = useFormFlow(name !== initial.name || color !== initial.color);

  async function save(): Promise<void> {
    const reading = readCategoryName(stored && name === initial.name ? stored.name : name);
    if (!reading.ok) return setError(describeProblem(reading.problem));
    try {
      await saveCategory(ports, { id, name: reading.value, color });
      flow.finish(navigation.goBack);
    } catch (thrown) {
      if (!(thrown instanceof Refusal)) throw thrown;
      setError(describeProblem(thrown.problem));
    }
  }

  async function remove(to: Category): Promise<void> {
    const message =
      billCount > 0
        ? t('categories.deleteMoves', {
            bills: t('counts.bills', { count: billCount }),
            name: categoryLabel(to, categories),
          })
        : t('categories.deleteEmpty');
    if (
      !(await confirm({
        title: t('categories.deleteTitle', { name: initial.name }),
        message,
        confirm: t('actions.delete'),
        destructive: true,
      }))
    )
      return;
    await deleteCategory(ports, id, to.id);
    flow.finish(navigation.goBack);
  }

  const colors = (Object.keys(CATEGORY_COLORS) as (keyof typeof CATEGORY_COLORS)[]).map((key) => ({
    value: CATEGORY_COLORS[key],
    swatch: CATEGORY_COLORS[key],
    label: t(`categories.colors.${key}`),
  }));
  return (
    <FormScreen labels={{ title: t(stored ? 'categories.edit' : 'categories.add') }} flow={flow} onSave={save}>
      <TextField
        label={t('categories.name')}
        value={name}
        onChange={setName}
        error={error}
        autoFocus={!stored}
        autoCapitalize="words"
      />
      <OneOf label={t('categories.color')} options={colors} value={color} onChange={setColor} />
      {stored?.builtIn && <Notice tone="muted" text={t('categories.builtIn')} />}
      {stored && !stored.builtIn && heir && (
        <Card>
          {billCount > 0 && (
            <SelectField
              label={t('categories.moveTo')}
              options={others.map((other) => ({ value: other.id, label: categoryLabel(other, categories) }))}
              value={heir.id}
              onChange={setHeirId}
            />
          )}
          <Button
            kind="danger"
            icon="trash-2"
            label={t('categories.delete')}
            onPress={() => flow.run(() => remove(heir))}
          />
        </Card>
      )}
    </FormScreen>
  );
}

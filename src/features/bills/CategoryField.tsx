import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bindToForm } from '../../components/fields/bound';
import type { ValueProps } from '../../components/fields/Field';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import type { Category } from '../../domain/records';
import { categoryLabel } from '../../i18n/categories';

/** No category has an empty name, so that value can stand for "add new". */
const ADD_NEW = '';

interface CategoryFieldProps extends ValueProps<string> {
  error?: string;
  categories: Category[];
  onChosen: () => void;
}

function CategoryField({ categories, onChosen, ...name }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(!categories.some((category) => category.name === name.value));
  const options = categories.map((category) => ({ value: category.name, label: categoryLabel(category, categories) }));
  return (
    <>
      <SelectField
        label={t('billForm.category')}
        options={[...options, { value: ADD_NEW, label: t('billForm.addCategory') }]}
        value={adding ? ADD_NEW : name.value}
        onChange={(value) => {
          onChosen();
          setAdding(value === ADD_NEW);
          name.onChange(value);
        }}
      />
      {adding && <TextField {...name} label={t('billForm.newCategory')} autoCapitalize="words" />}
    </>
  );
}

export const FormCategory = bindToForm(CategoryField);

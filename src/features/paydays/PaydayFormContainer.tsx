import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { FormCalendar, FormSelect, FormText } from '../../components/fields/bound';
import { FormRecurrence } from '../../components/fields/RecurrenceField';
import { CURRENCY_OPTIONS } from '../../components/fields/SelectField';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { FormScreen, useFormFlow } from '../../components/FormScreen';
import { Loaded } from '../../components/states';
import { useSnapshot } from '../../context/queries';
import { useServices } from '../../context/Services';
import { decimalText } from '../../domain/money/amounts';
import { paydayFormSchema, type PaydayInput } from '../../domain/paydays/paydayForm';
import type { Payday } from '../../domain/records';
import { firstDateFrom } from '../../domain/series/schedule';
import { deletePayday, loadPaydays, savePayday } from '../../services/paydays';
import { loadSettings } from '../../services/settings';
import type { RouteProps } from '../routes';

export function PaydayFormContainer({ route }: RouteProps<'PaydayForm'>): ReactElement {
  const start = useSnapshot(async (ports): Promise<PaydayFormProps> => {
    const id = route.params?.id ?? ports.newId();
    const [paydays, { currency }] = await Promise.all([loadPaydays(ports), loadSettings(ports)]);
    return { id, currency, stored: paydays.find((payday) => payday.id === id) };
  });
  return <Loaded query={start}>{(props) => <PaydayForm {...props} />}</Loaded>;
}

interface PaydayFormProps {
  id: string;
  currency: string;
  stored: Payday | undefined;
}

function PaydayForm({ id, currency, stored }: PaydayFormProps): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const { grouping, decimalMark } = ports.locale;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { control, handleSubmit, formState } = useValidatedForm(
    useMemo(() => paydayFormSchema(grouping, stored), [grouping, stored]),
    {
      name: stored?.name ?? t('paydays.usualName'),
      amount: stored?.amount ? decimalText(stored.amount, decimalMark) : '',
      currency: stored?.currency ?? currency,
      next: stored ? firstDateFrom(stored, today) : today,
      recurrence: stored?.recurrence ?? 'monthly',
    },
  );
  const next = useWatch({ control, name: 'next' });
  const flow = useFormFlow(formState.isDirty);

  async function save(input: PaydayInput): Promise<void> {
    await savePayday(ports, { id, ...input });
    flow.finish(navigation.goBack);
  }

  async function remove({ name }: Payday): Promise<void> {
    const question = { title: t('paydays.deleteTitle', { name }), message: t('paydays.deleteMessage') };
    if (!(await confirm({ ...question, confirm: t('actions.delete'), destructive: true }))) return;
    await deletePayday(ports, id);
    flow.finish(navigation.goBack);
  }

  return (
    <FormScreen labels={{ title: t(stored ? 'paydays.edit' : 'paydays.add') }} flow={flow} onSave={handleSubmit(save)}>
      <FormText control={control} name="name" label={t('paydays.name')} autoCapitalize="sentences" selectTextOnFocus />
      <FormCalendar control={control} name="next" mode="date" label={t('paydays.next')} />
      <FormRecurrence control={control} name="recurrence" label={t('paydays.recurrence')} today={today} start={next} />
      <FormText
        control={control}
        name="amount"
        optional
        inputMode="decimal"
        label={t('paydays.amount')}
        hint={t('paydays.amountHint')}
      />
      <FormSelect control={control} name="currency" label={t('paydays.currency')} options={CURRENCY_OPTIONS} />
      {stored && (
        <Button
          kind="danger"
          icon="trash-2"
          label={t('paydays.delete')}
          onPress={() => flow.run(() => remove(stored))}
        />
      )}
    </FormScreen>
  );
}

import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bindToForm, FormCalendar, FormOffsets, FormOneOf, FormSelect, FormText } from '../../components/fields/bound';
import { type ValueProps } from '../../components/fields/Field';
import { CURRENCY_OPTIONS, optionsOf, SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { FormScreen, useFormFlow, type FormFlow, type FormLabels } from '../../components/FormScreen';
import { Inline } from '../../components/layout';
import { useServices } from '../../context/Services';
import { billFormSchema, type BillFormValues, type BillInput } from '../../domain/bill/billForm';
import { decimalText } from '../../domain/money/amounts';
import { REMINDER_MODES, type Category } from '../../domain/records';
import { USUAL_RECURRENCES } from '../../domain/series/repeat';
import { formatRecurrence } from '../../i18n/recurrence';

export type BillControl = Control<BillFormValues, unknown, BillInput>;

interface BillFormProps {
  labels: FormLabels;
  initial: BillFormValues;
  categories: Category[];
  autoFocus?: boolean;
  onSubmit: (input: BillInput, flow: FormFlow) => Promise<void>;
  header?: (control: BillControl) => ReactNode;
  footer?: (flow: FormFlow) => ReactNode;
}

/** The one bill form, for adding, editing and AI drafts. */
export function BillForm({
  labels,
  initial,
  categories,
  autoFocus,
  onSubmit,
  header,
  footer,
}: BillFormProps): ReactElement {
  const { t } = useTranslation();
  const { grouping, decimalMark } = useServices().ports.locale;
  const schema = useMemo(() => billFormSchema(grouping), [grouping]);
  const { control, handleSubmit, formState } = useValidatedForm(schema, initial);
  const flow = useFormFlow(formState.isDirty);
  const [reminderMode, recurrence] = useWatch({ control, name: ['reminderMode', 'recurrence'] });

  return (
    <FormScreen labels={labels} flow={flow} onSave={handleSubmit((input) => onSubmit(input, flow))}>
      {header?.(control)}
      <FormText control={control} name="title" label={t('bill.title')} autoFocus={autoFocus} />
      <Inline wrap style={styles.pair}>
        <View style={styles.amount}>
          <FormText
            control={control}
            name="amount"
            label={t('bill.amount')}
            inputMode="decimal"
            placeholder={decimalText(0, decimalMark)}
          />
        </View>
        <View style={styles.currency}>
          <FormSelect control={control} name="currency" label={t('bill.currency')} options={CURRENCY_OPTIONS} />
        </View>
      </Inline>
      <FormCalendar control={control} name="dueDate" mode="date" label={t('bill.dueDate')} />
      <FormCategory control={control} name="category" categories={categories} />
      <FormOneOf
        control={control}
        name="recurrence"
        label={t('bill.recurrence')}
        hint={recurrence === 'none' ? undefined : t('bill.recurrenceHint')}
        options={optionsOf(USUAL_RECURRENCES, (value) => formatRecurrence(value))}
      />
      <FormText control={control} name="company" optional label={t('bill.company')} autoCapitalize="words" />
      <FormText control={control} name="notes" optional multiline label={t('bill.notes')} />
      <FormOneOf
        control={control}
        name="reminderMode"
        label={t('bill.reminders')}
        options={optionsOf(REMINDER_MODES, (value) => t(`reminderMode.${value}`))}
      />
      {reminderMode === 'custom' && <FormOffsets control={control} name="reminderOffsets" label={t('bill.remindOn')} />}
      {footer?.(flow)}
    </FormScreen>
  );
}

/** No category has an empty name, so that value can stand for "add new". */
const ADD_NEW = '';

function CategoryField({
  categories,
  ...name
}: ValueProps<string> & { error?: string; categories: Category[] }): ReactElement {
  const { t } = useTranslation();
  const names = categories.map((category) => category.name);
  const [adding, setAdding] = useState(!names.includes(name.value));
  return (
    <>
      <SelectField
        label={t('bill.category')}
        options={optionsOf([...names, ADD_NEW], (value) => value || t('bill.addCategory'))}
        value={adding ? ADD_NEW : name.value}
        onChange={(value) => {
          setAdding(value === ADD_NEW);
          name.onChange(value);
        }}
      />
      {adding && <TextField {...name} label={t('bill.newCategory')} autoCapitalize="words" />}
    </>
  );
}

const FormCategory = bindToForm(CategoryField);

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  amount: { flexGrow: 3, flexBasis: 150, maxWidth: '100%' },
  currency: { flexGrow: 1, minWidth: 120 },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CalendarField } from '../../components/fields/CalendarField';
import { OffsetsField, OneOf } from '../../components/fields/choices';
import { bound, type ValueProps } from '../../components/fields/Field';
import { CURRENCY_OPTIONS, optionsOf, SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen, useFormFlow, type FormFlow, type FormLabels } from '../../components/FormScreen';
import { Inline } from '../../components/layout';
import { useServices } from '../../context/Services';
import { billFormSchema, type BillFormValues, type BillInput } from '../../domain/bill/billForm';
import { decimalText } from '../../domain/money/amounts';
import { RECURRENCES, REMINDER_MODES, type Category } from '../../domain/records';
import { t } from '../../i18n/t';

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
  const { grouping, decimalMark } = useServices().ports.locale;
  const resolver = useMemo(() => zodResolver(billFormSchema(grouping)), [grouping]);
  const { control, handleSubmit, formState } = useForm({ defaultValues: initial, resolver });
  const flow = useFormFlow(formState.isDirty);
  const [reminderMode, recurrence] = useWatch({ control, name: ['reminderMode', 'recurrence'] });

  return (
    <FormScreen labels={labels} flow={flow} onSave={handleSubmit((input) => onSubmit(input, flow))}>
      {header?.(control)}
      <Controller
        control={control}
        name="title"
        render={(c) => <TextField {...bound(c)} label={t('bill.title')} autoFocus={autoFocus} />}
      />
      <Inline wrap style={styles.pair}>
        <View style={styles.amount}>
          <Controller
            control={control}
            name="amount"
            render={(c) => (
              <TextField
                {...bound(c)}
                label={t('bill.amount')}
                inputMode="decimal"
                placeholder={decimalText(0, decimalMark)}
              />
            )}
          />
        </View>
        <View style={styles.currency}>
          <Controller
            control={control}
            name="currency"
            render={(c) => <SelectField {...bound(c)} label={t('bill.currency')} options={CURRENCY_OPTIONS} />}
          />
        </View>
      </Inline>
      <Controller
        control={control}
        name="dueDate"
        render={(c) => <CalendarField {...bound(c)} mode="date" label={t('bill.dueDate')} />}
      />
      <Controller
        control={control}
        name="category"
        render={(c) => <CategoryField {...bound(c)} categories={categories} />}
      />
      <Controller
        control={control}
        name="recurrence"
        render={(c) => (
          <OneOf
            {...bound(c)}
            label={t('bill.recurrence')}
            hint={recurrence === 'none' ? undefined : t('bill.recurrenceHint')}
            options={optionsOf(RECURRENCES, (value) => t(`recurrence.${value}`))}
          />
        )}
      />
      <Controller
        control={control}
        name="company"
        render={(c) => <TextField {...bound(c)} optional label={t('bill.company')} autoCapitalize="words" />}
      />
      <Controller
        control={control}
        name="notes"
        render={(c) => <TextField {...bound(c)} optional multiline label={t('bill.notes')} />}
      />
      <Controller
        control={control}
        name="reminderMode"
        render={(c) => (
          <OneOf
            {...bound(c)}
            label={t('bill.reminders')}
            options={optionsOf(REMINDER_MODES, (value) => t(`reminderMode.${value}`))}
          />
        )}
      />
      {reminderMode === 'custom' && (
        <Controller
          control={control}
          name="reminderOffsets"
          render={(c) => <OffsetsField {...bound(c)} label={t('bill.remindOn')} />}
        />
      )}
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

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  amount: { flexGrow: 3, flexBasis: 150, maxWidth: '100%' },
  currency: { flexGrow: 1, minWidth: 120 },
});

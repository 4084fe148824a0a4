import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BelowFold } from '../../components/BelowFold';
import { Button } from '../../components/Button';
import { FormCalendar, FormSelect, FormText } from '../../components/fields/bound';
import { CURRENCY_OPTIONS } from '../../components/fields/SelectField';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { FormScreen, useFormFlow, type FormFlow, type FormLabels } from '../../components/FormScreen';
import { Inline } from '../../components/layout';
import { useServices } from '../../context/Services';
import { billFormSchema, type BillFormValues, type BillInput } from '../../domain/bill/billForm';
import { decimalText } from '../../domain/money/amounts';
import type { Category } from '../../domain/records';
import type { BillControl, StoredBill } from './billFormValues';
import { FormCategory } from './CategoryField';
import { CommonBills } from './CommonBills';
import { RareFields } from './RareFields';
import { RunningSeriesNotice } from './RunningSeriesNotice';
import { ScheduleFields } from './ScheduleFields';
import { TitleAndIcon } from './TitleAndIcon';
import { useGuesses } from './useGuesses';

export type { BillControl };

interface BillFormProps {
  labels: FormLabels;
  initial: BillFormValues;
  categories: Category[];
  /** The bill being edited, as it is now. Fields that the user has not touched follow it. */
  stored?: StoredBill;
  onSubmit: (input: BillInput, flow: FormFlow) => Promise<void>;
  /** Turns on quick entry: common bills, a guessed category and "Save and add another". */
  onAddAnother?: (input: BillInput) => Promise<void>;
  /** `initial` already holds typing that is not saved. */
  isEdited?: boolean;
  onValues?: (values: BillFormValues) => void;
  header?: (control: BillControl) => ReactNode;
  footer?: (flow: FormFlow) => ReactNode;
}

/** The one bill form, for adding, editing and AI drafts. */
export function BillForm({
  labels,
  initial,
  categories,
  stored,
  onSubmit,
  onAddAnother,
  isEdited = false,
  onValues,
  header,
  footer,
}: BillFormProps): ReactElement {
  const { t } = useTranslation();
  const { grouping, decimalMark } = useServices().ports.locale;
  const form = useValidatedForm(
    useMemo(() => billFormSchema(grouping), [grouping]),
    initial,
  );
  const { control, handleSubmit, formState, subscribe, resetField, getValues } = form;
  const flow = useFormFlow(formState.isDirty || isEdited);
  const isQuick = onAddAnother !== undefined;
  const guesses = useGuesses(form, categories, isQuick);

  useEffect(
    () => onValues && subscribe({ formState: { values: true }, callback: ({ values }) => onValues(values) }),
    [subscribe, onValues],
  );
  useEffect(() => {
    for (const name of stored ? (Object.keys(initial) as (keyof BillFormValues)[]) : []) {
      const shown = formState.defaultValues?.[name];
      if (initial[name] !== shown && getValues(name) === shown) resetField(name, { defaultValue: initial[name] });
    }
  });

  return (
    <FormScreen labels={labels} flow={flow} onSave={handleSubmit((input) => onSubmit(input, flow))}>
      {header?.(control)}
      {isQuick && <CommonBills onPick={guesses.onCommonBill} />}
      <TitleAndIcon
        control={control}
        categories={categories}
        autoFocus={isQuick}
        onNext={() => form.setFocus('amount')}
      />
      {isQuick && <RunningSeriesNotice control={control} />}
      <Inline wrap style={styles.pair}>
        <View style={styles.amount}>
          <FormText
            control={control}
            name="amount"
            label={t('billForm.amount')}
            hint={stored?.bill.isEstimate ? t('billForm.estimateHint') : undefined}
            inputMode="decimal"
            placeholder={decimalText(0, decimalMark)}
          />
        </View>
        <View style={styles.currency}>
          <FormSelect control={control} name="currency" label={t('billForm.currency')} options={CURRENCY_OPTIONS} />
        </View>
      </Inline>
      <FormCalendar
        control={control}
        name="dueDate"
        mode="date"
        label={t('billForm.dueDate')}
        hint={stored?.bill.instalments.length ? t('billForm.instalmentHint') : undefined}
      />
      <ScheduleFields control={control} stored={stored} />
      <FormCategory control={control} name="category" categories={categories} onChosen={guesses.onCategoryChosen} />
      <BelowFold>
        <RareFields control={control} initial={initial} />
        {isQuick && (
          <Button
            kind="tonal"
            icon="plus"
            label={t('billForm.addAnother')}
            onPress={() => flow.run(handleSubmit(onAddAnother))}
          />
        )}
        {footer?.(flow)}
      </BelowFold>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  amount: { flexGrow: 3, flexBasis: 150, maxWidth: '100%' },
  currency: { flexGrow: 1, minWidth: 120 },
});

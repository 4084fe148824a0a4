import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormCalendar, FormOneOf, FormSelect } from '../../components/fields/bound';
import { optionsOf } from '../../components/fields/SelectField';
import { useValidatedForm } from '../../components/fields/useValidatedForm';
import { Inline } from '../../components/layout';
import { Sheet } from '../../components/sheet/Sheet';
import { useServices } from '../../context/Services';
import type { CategoriesById } from '../../context/settings';
import { usePaymentTotals } from '../../context/statistics';
import { scaled } from '../../design/typography';
import type { DayRange } from '../../domain/calendar/days';
import { compareText } from '../../domain/collections';
import { METHODS } from '../../domain/records';
import type { PaymentFilter } from '../../domain/search/paymentFilter';
import {
  paymentFilterSchema,
  paymentFilterValues,
  PERIODS,
  typedRange,
  type PaymentFilterValues,
} from '../../domain/search/paymentFilterForm';
import { largestFirst } from '../../domain/statistics/shares';
import { fold } from '../../domain/text';
import { lookOf } from './ShareBars';

/** A picker is no use beyond this. The smaller ones are reached from the Category and Company views. */
const MOST_CHOICES = 200;

interface PaymentFilterSheetProps {
  initial: PaymentFilter;
  categories: CategoriesById;
  onApply: (filter: PaymentFilter) => void;
  onClose: () => void;
}

export function PaymentFilterSheet({ initial, categories, onApply, onClose }: PaymentFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useServices();
  const { control, handleSubmit } = useValidatedForm(paymentFilterSchema(today), paymentFilterValues(initial, today));
  const [period, from, to] = useWatch({ control, name: ['period', 'from', 'to'] });
  const range = typedRange({ period, from, to }, today);

  function apply(filter: PaymentFilter): void {
    onApply(filter);
    onClose();
  }
  const submit = handleSubmit((filter) => apply({ ...filter, currency: initial.currency }));
  const actions = (
    <>
      <Button
        kind="text"
        label={t('paymentList.clear')}
        onPress={() => apply({ from: initial.from, to: initial.to })}
      />
      <Button label={t('paymentList.apply')} onPress={() => void submit()} />
    </>
  );
  return (
    <Sheet title={t('paymentList.filters')} action={actions} onClose={onClose}>
      <FormOneOf
        control={control}
        name="period"
        label={t('paymentList.period')}
        options={optionsOf(PERIODS, (each) => t(`paymentList.ranges.${each}`))}
      />
      {period === 'custom' && (
        <Inline wrap style={styles.days}>
          {(['from', 'to'] as const).map((name) => (
            <View key={name} style={styles.day}>
              <FormCalendar control={control} name={name} mode="date" label={t(`paymentList.${name}`)} />
            </View>
          ))}
        </Inline>
      )}
      <PaidTo control={control} by="categoryId" range={range} categories={categories} />
      <PaidTo control={control} by="company" range={range} categories={categories} />
      <FormSelect
        control={control}
        name="method"
        label={t('paymentList.views.method')}
        options={[
          { value: '', label: t('paymentList.any.method') },
          ...optionsOf(METHODS, (method) => t(`method.${method}`)),
        ]}
      />
    </Sheet>
  );
}

interface PaidToProps {
  control: Control<PaymentFilterValues, unknown, PaymentFilter>;
  by: 'categoryId' | 'company';
  range: DayRange;
  categories: CategoriesById;
}

/** Offers the categories or companies that were paid in the range. */
function PaidTo({ control, by, range, categories }: PaidToProps): ReactElement {
  const { t } = useTranslation();
  const chosen = useWatch({ control, name: by });
  const totals = usePaymentTotals(range, by).data?.totals ?? [];
  const keys = [...totals]
    .sort(largestFirst)
    .slice(0, MOST_CHOICES)
    .map(({ key }) => key);
  const options = optionsOf(
    [...new Set(chosen ? [chosen, ...keys] : keys)],
    (key) => lookOf(by, key, categories).label,
  );
  options.sort((a, b) => compareText(fold(a.label), fold(b.label)));
  return (
    <FormSelect
      control={control}
      name={by}
      label={t(`paymentList.views.${by}`)}
      hint={by === 'company' ? t('paymentList.companyHint') : undefined}
      options={[{ value: '', label: t(`paymentList.any.${by}`) }, ...options]}
    />
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'flex-start' },
  day: { flexGrow: 1, flexBasis: scaled(160), maxWidth: '100%' },
});

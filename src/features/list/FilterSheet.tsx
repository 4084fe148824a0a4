import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ManyOf, OneOf } from '../../components/fields/choices';
import { optionsOf, SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { Toggle } from '../../components/fields/Toggle';
import { Inline, Stack } from '../../components/layout';
import { MonthStepper } from '../../components/MonthStepper';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheet/Sheet';
import { useServices } from '../../context/Services';
import { monthOf } from '../../domain/calendar/days';
import { decimalText } from '../../domain/money/amounts';
import { STATUSES, type Category, type Cents } from '../../domain/records';
import { readAmountRange } from '../../domain/search/filterForm';
import { DUE_WINDOWS, type BillFilter } from '../../domain/search/filters';
import { USUAL_RECURRENCES } from '../../domain/series/repeat';
import { categoryLabel } from '../../i18n/categories';
import { describeProblem } from '../../i18n/problems';
import { formatRecurrence } from '../../i18n/recurrence';
import { t } from '../../i18n/t';

interface FilterSheetProps {
  initial: BillFilter;
  categories: Category[];
  onApply: (filter: BillFilter) => void;
  onClose: () => void;
}

function windowLabel(window: BillFilter['dueWindow']): string {
  if (window === undefined) return t('list.any');
  return window === 'overdue' ? t('status.overdue') : t('counts.days', { count: window });
}

export function FilterSheet({ initial, categories, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const typed = (cents?: Cents): string => (cents === undefined ? '' : decimalText(cents, ports.locale.decimalMark));
  const [filter, setFilter] = useState(initial);
  const [minText, setMinText] = useState(typed(initial.minAmount));
  const [maxText, setMaxText] = useState(typed(initial.maxAmount));
  const [refused, setRefused] = useState(false);
  const { minProblem, maxProblem, ...range } = readAmountRange(minText, maxText, ports.locale.grouping);
  const [minError, maxError] = [minProblem, maxProblem].map((each) => each && describeProblem(each));
  const problem = minError ?? maxError;
  const set = (changes: BillFilter): void => setFilter({ ...filter, ...changes });
  // Home's own window may be another number of days.
  const windows = [...new Set([undefined, 'overdue' as const, ...DUE_WINDOWS, initial.dueWindow])];

  function apply(chosen: BillFilter): void {
    onApply(chosen);
    onClose();
  }

  const actions = (
    <>
      <Button kind="text" label={t('list.clear')} onPress={() => apply({})} />
      <Button label={t('list.apply')} onPress={() => (problem ? setRefused(true) : apply({ ...filter, ...range }))} />
    </>
  );
  return (
    <Sheet title={t('list.filters')} action={actions} onClose={onClose}>
      {refused && problem && <Notice tone="overdue" text={t('list.fixAmounts')} />}
      <ManyOf
        label={t('list.status')}
        options={optionsOf(STATUSES, (status) => t(`status.${status}`))}
        value={filter.statuses ?? []}
        onChange={(statuses) => set({ statuses })}
      />
      <SelectField
        label={t('list.category')}
        options={[
          { value: '', label: t('list.anyCategory') },
          ...categories.map((category) => ({ value: category.id, label: categoryLabel(category, categories) })),
        ]}
        value={filter.categoryId ?? ''}
        onChange={(id) => set({ categoryId: id || undefined })}
      />
      <Inline wrap style={styles.pair}>
        <View style={styles.half}>
          <TextField label={t('list.min')} inputMode="decimal" value={minText} onChange={setMinText} error={minError} />
        </View>
        <View style={styles.half}>
          <TextField label={t('list.max')} inputMode="decimal" value={maxText} onChange={setMaxText} error={maxError} />
        </View>
      </Inline>
      <Stack gap={4}>
        <Toggle
          label={t('list.partialOnly')}
          value={filter.partialOnly ?? false}
          onChange={(partialOnly) => set({ partialOnly })}
        />
        <Toggle
          label={t('list.oneMonth')}
          value={filter.month !== undefined}
          onChange={(on) => set({ month: on ? monthOf(today) : undefined })}
        />
        {filter.month !== undefined && <MonthStepper month={filter.month} onChange={(month) => set({ month })} />}
      </Stack>
      <OneOf
        label={t('list.dueWindow')}
        options={optionsOf(windows, windowLabel)}
        value={filter.dueWindow}
        onChange={(dueWindow) => set({ dueWindow })}
      />
      <OneOf
        label={t('list.recurrence')}
        options={optionsOf([undefined, ...USUAL_RECURRENCES, 'custom' as const], (value) =>
          value === 'custom' ? t('list.custom') : value ? formatRecurrence(value) : t('list.any'),
        )}
        value={filter.recurrence}
        onChange={(recurrence) => set({ recurrence })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 130, maxWidth: '100%' },
});

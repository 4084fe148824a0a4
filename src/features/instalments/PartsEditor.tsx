import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalendarField } from '../../components/fields/CalendarField';
import { useErrorSpot } from '../../components/fields/FirstError';
import { TextField } from '../../components/fields/TextField';
import { Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/Services';
import { GUTTER } from '../../design/tokens';
import { checkInstalments } from '../../domain/bill/instalments';
import type { EditedPart, PartEdit } from '../../domain/bill/planForm';
import { laterOf } from '../../domain/calendar/days';
import { decimalText } from '../../domain/money/amounts';
import type { Bill } from '../../domain/records';
import { formatDay } from '../../i18n/format';
import { describeProblem } from '../../i18n/problems';
import { PartList } from './PartList';
import { PartRow } from './PartRow';

interface PartsEditorProps {
  bill: Bill;
  parts: readonly EditedPart[];
  edits: Readonly<Record<number, PartEdit>>;
  onEdit: (index: number, edit: PartEdit) => void;
}

/** The plan as it would be saved. A part opens to have its amount or date changed. */
export function PartsEditor({ bill, parts, edits, onEdit }: PartsEditorProps): ReactElement {
  const { t } = useTranslation();
  const { ports, today } = useServices();
  const [open, setOpen] = useState<number | null>(null);
  const checked = checkInstalments(parts, bill);
  const error = checked.ok ? undefined : describeProblem(checked.problem);
  const errorSpot = useErrorSpot(error);
  const lastDay = parts.map(({ day }) => day).reduce(laterOf);

  const fieldsOf = ({ index, amount, day, amountProblem, dayProblem }: EditedPart, number: number): ReactElement => (
    <Stack style={styles.fields}>
      <TextField
        label={t('plan.partAmount', { number })}
        inputMode="decimal"
        selectTextOnFocus
        value={edits[index]?.amount ?? decimalText(amount, ports.locale.decimalMark)}
        onChange={(typed) => onEdit(index, { amount: typed })}
        error={amountProblem && describeProblem(amountProblem)}
        onFocus={() => setOpen(index)}
      />
      <CalendarField
        mode="date"
        label={t('plan.partDay', { number })}
        value={edits[index]?.day ?? day}
        onChange={(typed) => onEdit(index, { day: typed })}
        error={dayProblem && describeProblem(dayProblem)}
      />
    </Stack>
  );

  return (
    <Stack gap={10}>
      <View ref={errorSpot} collapsable={false}>
        {error ? (
          <Notice tone="overdue" isAlert text={error} detail={t('plan.editHint')} />
        ) : (
          <Notice
            tone="primary"
            text={t('plan.summary', { count: parts.length, day: formatDay(lastDay) })}
            detail={t('plan.editHint')}
          />
        )}
      </View>
      <PartList parts={parts}>
        {(part, number) => (
          <View key={part.index}>
            <PartRow
              part={part}
              number={number}
              currency={bill.currency}
              today={today}
              onEdit={() => setOpen(open === part.index ? null : part.index)}
            />
            {(open === part.index || part.amountProblem || part.dayProblem) && fieldsOf(part, number)}
          </View>
        )}
      </PartList>
    </Stack>
  );
}

const styles = StyleSheet.create({ fields: { padding: GUTTER, paddingTop: 0 } });

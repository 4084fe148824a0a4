import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../design/theme';
import type { Tone } from '../design/tokens';
import { daysBetween } from '../domain/calendar/days';
import type { Bill, Category, Day } from '../domain/records';
import { balanceOf } from '../domain/bill/balance';
import { formatBillTiming, formatMoney, sentence } from '../i18n/format';
import { t } from '../i18n/t';
import { Icon } from './Icon';
import { Inline, layout } from './layout';
import { CategoryTile, PressRow } from './Row';
import { STATUS_LOOKS } from './StatusChip';
import { Txt } from './Txt';

export function urgencyOf({ status, dueDate }: Bill, today: Day, dueSoonDays: number): Tone {
  if (status === 'paid' || status === 'overdue') return STATUS_LOOKS[status].tone;
  return daysBetween(today, dueDate) <= dueSoonDays ? 'soon' : 'muted';
}

interface BillRowProps {
  bill: Bill;
  category: Category | undefined;
  today: Day;
  dueSoonDays: number;
  onOpen: (id: string) => void;
}

export const BillRow = memo(function BillRow({
  bill,
  category,
  today,
  dueSoonDays,
  onOpen,
}: BillRowProps): ReactElement {
  const palette = usePalette();
  const { status, title, currency } = bill;
  const isPaid = status === 'paid';
  const isPartPaid = !isPaid && bill.paidAmount > 0;
  const tone = urgencyOf(bill, today, dueSoonDays);
  const amount = formatMoney(isPaid ? bill.paidAmount : bill.remaining, currency);
  const timing = formatBillTiming(bill, today);
  const caption = bill.company ? `${bill.company} · ${timing}` : sentence(timing);
  const note = isPaid
    ? t('status.paid')
    : isPartPaid
      ? t('bill.of', { amount: formatMoney(bill.amount, currency) })
      : '';

  return (
    <PressRow
      name={`${title}, ${isPaid ? amount : t('bill.left', { amount })} ${note}, ${caption}`}
      onPress={() => onOpen(bill.id)}
      leading={<CategoryTile category={category} />}
    >
      <Inline spread gap={8}>
        <Txt variant="strong" numberOfLines={2}>
          {title}
        </Txt>
        <Txt variant="money" color={tone === 'muted' ? 'text' : tone} style={layout.trailing}>
          {amount}
        </Txt>
      </Inline>
      <Inline spread gap={8}>
        <Txt variant="caption" color={status === 'overdue' ? 'overdue' : 'muted'}>
          {status === 'overdue' && <Icon name="alert-circle" color={palette.overdue} size={12} />}
          {status === 'overdue' ? ` ${caption}` : caption}
        </Txt>
        {note ? (
          <Txt variant="caption" color={isPaid ? 'primary' : 'muted'} style={layout.trailing}>
            {note}
          </Txt>
        ) : null}
      </Inline>
      {isPartPaid && (
        // Plain views: an SVG in every row slows the list.
        <View style={[styles.track, { backgroundColor: palette.border }]}>
          <View
            style={{
              height: '100%',
              width: `${balanceOf(bill, bill.paidAmount, today).progress}%`,
              backgroundColor: palette.primary,
            }}
          />
        </View>
      )}
    </PressRow>
  );
});

const styles = StyleSheet.create({ track: { height: 4, marginTop: 5, borderRadius: 2, overflow: 'hidden' } });

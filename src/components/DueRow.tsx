import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { amountDueNow, type Due } from '../domain/dues/dues';
import type { Bill, Category, Day } from '../domain/records';
import { formatAmount, formatDay } from '../i18n/format';
import { t } from '../i18n/t';
import { AmountRow, type RowAction } from './AmountRow';
import { BillTile } from './BillTile';
import { dueWords } from './dueWords';

/** Pays what is due now on that bill. */
export type OnPay = (bill: Bill, extent: 'due') => void;

/** What a pay button pays, to fill in its name. */
export function payWords(bill: Bill, today: Day): { title: string; amount: string; day: string } {
  return {
    title: bill.title,
    amount: formatAmount(amountDueNow(bill, today), bill),
    day: formatDay(bill.dueDate, today),
  };
}

export function payAction(bill: Bill, today: Day, onPay: OnPay): RowAction {
  return { label: t('dues.pay'), name: t('dues.payName', payWords(bill, today)), onPress: () => onPay(bill, 'due') };
}

interface DueRowProps {
  due: Due;
  category: Category | undefined;
  today: Day;
  /** Colours what has to be paid by hand within that many days. */
  dueSoonDays?: number;
  /** Adds a pay button to an open bill. */
  onPay?: OnPay;
}

/** A bill or an instalment, which opens its bill, or an expected period, which opens its series. */
export const DueRow = memo(function DueRow({
  due,
  category,
  today,
  dueSoonDays = 0,
  onPay,
}: DueRowProps): ReactElement {
  const navigation = useNavigation();
  // Payments cover instalments in order, so a button is offered only where it would pay the figure beside it.
  const isPayable =
    !due.isExpected &&
    due.remaining > 0 &&
    due.day === due.source.dueDate &&
    due.remaining === amountDueNow(due.source, today);
  return (
    <AmountRow
      {...dueWords(due, today, dueSoonDays)}
      leading={<BillTile bill={due.source} category={category} />}
      onPress={() => navigation.navigate(due.isExpected ? 'Series' : 'Bill', { id: due.source.id })}
      action={onPay && isPayable ? { ...payAction(due.source, today, onPay), isQuiet: due.byAutopay } : undefined}
    />
  );
});

export function dueKey(due: Due): string {
  return `${due.source.id} ${due.isExpected ? due.day : due.part}`;
}

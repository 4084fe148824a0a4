import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { amountDueNow, type Due } from '../domain/dues/dues';
import type { Bill, Category, Day } from '../domain/records';
import { formatDay } from '../i18n/format';
import { t } from '../i18n/t';
import { AmountRow, type RowAction } from './AmountRow';
import { BillTile } from './BillTile';
import { dueWords, formatFigure } from './dueWords';

export interface Paying {
  /** Pays what is due now on that bill. */
  pay: (bill: Bill) => void;
  /** The ids of what was dealt with a moment ago, and is still in its old place. */
  justDone: ReadonlySet<string>;
}

export function payAction(bill: Bill, today: Day, { pay, justDone }: Paying): RowAction {
  const isDone = justDone.has(bill.id);
  const amount = formatFigure(amountDueNow(bill, today), bill.currency, bill.isEstimate);
  return {
    label: t('dues.pay'),
    name: t(isDone ? 'dues.paidName' : 'dues.payName', {
      title: bill.title,
      amount,
      day: formatDay(bill.dueDate, today),
    }),
    isDone,
    onPress: () => pay(bill),
  };
}

interface DueRowProps {
  due: Due;
  category: Category | undefined;
  today: Day;
  /** Colours what has to be paid by hand within that many days. */
  dueSoonDays?: number;
  /** Adds a pay button to an open bill. */
  paying?: Paying;
}

/** A bill or an instalment, which opens its bill, or an expected period, which opens its series. */
export const DueRow = memo(function DueRow({
  due,
  category,
  today,
  dueSoonDays = 0,
  paying,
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
      action={paying && isPayable ? payAction(due.source, today, paying) : undefined}
    />
  );
});

export function dueKey(due: Due): string {
  return `${due.source.id} ${due.isExpected ? due.day : due.part}`;
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AmountRow, type RowAction, type RowWords } from '../../components/AmountRow';
import { BillTile } from '../../components/BillTile';
import { payAction, payWords, type OnPay } from '../../components/DueRow';
import { dueWords, paidFor } from '../../components/dueWords';
import { daysBefore } from '../../domain/calendar/days';
import { sumOf } from '../../domain/collections';
import type { Due } from '../../domain/dues/dues';
import { seriesIdOf } from '../../domain/dues/dues';
import type { Bill, Payment } from '../../domain/records';
import { formatAmount, formatDay } from '../../i18n/format';
import { t } from '../../i18n/t';
import type { HomeOverview } from '../../services/home';
import type { RowContext } from '../../services/rowContext';
import { categoryOf, ListedDue } from '../calendar/ListedDue';

export interface OpenRowsProps {
  overview: HomeOverview;
  onPay: OnPay;
}

/** Dues that share a place, of one bill or one series, go by the first one's date. */
export function sharedWords(first: Due, dues: readonly Due[], { today, settings }: RowContext): RowWords {
  const words = dueWords(first, today, settings.dueSoonDays);
  if (dues.length === 1) return words;
  const amount = formatAmount(
    sumOf(dues, ({ remaining }) => remaining),
    { currency: first.source.currency, isEstimate: dues.some(({ isEstimate }) => isEstimate) },
  );
  const shared = { ...words, amount, spokenAmount: t('dues.left', { amount }) };
  const count = dues.length;
  return areInstalments(dues)
    ? { ...shared, details: [t('home.instalments', { count })] }
    : { ...shared, state: t('home.overdueSince', { count, day: formatDay(first.day, today) }), details: [] };
}

function areInstalments(dues: readonly Due[]): boolean {
  return dues.every(({ isExpected, source }) => !isExpected && source.id === dues[0]?.source.id);
}

export function OpenRow({ dues, overview, onPay }: OpenRowsProps & { dues: Due[] }): ReactElement | null {
  const navigation = useNavigation();
  const [first] = dues;
  if (!first) return null;
  if (dues.length === 1) return <ListedDue due={first} context={overview} onPay={onPay} />;

  const { today } = overview;
  const { id, title, currency } = first.source;
  const seriesId = areInstalments(dues) ? null : seriesIdOf(first);
  // The very oldest may be on the Next up card.
  const which = overview.nextUp?.seriesId === seriesId ? 'payNext' : 'payOldest';
  const actionOn = (bill: Bill): RowAction => ({
    ...payAction(bill, today, onPay),
    ...(seriesId && {
      label: t(`home.${which}`),
      name: t(`home.${which}Name`, payWords(bill, today)),
    }),
  });
  return (
    <AmountRow
      {...sharedWords(first, dues, overview)}
      leading={<BillTile bill={first.source} category={categoryOf(first.source, overview)} />}
      onPress={() =>
        seriesId
          ? navigation.navigate('Dues', {
              title,
              seriesId,
              currency,
              ...daysBefore(today),
              openOnly: true,
            })
          : navigation.navigate('Bill', { id })
      }
      action={first.isExpected ? undefined : actionOn(first.source)}
    />
  );
}

interface PaidRowProps {
  bill: Bill;
  /** Shown in place of all that was paid on the bill. */
  payment?: Payment;
  overview: HomeOverview;
  action?: RowAction;
}

export function PaidRow({ bill, payment, overview, action }: PaidRowProps): ReactElement {
  const navigation = useNavigation();
  const amount = formatAmount(payment?.amount ?? bill.paidAmount, bill);
  const paidOn = payment?.paidOn ?? bill.lastPaidOn ?? bill.dueDate;
  return (
    <AmountRow
      title={bill.title}
      amount={amount}
      spokenAmount={amount}
      state={t('home.paidOn', { day: formatDay(paidOn, overview.today) })}
      tone="primary"
      icon="check-circle"
      details={paidFor(bill.instalments.length > 0 ? null : bill.dueDate, paidOn, overview.today)}
      leading={<BillTile bill={bill} category={categoryOf(bill, overview)} />}
      onPress={() => navigation.navigate('Bill', { id: bill.id })}
      action={action}
    />
  );
}

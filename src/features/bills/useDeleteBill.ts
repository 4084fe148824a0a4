import { useChoice, type Choice } from '../../components/Confirm';
import { useServices } from '../../context/Services';
import type { Bill } from '../../domain/records';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/t';
import type { BillDetails } from '../../services/billDetail';
import { deleteBill } from '../../services/bills';
import type { Ports } from '../../services/ports';
import { skipBills } from '../../services/series';
import { announce } from '../announce';

/** The title alone does not tell one rent from another. */
export function titleAndDay({ title, dueDate }: Bill): { title: string; day: string } {
  return { title, day: formatDay(dueDate) };
}

export async function skipBill(ports: Ports, bill: Bill): Promise<void> {
  announce(ports, await skipBills(ports, [bill.id]), t('bill.skipped', titleAndDay(bill)));
}

function deleteQuestion({ bill, series, payments, later }: BillDetails): Choice<'delete' | 'skip'> {
  const canSkipInstead = series && !later && payments.length === 0;
  return {
    title: t('bill.deleteTitle', titleAndDay(bill)),
    message: [
      payments.length > 0 ? t('bill.deletePayments', { count: payments.length }) : t('bill.deleteUnpaid'),
      series && t(later ? 'bill.deleteLeavesSkip' : 'bill.deleteEndsSeries'),
      canSkipInstead && t('bill.deleteOrSkip'),
    ]
      .filter(Boolean)
      .join(' '),
    options: [
      ...(canSkipInstead ? [{ label: t('bill.skip'), value: 'skip' as const }] : []),
      { label: t('actions.delete'), value: 'delete', destructive: true },
    ],
  };
}

/** Asks, then deletes or skips. Resolves to whether the bill is gone. */
export function useDeleteBill(): (details: BillDetails) => Promise<boolean> {
  const { ports } = useServices();
  const choose = useChoice();

  return async (details) => {
    const { bill } = details;
    const answer = await choose(deleteQuestion(details));
    if (answer === 'skip') await skipBill(ports, bill);
    if (answer === 'delete') announce(ports, await deleteBill(ports, bill.id), t('bill.deleted', titleAndDay(bill)));
    return answer !== null;
  };
}

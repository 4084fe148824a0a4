import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/Confirm';
import { showToast } from '../../components/Toasts';
import { useServices } from '../../context/Services';
import type { BillDetails } from '../../services/billDetail';
import { deleteBill } from '../../services/bills';

/** Asks, then deletes. Resolves to whether the bill is gone. */
export function useDeleteBill(): (details: BillDetails) => Promise<boolean> {
  const { t } = useTranslation();
  const { ports } = useServices();
  const confirm = useConfirm();

  return async ({ bill, payments, later }) => {
    const message = [
      payments.length > 0 && t('bill.deletePayments', { count: payments.length }),
      bill.recurrence !== 'none' && !later && t('bill.deleteEndsSeries'),
      t('bill.deleteMessage'),
    ]
      .filter(Boolean)
      .join(' ');
    const title = t('bill.deleteTitle', { title: bill.title });
    if (!(await confirm({ title, message, confirm: t('actions.delete'), destructive: true }))) return false;
    await deleteBill(ports, bill.id);
    showToast({ text: t('bill.deleted', { title: bill.title }) });
    return true;
  };
}

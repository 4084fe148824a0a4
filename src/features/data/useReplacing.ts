import { useTranslation } from 'react-i18next';
import { hideToast } from '../../components/Toasts';
import { useServices } from '../../context/Services';
import { formatCounts } from '../../i18n/format';
import type { CatchUp } from '../../services/catchUp';
import type { OnProgress } from '../../services/progress';
import { askToRemind } from '../../services/reminders';
import type { RecordCounts } from '../../services/restore';
import type { Job, Report } from './useJob';

type Replace = (incoming: RecordCounts, work: (onProgress: OnProgress) => Promise<CatchUp>) => Promise<Report>;

/** Runs a step that replaces every record, and says what it stored apart from what catch-up then added. */
export function useReplacing(job: Job): Replace {
  const { t } = useTranslation();
  const { ports } = useServices();

  return async ({ bills, payments, receipts }, work) => {
    // An Undo still on show belongs to the records being replaced.
    hideToast();
    const { addedBills, automaticPayments, needsReview, doubtedSince, failed } = await job.stoppable(
      t('backup.restoring'),
      work,
    );
    if (bills > 0) void askToRemind(ports);
    const details = [
      receipts > 0 && t('backup.withReceipts', { count: receipts }),
      addedBills > 0 && t('backup.addedBills', { count: addedBills }),
      automaticPayments > 0 && t('backup.addedPayments', { count: automaticPayments }),
      (needsReview || doubtedSince !== null) && t('backup.questionsWait'),
      failed && t('backup.notCaughtUp'),
    ];
    return { text: t('backup.restored', formatCounts(bills, payments)), detail: details.filter(Boolean).join(' ') };
  };
}

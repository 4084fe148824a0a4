import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/Confirm';
import type { Stepper } from '../../components/Progress';
import { hideToast } from '../../components/Toasts';
import { useServices } from '../../context/Services';
import type { Backup } from '../../formats/backup/schema';
import { formatCounts, formatInstantDay } from '../../i18n/format';
import {
  confirmBackupSaved,
  createBackup,
  eraseAllData,
  loadDataStatus,
  previewRestore,
  readBackupFile,
  restoreBackup,
} from '../../services/backup';
import { exportCsv } from '../../services/csv';
import { askToRemind } from '../../services/reminders';

/** Resolves to what to tell the user, or to null if they backed out. */
type Action = () => Promise<string | null>;

export type DataAction = 'backUp' | 'restore' | 'export' | 'erase';

export function useDataActions({ during }: Stepper): Record<DataAction, Action> {
  const { t } = useTranslation();
  const { ports } = useServices();
  const confirm = useConfirm();

  async function restoreFrom(read: () => Promise<Backup>): Promise<string | null> {
    const backup = await during(t('backup.checking'), read);
    const { bills, receiptsLost } = await previewRestore(ports, backup);
    const counts = formatCounts(backup.bills.length, backup.payments.length);
    const lost = receiptsLost > 0 ? ` ${t('backup.receiptsLost', { count: receiptsLost })}` : '';
    const agreed = await confirm({
      title: t('backup.replaceTitle', { bills: t('counts.bills', { count: bills }), incoming: backup.bills.length }),
      message: t('backup.replaceMessage', { ...counts, day: formatInstantDay(backup.exportedAt) }) + lost,
      confirm: t('backup.replaceConfirm'),
      destructive: true,
    });
    if (!agreed) return null;
    // An Undo still on show belongs to the records being replaced.
    hideToast();
    await during(t('backup.restoring'), (onProgress) => restoreBackup(ports, backup, onProgress));
    if (backup.bills.length > 0) void askToRemind(ports);
    return t('backup.restored', counts);
  }

  return {
    async backUp() {
      const result = await during(t('backup.creating'), (onProgress) => createBackup(ports, onProgress));
      const question = {
        title: t('backup.savedTitle'),
        message: t('backup.savedMessage'),
        confirm: t('backup.savedYes'),
        cancel: t('backup.savedNo'),
      };
      if (result === 'unknown' && !(await confirm(question))) return null;
      await confirmBackupSaved(ports);
      const { receipts } = await loadDataStatus(ports);
      return t('backup.created') + (receipts > 0 ? ` ${t('backup.receiptsLeftOut', { count: receipts })}` : '');
    },
    async restore() {
      const [file] = await ports.documents.pick({ multiple: false });
      return file ? restoreFrom(() => readBackupFile(file)) : null;
    },
    async export() {
      await during(t('csv.exporting'), () => exportCsv(ports));
      return t('csv.exported');
    },
    async erase() {
      const { bills, payments } = await loadDataStatus(ports);
      const message = t('data.eraseMessage', formatCounts(bills, payments));
      if (
        !(await confirm({ title: t('data.eraseTitle'), message, confirm: t('data.eraseConfirm'), destructive: true }))
      )
        return null;
      hideToast();
      await during(t('data.erasing'), () => eraseAllData(ports));
      return t('data.erased');
    },
  };
}

import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/Confirm';
import { hideToast, showToast } from '../../components/Toasts';
import { useServices } from '../../context/Services';
import { formatCounts, formatInstantDay } from '../../i18n/format';
import type { Delivery } from '../../native/contracts/documents';
import {
  confirmBackupSaved,
  createArchive,
  createBackup,
  exportSpreadsheets,
  loadDataStatus,
} from '../../services/backup';
import { eraseAllData } from '../../services/erase';
import { previewRestore, readBackupFile, restoreBackup } from '../../services/restoreFile';
import { useShell } from '../recovery/shell';
import { useDestination } from './useHandOver';
import type { Job, Work } from './useJob';
import { useReplacing } from './useReplacing';

export type DataAction = 'archive' | 'backUp' | 'restore' | 'export' | 'erase';

export function useDataActions(job: Job): Record<DataAction, Work> {
  const { t } = useTranslation();
  const { ports } = useServices();
  const { startAfresh } = useShell();
  const confirm = useConfirm();
  const askWhere = useDestination();
  const replace = useReplacing(job);

  /** Only the user knows what became of a shared file. */
  async function countsAsBackup(delivery: Delivery, begun: Date): Promise<boolean> {
    const question = {
      title: t('backup.savedTitle'),
      message: t('backup.savedMessage'),
      confirm: t('backup.savedYes'),
      cancel: t('backup.savedNo'),
    };
    const isSaved = delivery === 'saved' || (delivery === 'unknown' && (await confirm(question)));
    if (isSaved) await confirmBackupSaved(ports, begun);
    return isSaved;
  }

  return {
    async archive() {
      const to = await askWhere(t('archive.hint'));
      if (!to) return null;
      const begun = ports.now();
      const { delivery, receipts, missing } = await job.stoppable(t('archive.creating'), (onProgress) =>
        createArchive(ports, to, onProgress),
      );
      if (!(await countsAsBackup(delivery, begun))) return null;
      const text = receipts > 0 ? t('archive.createdWith', { count: receipts }) : t('archive.created');
      return missing > 0
        ? { text, tone: 'soon', detail: t('archive.leftOut', { count: missing }) }
        : { text, detail: t('archive.keepElsewhere') };
    },
    async backUp() {
      const to = await askWhere(t('backup.createHint'));
      if (!to) return null;
      const begun = ports.now();
      const { receipts } = await loadDataStatus(ports);
      const delivery = await job.stoppable(t('backup.creating'), (onProgress) => createBackup(ports, to, onProgress));
      if (!(await countsAsBackup(delivery, begun))) return null;
      return { text: receipts > 0 ? t('backup.createdWithout', { count: receipts }) : t('backup.created') };
    },
    async restore() {
      const [file] = await ports.documents.pick({ multiple: false });
      if (!file) return null;
      const backup = await job.stoppable(t('backup.checking'), (onProgress) => readBackupFile(file, onProgress));
      const { stored, incoming, displaced } = await previewRestore(ports, backup);
      const facts = { ...formatCounts(incoming.bills, incoming.payments), day: formatInstantDay(backup.exportedAt) };
      const sentences = [
        backup.receipts
          ? t('archive.holds', { ...facts, receipts: t('data.receipts', { count: incoming.receipts }) })
          : t('backup.holds', facts),
        t('backup.replacesAll'),
        stored.bills > 0 && t('points.takenFirst'),
        displaced > 0 && t('backup.displaced', { count: displaced }),
      ];
      const agreed = await confirm({
        title:
          stored.bills > 0
            ? t('backup.replaceTitle', { bills: t('counts.bills', { count: stored.bills }), incoming: incoming.bills })
            : t('backup.restoreTitle', facts),
        message: sentences.filter(Boolean).join(' '),
        confirm: t('backup.replaceConfirm'),
        destructive: stored.bills > 0,
      });
      return agreed ? replace(incoming, (onProgress) => restoreBackup(ports, backup, onProgress)) : null;
    },
    async export() {
      const to = await askWhere(t('csv.exportHint'));
      const delivery = to && (await job.during(t('csv.exporting'), () => exportSpreadsheets(ports, to)));
      return delivery === 'saved' ? { text: t('csv.exported') } : null;
    },
    async erase() {
      const { bills, payments } = await loadDataStatus(ports);
      const message = t('data.eraseMessage', formatCounts(bills, payments));
      if (
        !(await confirm({ title: t('data.eraseTitle'), message, confirm: t('data.eraseConfirm'), destructive: true }))
      )
        return null;
      hideToast();
      await job.during(t('data.erasing'), () => eraseAllData(ports));
      startAfresh();
      showToast({ text: t('data.erased') });
      return null;
    },
  };
}

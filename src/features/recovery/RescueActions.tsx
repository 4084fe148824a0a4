import { useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { showToast } from '../../components/Toasts';
import { toastProblem } from '../../components/useAction';
import { formatCounts } from '../../i18n/format';
import { describeError } from '../../i18n/problems';
import { databaseFiles, intactRecords, recoverFrom, type Troubled } from '../../services/recovery';
import { readBackupFile, type Restorable } from '../../services/restoreFile';
import { JobReport } from '../data/JobReport';
import { useHandOver } from '../data/useHandOver';
import { useJob, type Work } from '../data/useJob';

interface RescueActionsProps {
  device: Troubled;
  /** The database has been closed, so the app must launch again. */
  onClosed: () => void;
}

export function RescueActions({ device, onClosed }: RescueActionsProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const handOver = useHandOver();
  const job = useJob();
  const { data: intact } = useQuery({ queryKey: ['intact', useId()], queryFn: () => intactRecords(device), gcTime: 0 });

  async function startFrom(backup: Restorable, way: 'restore' | 'repair'): Promise<null> {
    const counts = formatCounts(backup.bills.length, backup.payments.length);
    const question = {
      title: t(`recovery.${way}.title`),
      message: t(`recovery.${way}.message`, counts),
      confirm: t(`recovery.${way}.confirm`),
    };
    if (!(await confirm(question))) return null;
    const finish = await job.stoppable(t('backup.restoring'), (onProgress) => recoverFrom(device, backup, onProgress));
    await finish().then(
      () => showToast({ text: t('backup.restored', counts) }),
      (error: unknown) => toastProblem(describeError(error)),
    );
    onClosed();
    return null;
  }

  async function restore(): Promise<null> {
    const [file] = await device.documents.pick({ multiple: false });
    if (!file) return null;
    return startFrom(
      await job.stoppable(t('backup.checking'), (onProgress) => readBackupFile(file, onProgress)),
      'restore',
    );
  }

  const button = (label: string, work: Work, kind: 'filled' | 'outlined' = 'outlined'): ReactElement => (
    <Button kind={kind} label={label} disabled={job.busy} onPress={() => job.run(work)} />
  );
  return (
    <>
      <JobReport job={job} />
      {intact && button(t('recovery.repair.action'), () => startFrom(intact, 'repair'), 'filled')}
      {button(t('archive.restore'), restore)}
      {button(t('backup.restore'), restore)}
      {button(t('recovery.saveFile'), async () =>
        (await handOver(await databaseFiles(device))) === 'saved' ? { text: t('recovery.fileSaved') } : null,
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { Notice } from '../../components/Notice';
import { useTask } from '../../components/useTask';
import { formatCounts } from '../../i18n/format';
import { t } from '../../i18n/t';
import type { Launch } from '../../services/launch';
import type { Ports } from '../../services/ports';
import { pickBackup, restartFromBackup, saveDatabaseFiles } from '../../services/recovery';

interface RescueActionsProps {
  /** Given when the database did open. */
  ports?: Ports;
  onRestored: (launched: Launch) => void;
}

export function RescueActions({ ports, onRestored }: RescueActionsProps): ReactElement {
  const confirm = useConfirm();
  const task = useTask();

  async function restore(): Promise<void> {
    const backup = await pickBackup();
    if (!backup) return;
    const message = t('recovery.restoreMessage', formatCounts(backup.bills.length, backup.payments.length));
    if (await confirm({ title: t('recovery.restoreTitle'), message, confirm: t('backup.replaceConfirm') })) {
      onRestored(await restartFromBackup(backup, ports));
    }
  }

  return (
    <>
      <Button
        kind="outlined"
        label={t('recovery.saveFile')}
        disabled={task.busy}
        onPress={() => task.run(saveDatabaseFiles)}
      />
      <Button kind="outlined" label={t('backup.restore')} disabled={task.busy} onPress={() => task.run(restore)} />
      {task.problem && <Notice tone="overdue" isAlert text={task.problem} />}
    </>
  );
}

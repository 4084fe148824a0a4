import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { Notice } from '../../components/Notice';
import { useAction } from '../../components/useAction';
import { formatCounts } from '../../i18n/format';
import type { Launch } from '../../services/launch';
import type { Ports } from '../../services/ports';
import { pickBackup, restartFromBackup, saveDatabaseFiles } from '../../services/recovery';

interface RescueActionsProps {
  /** Given when the database did open. */
  ports?: Ports;
  onRestored: (launched: Launch) => void;
}

export function RescueActions({ ports, onRestored }: RescueActionsProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const action = useAction();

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
        disabled={action.busy}
        onPress={() => action.run(saveDatabaseFiles)}
      />
      <Button kind="outlined" label={t('backup.restore')} disabled={action.busy} onPress={() => action.run(restore)} />
      {action.problem && <Notice tone="overdue" isAlert text={action.problem} />}
    </>
  );
}

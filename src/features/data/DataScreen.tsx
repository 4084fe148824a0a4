import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { LinkRow } from '../../components/Row';
import { Scroll } from '../../components/Screen';
import type { DataStatus } from '../../services/backup';
import { BackupCard } from './BackupCard';
import type { DataAction } from './useDataActions';

interface DataScreenProps {
  status: DataStatus;
  busy: boolean;
  onAction: (action: DataAction | 'import') => void;
  onOpen: (screen: 'RestorePoints' | 'Log') => void;
  /** Given when part of the database is damaged. */
  onRepair?: () => void;
}

export function DataScreen({ status, busy, onAction, onOpen, onRepair }: DataScreenProps): ReactElement {
  const { t } = useTranslation();
  const runs = (action: DataAction | 'import'): { disabled: boolean; onPress: () => void } => ({
    disabled: busy,
    onPress: () => onAction(action),
  });
  return (
    <Scroll>
      {onRepair && (
        <Notice
          tone="overdue"
          text={t('recovery.titles.damaged')}
          action={{ label: t('recovery.options'), onPress: onRepair }}
        />
      )}
      <BackupCard status={status} {...runs('archive')} />
      <Section title={t('data.restoreSection')}>
        <RowGroup>
          <LinkRow
            icon="package"
            title={t('archive.restore')}
            caption={t('archive.restoreHint')}
            {...runs('restore')}
          />
          <LinkRow
            icon="clock"
            title={t('points.title')}
            caption={t('points.hint')}
            disabled={busy}
            onPress={() => onOpen('RestorePoints')}
          />
        </RowGroup>
      </Section>
      <Section title={t('data.csvSection')}>
        <RowGroup>
          <LinkRow icon="download" title={t('csv.import')} caption={t('csv.importHint')} {...runs('import')} />
          <LinkRow icon="upload" title={t('csv.export')} caption={t('csv.exportHint')} {...runs('export')} />
        </RowGroup>
      </Section>
      <Section title={t('data.jsonSection')}>
        <RowGroup>
          <LinkRow icon="save" title={t('backup.create')} caption={t('backup.createHint')} {...runs('backUp')} />
          <LinkRow
            icon="rotate-ccw"
            title={t('backup.restore')}
            caption={t('backup.restoreHint')}
            {...runs('restore')}
          />
        </RowGroup>
      </Section>
      <Section title={t('data.deviceSection')}>
        <RowGroup>
          <LinkRow
            icon="activity"
            title={t('log.title')}
            caption={t('log.hint')}
            disabled={busy}
            onPress={() => onOpen('Log')}
          />
          <LinkRow
            destructive
            icon="trash-2"
            title={t('data.erase')}
            caption={t('data.eraseHint')}
            {...runs('erase')}
          />
        </RowGroup>
      </Section>
    </Scroll>
  );
}

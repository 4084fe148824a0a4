import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../components/layout';
import { LinkRow } from '../../components/Row';
import { Scroll } from '../../components/Screen';
import { Txt } from '../../components/Txt';
import { formatCounts, formatInstantDay } from '../../i18n/format';
import type { DataStatus } from '../../services/backup';
import type { DataAction } from './useDataActions';

interface DataScreenProps {
  status: DataStatus;
  busy: boolean;
  onAction: (action: DataAction) => void;
  onImport: () => void;
}

export function DataScreen({ status, busy, onAction, onImport }: DataScreenProps): ReactElement {
  const { t } = useTranslation();
  const { bills, payments, lastBackupAt } = status;
  const runs = (action: DataAction): { disabled: boolean; onPress: () => void } => ({
    disabled: busy,
    onPress: () => onAction(action),
  });
  return (
    <Scroll>
      <Txt color="muted">{t('data.stored', formatCounts(bills, payments))}</Txt>
      <Section title={t('data.backupSection')}>
        <RowGroup>
          <LinkRow
            icon="save"
            title={t('backup.create')}
            caption={lastBackupAt ? t('backup.last', { day: formatInstantDay(lastBackupAt) }) : t('backup.never')}
            {...runs('backUp')}
          />
          <LinkRow
            icon="rotate-ccw"
            title={t('backup.restore')}
            caption={t('backup.restoreHint')}
            {...runs('restore')}
          />
        </RowGroup>
      </Section>
      <Section title={t('data.csvSection')}>
        <RowGroup>
          <LinkRow icon="upload" title={t('csv.export')} caption={t('csv.exportHint')} {...runs('export')} />
          <LinkRow
            icon="download"
            title={t('csv.import')}
            caption={t('csv.importHint')}
            disabled={busy}
            onPress={onImport}
          />
        </RowGroup>
      </Section>
      <Section title={t('data.eraseSection')}>
        <RowGroup>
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

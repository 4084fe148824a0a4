import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, Inline, layout, Stack } from '../../components/layout';
import { Tile } from '../../components/Row';
import { Heading, Txt } from '../../components/Txt';
import { usePalette } from '../../design/theme';
import { formatCounts, formatInstantDay } from '../../i18n/format';
import type { DataStatus } from '../../services/backup';

interface BackupCardProps {
  status: DataStatus;
  disabled: boolean;
  onPress: () => void;
}

/** Answers "what would I lose with this device?" */
export function BackupCard({ status, ...button }: BackupCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bills, payments, lastBackupAt, changedSince } = status;
  const isAtRisk = bills > 0 && (lastBackupAt === null || changedSince !== null);
  return (
    <Card>
      <Inline>
        <Tile icon={isAtRisk ? 'alert-triangle' : 'shield'} color={isAtRisk ? palette.soon : palette.primary} />
        <Stack gap={2} style={layout.grow}>
          <Heading>
            {lastBackupAt ? t('backup.last', { day: formatInstantDay(lastBackupAt) }) : t('backup.never')}
          </Heading>
          {lastBackupAt && (
            <Txt variant="caption" color={isAtRisk ? 'soon' : 'muted'}>
              {t(changedSince ? 'backup.changedSince' : 'backup.upToDate')}
            </Txt>
          )}
        </Stack>
      </Inline>
      <Txt color="muted">{t('data.stored', formatCounts(bills, payments))}</Txt>
      <Button icon="archive" label={t('archive.create')} {...button} />
      <Txt variant="caption" color="muted" style={layout.centered}>
        {t('archive.hint')}
      </Txt>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../design/theme';
import { RADIUS, tintOf, type Tone } from '../design/tokens';
import type { Status } from '../domain/records';
import { Icon, type IconName } from './Icon';
import { Inline } from './layout';
import { Txt } from './Txt';

export function Chip({ tone, icon, label }: { tone: Tone; icon: IconName; label: string }): ReactElement {
  const palette = usePalette();
  return (
    <Inline gap={5} style={[styles.chip, { backgroundColor: tintOf(palette, tone) }]}>
      <Icon name={icon} color={palette[tone]} size={14} />
      <Txt variant="label" color={tone}>
        {label}
      </Txt>
    </Inline>
  );
}

// Each status differs by word and icon as well as by colour.
export const STATUS_LOOKS: Record<Status, { tone: Tone; icon: IconName }> = {
  unpaid: { tone: 'muted', icon: 'clock' },
  partial: { tone: 'soon', icon: 'pie-chart' },
  paid: { tone: 'primary', icon: 'check-circle' },
  overdue: { tone: 'overdue', icon: 'alert-circle' },
};

export function StatusChip({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <Chip {...STATUS_LOOKS[status]} label={t(`status.${status}`)} />;
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
});

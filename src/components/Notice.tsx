import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { usePalette } from '../design/theme';
import { RADIUS, tintOf, type Tone } from '../design/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline, layout, Stack } from './layout';
import { Txt } from './Txt';

const ICONS: Record<Tone, IconName> = {
  primary: 'check-circle',
  soon: 'alert-triangle',
  overdue: 'alert-circle',
  muted: 'info',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  text: string;
  detail?: string;
  /** Read out as soon as it appears. */
  isAlert?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, icon = ICONS[tone], text, detail, isAlert, action }: NoticeProps): ReactElement {
  const palette = usePalette();
  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(text);
  }, [isAlert, text]);

  return (
    <Inline
      gap={10}
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tintOf(palette, tone) }]}
    >
      <View style={styles.icon}>
        <Icon name={icon} color={palette[tone]} size={16} />
      </View>
      <Stack gap={2} style={layout.grow}>
        <Txt variant={tone === 'muted' && !detail ? 'caption' : 'label'} color={tone === 'muted' ? 'text' : tone}>
          {text}
        </Txt>
        {detail ? <Txt variant="caption">{detail}</Txt> : null}
        {action && <Button kind="text" style={styles.action} {...action} />}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: 12, borderRadius: RADIUS.control },
  icon: { paddingTop: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -9, marginBottom: -10 },
});

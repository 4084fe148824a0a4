import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Inline, layout } from '../../components/layout';
import { Txt } from '../../components/Txt';
import { themedStyles, usePalette } from '../../design/theme';
import { TOUCH } from '../../design/tokens';

interface PillProps {
  label: string;
  name: string;
  icon?: IconName;
  onPress: () => void;
}

/** A small button with a touch target of full size. */
export function Pill({ label, name, icon, onPress }: PillProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && layout.pressed]}
    >
      <Inline gap={6} style={styles.pill}>
        <Txt variant="label" color="primary">
          {label}
        </Txt>
        {icon && <Icon name={icon} color={palette.primary} size={16} />}
      </Inline>
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center', paddingVertical: 4 },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 18,
    backgroundColor: palette.primaryTint,
  },
}));

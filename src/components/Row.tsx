import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { stylesByKey, usePalette } from '../design/theme';
import { GUTTER, RADIUS } from '../design/tokens';
import type { Category } from '../domain/records';
import { Icon, type IconName } from './Icon';
import { Inline, layout, Stack } from './layout';
import { Txt } from './Txt';

/** An icon on a tint of its own colour, which is given as #RRGGBB. */
export function Tile({ icon, color }: { icon: IconName; color: string }): ReactElement {
  return <Icon name={icon} color={color} style={tileStyle(color)} />;
}

const CATEGORY_ICONS = new Map<string, IconName>([
  ['rent', 'home'],
  ['utilities', 'zap'],
  ['phone', 'smartphone'],
  ['internet', 'wifi'],
  ['insurance', 'shield'],
  ['medical', 'heart'],
  ['subscriptions', 'repeat'],
  ['other', 'file-text'],
]);

export function CategoryTile({ category }: { category: Category | undefined }): ReactElement {
  const palette = usePalette();
  return <Tile icon={CATEGORY_ICONS.get(category?.id ?? '') ?? 'tag'} color={category?.color ?? palette.muted} />;
}

interface PressRowProps {
  name: string;
  onPress: () => void;
  disabled?: boolean;
  leading: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

export function PressRow({ name, onPress, disabled, leading, trailing, children }: PressRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={name}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: palette.fill }, disabled && layout.pressed]}
    >
      {leading}
      <Stack gap={2} style={layout.grow}>
        {children}
      </Stack>
      {trailing}
    </Pressable>
  );
}

interface LinkRowProps {
  icon: IconName | ReactElement;
  title: string;
  caption?: string;
  onPress: () => void;
  disabled?: boolean;
  destructive?: boolean;
  /** Does something where it is, and so has no arrow. */
  isAction?: boolean;
}

export function LinkRow({ icon, title, caption, destructive, isAction, ...rest }: LinkRowProps): ReactElement {
  const palette = usePalette();
  return (
    <PressRow
      {...rest}
      name={caption ? `${title}, ${caption}` : title}
      leading={
        typeof icon === 'string' ? <Tile icon={icon} color={destructive ? palette.overdue : palette.primary} /> : icon
      }
      trailing={!isAction && <Icon name="chevron-right" color={palette.muted} />}
    >
      <Txt variant="strong" color={destructive ? 'overdue' : 'text'}>
        {title}
      </Txt>
      {caption ? (
        <Txt variant="caption" color="muted">
          {caption}
        </Txt>
      ) : null}
    </PressRow>
  );
}

/** A label and its value, read out together. */
export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Inline spread accessible role="group" aria-label={`${label}: ${value}`} style={styles.fact}>
      <Txt color="muted">{label}</Txt>
      <Txt selectable>{value}</Txt>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  fact: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});

export const tileStyle = stylesByKey((color: string) => ({
  width: 40,
  padding: 10,
  borderRadius: RADIUS.control,
  backgroundColor: `${color}29`,
}));

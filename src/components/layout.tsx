import { Children, Fragment, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { stylesByKey, themedStyles } from '../design/theme';
import { CONTENT_WIDTH, GUTTER, RADIUS } from '../design/tokens';
import { Heading } from './Txt';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the room left in a row, and lets its text wrap. */
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0 },
  /** Shares a wrapping row with a neighbour, or takes a line of its own when space is short. */
  share: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  capped: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  /** Keeps its layout, but cannot be seen, touched or reached by the Tab key. */
  covered: Platform.OS === 'web' ? ({ visibility: 'hidden' } as ViewStyle) : { opacity: 0, pointerEvents: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
  /** Keeps to the far side of a row, on a line of its own too. */
  trailing: { marginLeft: 'auto' },
  centered: { textAlign: 'center' },
});

const gapOf = stylesByKey((gap: number) => ({ rowGap: gap, columnGap: gap }));

interface StackProps extends ViewProps {
  gap?: number;
  ref?: Ref<View>;
}

export function Stack({ gap = 12, style, ...rest }: StackProps): ReactElement {
  return <View style={[gapOf(gap), style]} {...rest} />;
}

/** A row. With `wrap` or `spread`, what does not fit moves to the next line, as large text needs. */
export function Inline({
  gap = 12,
  wrap,
  spread,
  style,
  ...rest
}: StackProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  return <View style={[rows.row, gapOf(gap), (wrap || spread) && rows.wrap, spread && rows.spread, style]} {...rest} />;
}

const rows = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', rowGap: 2 },
});

export function Card({ style, ...rest }: StackProps): ReactElement {
  const styles = useCardStyles();
  return <Stack style={[styles.card, styles.padded, style]} {...rest} />;
}

/** Rows in one card, with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key ?? index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap={10} role="region" aria-label={title}>
      <Heading>{title}</Heading>
      {children}
    </Stack>
  );
}

export const useCardStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    overflow: 'hidden',
  },
  padded: { padding: GUTTER },
  divider: { height: 1, marginLeft: GUTTER, backgroundColor: palette.border },
}));

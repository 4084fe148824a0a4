import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { usePalette } from '../design/theme';
import type { Palette } from '../design/tokens';
import { TYPE } from '../design/typography';

interface TxtProps extends TextProps {
  variant?: keyof typeof TYPE;
  color?: keyof Palette;
}

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({ shrink: { flexShrink: 1, maxWidth: '100%' } satisfies TextStyle });

export function Txt({ variant = 'body', color = 'text', style, ...rest }: TxtProps): ReactElement {
  return <Text style={[styles.shrink, variants[variant], { color: usePalette()[color] }, style]} {...rest} />;
}

export function Heading({ level = 2, ...rest }: TxtProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Txt role="heading" aria-level={level} variant="section" {...rest} />;
}

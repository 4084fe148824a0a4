import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { textColorOf, usePalette } from '../design/theme';
import type { Palette } from '../design/tokens';
import { BAR_TYPE, isLongFigure, LONG_FIGURE_TYPE, PAGE_TYPE, type Variant } from '../design/typography';

interface TxtProps extends TextProps {
  variant?: Variant;
  color?: keyof Palette;
}

const ScaleContext = createContext(PAGE_TYPE);

/** Text inside grows only a little with the user's text size, as in the system's own bars. */
export function InBar({ children }: { children: ReactNode }): ReactElement {
  return <ScaleContext value={BAR_TYPE}>{children}</ScaleContext>;
}

export function Txt({ variant = 'body', color = 'text', style, ...rest }: TxtProps): ReactElement {
  const around = useContext(ScaleContext);
  const scale = isLongFigure(variant, rest.children) ? LONG_FIGURE_TYPE : around;
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={scale.growth[variant]}
      style={[styles.shrink, scale.styles[variant], textColorOf(palette[color]), style]}
      {...rest}
    />
  );
}

export function Heading({ level = 2, ...rest }: TxtProps & { level?: 1 | 2 | 3 }): ReactElement {
  return <Txt role="heading" aria-level={level} variant="section" {...rest} />;
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1, maxWidth: '100%' } satisfies TextStyle });

import { Platform, StyleSheet, type TextStyle } from 'react-native';

export const FONT_FILES = {
  'Inter-Regular': require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf') as number,
  'Inter-SemiBold': require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf') as number,
  'Inter-Bold': require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf') as number,
};

interface Face {
  font: keyof typeof FONT_FILES;
  size: number;
  line: number;
  /** How far it grows with the user's text size. Type that is already large grows less, as on the phones. */
  growth?: number;
  /** Only for figures: Inter's tabular set also widens hyphens and colons. */
  tabular?: boolean;
}

const FACES = {
  amount: { font: 'Inter-Bold', size: 32, line: 40, growth: 1.25, tabular: true },
  title: { font: 'Inter-Bold', size: 28, line: 34, growth: 1.4 },
  section: { font: 'Inter-Bold', size: 20, line: 26, growth: 1.7 },
  figure: { font: 'Inter-Bold', size: 20, line: 26, growth: 1.5, tabular: true },
  money: { font: 'Inter-SemiBold', size: 16, line: 22, growth: 1.75, tabular: true },
  strong: { font: 'Inter-SemiBold', size: 16, line: 22 },
  body: { font: 'Inter-Regular', size: 16, line: 22 },
  label: { font: 'Inter-SemiBold', size: 13, line: 18 },
  caption: { font: 'Inter-Regular', size: 13, line: 18 },
} satisfies Record<string, Face>;

export type Variant = keyof typeof FACES;

const isWeb = Platform.OS === 'web';

/** A length that grows with the user's text size. Phones scale text by themselves; a browser needs rem. */
export function scaled(points: number, growth?: number): number {
  const rem = `${points / 16}rem`;
  return isWeb ? ((growth ? `min(${rem}, ${points * growth}px)` : rem) as unknown as number) : points;
}

export interface TypeScale {
  styles: Record<Variant, TextStyle>;
  growth: Record<Variant, number | undefined>;
}

function typeScale(growthOf: (face: Face) => number | undefined): TypeScale {
  const scale = { styles: {}, growth: {} } as TypeScale;
  for (const [variant, face] of Object.entries(FACES) as [Variant, Face][]) {
    const growth = growthOf(face);
    scale.growth[variant] = growth;
    scale.styles[variant] = {
      fontFamily: isWeb ? `${face.font}, system-ui, sans-serif` : face.font,
      fontSize: scaled(face.size, growth),
      lineHeight: scaled(face.line, growth),
      ...(face.tabular && { fontVariant: ['tabular-nums'] }),
    };
  }
  return { ...scale, styles: StyleSheet.create(scale.styles) };
}

export const PAGE_TYPE = typeScale((face) => face.growth);
/** For bars, whose controls must stay side by side. */
export const BAR_TYPE = typeScale(() => 1.25);
/** For amounts that would break in two on a narrow screen if they grew in full. */
export const LONG_FIGURE_TYPE = typeScale((face) => Math.max(1, 25 / face.size));
export const TYPE = PAGE_TYPE.styles;

export function isLongFigure(variant: Variant, text: unknown): boolean {
  return 'tabular' in FACES[variant] && typeof text === 'string' && /[^ ]{11}/.test(text);
}

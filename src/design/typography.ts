import { Platform, type TextStyle } from 'react-native';

export const FONT_FILES = {
  'Inter-Regular': require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf') as number,
  'Inter-SemiBold': require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf') as number,
  'Inter-Bold': require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf') as number,
};

const isWeb = Platform.OS === 'web';

/** A length that grows with the user's text size. Phones scale text by themselves; a browser needs rem. */
export function scaled(points: number): number {
  return isWeb ? (`${points / 16}rem` as unknown as number) : points;
}

function face(font: keyof typeof FONT_FILES, size: number, lineHeight: number): TextStyle {
  return {
    fontFamily: isWeb ? `${font}, system-ui, sans-serif` : font,
    fontSize: scaled(size),
    lineHeight: scaled(lineHeight),
  };
}

// Only for figures: Inter's tabular set also widens hyphens and colons.
const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  amount: { ...face('Inter-Bold', 32, 40), ...TABULAR },
  title: face('Inter-Bold', 28, 34),
  section: face('Inter-Bold', 20, 26),
  figure: { ...face('Inter-Bold', 20, 26), ...TABULAR },
  money: { ...face('Inter-SemiBold', 16, 22), ...TABULAR },
  strong: face('Inter-SemiBold', 16, 22),
  body: face('Inter-Regular', 16, 22),
  label: face('Inter-SemiBold', 13, 18),
  caption: face('Inter-Regular', 13, 18),
} satisfies Record<string, TextStyle>;

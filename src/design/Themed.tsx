import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider, type MD3Theme } from 'react-native-paper';
import { PaletteContext } from './theme';
import { DARK, LIGHT, type Palette } from './tokens';

function paperTheme(base: MD3Theme, palette: Palette): MD3Theme {
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      surface: palette.card,
      onSurface: palette.text,
      backdrop: palette.scrim,
    },
  };
}

const PAPER_LIGHT = paperTheme(MD3LightTheme, LIGHT);
const PAPER_DARK = paperTheme(MD3DarkTheme, DARK);

/** Light and dark follow the system. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const dark = useColorScheme() === 'dark';
  return (
    <PaletteContext value={dark ? DARK : LIGHT}>
      <ThemeProvider theme={dark ? PAPER_DARK : PAPER_LIGHT}>{children}</ThemeProvider>
    </PaletteContext>
  );
}

import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
// Paper's named themes would pull the whole library into the bundle; its default theme comes through the hook.
import { ThemeProvider, useTheme } from 'react-native-paper';
import { PaletteContext } from './theme';
import { DARK, LIGHT } from './tokens';

/** Light and dark follow the system. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const dark = useColorScheme() === 'dark';
  const palette = dark ? DARK : LIGHT;
  const base = useTheme();
  const paper = useMemo(() => {
    const { primary, onPrimary, card: surface, text: onSurface, scrim: backdrop } = palette;
    return { ...base, dark, colors: { ...base.colors, primary, onPrimary, surface, onSurface, backdrop } };
  }, [base, dark, palette]);

  return (
    <PaletteContext value={palette}>
      <ThemeProvider theme={paper}>{children}</ThemeProvider>
    </PaletteContext>
  );
}

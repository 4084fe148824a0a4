import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
// Paper's named themes would pull the whole library into the bundle; its default theme comes through the hook.
import { ThemeProvider, useTheme } from 'react-native-paper';
import { PaletteContext } from './theme';
import { DARK, LIGHT } from './tokens';

type Choice = 'system' | 'light' | 'dark';

/** Date pickers, keyboards and scroll bars are the platform's own, and must match. */
function tellPlatform(choice: Choice): void {
  if (Platform.OS === 'web') document.documentElement.style.colorScheme = choice === 'system' ? '' : choice;
  else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}

export function Themed({
  appearance = 'system',
  children,
}: {
  appearance?: Choice;
  children: ReactNode;
}): ReactElement {
  const system = useColorScheme();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  useEffect(() => tellPlatform(appearance), [appearance]);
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

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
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
  return <PaletteContext value={dark ? DARK : LIGHT}>{children}</PaletteContext>;
}

import { loadAsync, useFonts } from 'expo-font';
import { FONT_FILES } from '../design/typography';
import { bestEffort } from '../log/log';
import { ICON_FONT } from './Icon';

const FONTS = { ...FONT_FILES, ...ICON_FONT };

/** Lets them arrive while the screens' code is loading. */
export function loadAppFonts(): void {
  void bestEffort('load the fonts', () => loadAsync(FONTS));
}

/** True once they have loaded, or failed to. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}

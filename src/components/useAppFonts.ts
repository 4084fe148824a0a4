import { useFonts } from 'expo-font';
import { FONT_FILES } from '../design/typography';
import { ICON_FONT } from './Icon';

const FONTS = { ...FONT_FILES, ...ICON_FONT };

/** True once they have loaded, or failed to. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT, type Palette } from './tokens';

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook for styles that depend on the palette. Each palette's are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const built = new Map<Palette, T>();
  return function useStyles() {
    const palette = usePalette();
    const styles = built.get(palette) ?? StyleSheet.create(build(palette));
    built.set(palette, styles);
    return styles;
  };
}

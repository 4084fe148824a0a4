import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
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

/** Registers the style for each key at its first use. That costs less to apply than one written inline. */
export function stylesByKey<Key, Style extends TextStyle>(build: (key: Key) => Style): (key: Key) => Style {
  const built = new Map<Key, Style>();
  return (key) => {
    const style = built.get(key) ?? StyleSheet.create({ style: build(key) }).style;
    built.set(key, style);
    return style;
  };
}

export const inkOf = stylesByKey((color: string) => ({ color }));

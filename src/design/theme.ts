import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { LIGHT, type Palette } from './tokens';

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

function oncePerKey<Key, Value>(build: (key: Key) => Value): (key: Key) => Value {
  const built = new Map<Key, Value>();
  return (key) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

/** Makes a hook for styles that depend on the palette. Each palette's are built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const stylesOf = oncePerKey((palette: Palette) => StyleSheet.create(build(palette)));
  return function useStyles() {
    return stylesOf(usePalette());
  };
}

/** Registers the style for each key at its first use. That costs less to apply than one written inline. */
export function stylesByKey<Key, Style extends TextStyle>(build: (key: Key) => Style): (key: Key) => Style {
  return oncePerKey((key: Key) => StyleSheet.create({ style: build(key) }).style);
}

export const textColorOf = stylesByKey((color: string) => ({ color }));

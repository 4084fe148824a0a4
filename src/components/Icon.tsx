import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

export type IconName = keyof typeof glyphs;

export const ICON_FONT = {
  feather: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf') as number,
};

/** Decoration only: the control around it carries the name. */
export function Icon({ name, color, size = 20 }: { name: IconName; color: string; size?: number }): ReactElement {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, { color, fontSize: size, lineHeight: size, width: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'feather', flexShrink: 0, textAlign: 'center' } });

import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import type { ReactElement } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import { textColorOf, stylesByKey } from '../design/theme';

export type IconName = keyof typeof glyphs;

export const ICON_FONT = {
  feather: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf') as number,
};

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
  style?: StyleProp<TextStyle>;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, color, size = 20, style }: IconProps): ReactElement {
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={[sized(size), textColorOf(color), style]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const sized = stylesByKey((size: number) => ({
  fontFamily: 'feather',
  flexShrink: 0,
  textAlign: 'center',
  fontSize: size,
  lineHeight: size,
  width: size,
}));

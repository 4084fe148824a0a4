import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { layout } from '../components/layout';

/** Under an opaque screen the stack would take away the layout, and with it the list's place and row heights. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false, presentation: 'transparentModal' };

export function Scene({ children }: { children: ReactElement }): ReactElement {
  return <View style={[layout.fill, !useIsFocused() && styles.covered]}>{children}</View>;
}

// Unlike `visibility`, this is not inherited, so a change of screen restyles nothing inside either one.
const styles = StyleSheet.create({ covered: { contentVisibility: 'hidden' } as ViewStyle });

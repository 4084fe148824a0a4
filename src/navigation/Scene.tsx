import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** Holds one screen. A phone puts covered screens away by itself. */
export function Scene({ children }: { children: ReactElement }): ReactElement {
  return children;
}

import { Platform, type PressableProps } from 'react-native';

/** In a browser, Space works only on buttons unless it is handled. */
export function pressOnSpace(onPress: () => void): PressableProps {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return Platform.OS === 'web' ? ({ onPress, onKeyDown } as PressableProps) : { onPress };
}

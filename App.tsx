import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './src/components/Confirm';
import { TapGuard } from './src/components/taps/TapGuard';
import { Toasts } from './src/components/Toasts';
import { useDisplay, useHasLanguage } from './src/context/display';
import { QueryProvider } from './src/context/QueryProvider';
import { Themed } from './src/design/Themed';
import { LockGate } from './src/features/lock/LockGate';
import { Root } from './src/navigation/Root';

/** A browser knows its insets only after the first render, which would otherwise draw nothing. */
const UNMEASURED = { frame: { x: 0, y: 0, width: 0, height: 0 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

export default function App(): ReactElement | null {
  const { appearance } = useDisplay();
  if (!useHasLanguage()) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
      <Themed appearance={appearance}>
        <StatusBar style="light" />
        <QueryProvider>
          <TapGuard>
            <LockGate>
              <ConfirmProvider>
                <Root />
              </ConfirmProvider>
              <Toasts />
            </LockGate>
          </TapGuard>
        </QueryProvider>
      </Themed>
    </SafeAreaProvider>
  );
}

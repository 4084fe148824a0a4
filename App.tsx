import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './src/components/Confirm';
import { Toasts } from './src/components/Toasts';
import { QueryProvider } from './src/context/QueryProvider';
import { Themed } from './src/design/Themed';
import { Root } from './src/navigation/Root';

export default function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Themed>
        <StatusBar style="light" />
        <QueryProvider>
          <ConfirmProvider>
            <Root />
          </ConfirmProvider>
        </QueryProvider>
        <Toasts />
      </Themed>
    </SafeAreaProvider>
  );
}

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { startTransition } from 'react';
import { Platform } from 'react-native';
import App from './App';
import { loadAppFonts } from './src/components/useAppFonts';
import { launchEarly, openFileEarly } from './src/services/launch';

void preventAutoHideAsync();
const opening = openFileEarly();

function start(): void {
  loadAppFonts();
  launchEarly(opening);
  registerRootComponent(App);
}

// A phone needs the app registered at once. A browser starts SQLite's worker only once this script yields,
// and as a transition the first render takes turns with its answers.
if (Platform.OS === 'web') setTimeout(() => startTransition(start), 10);
else start();

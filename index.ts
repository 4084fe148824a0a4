import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { startTransition } from 'react';
import { Platform } from 'react-native';
import App from './App';
import { launchEarly } from './src/services/launch';

void preventAutoHideAsync();
launchEarly();
// A browser starts SQLite's worker only once this script yields. A phone needs the app registered at once.
// As a transition, the first render takes turns with SQLite's answers.
if (Platform.OS === 'web') setTimeout(() => startTransition(() => registerRootComponent(App)), 10);
else registerRootComponent(App);

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import App from './App';
import { launchEarly } from './src/services/launch';

void preventAutoHideAsync();
launchEarly();
// A browser starts SQLite's worker only once this script yields. A phone needs the app registered at once.
if (Platform.OS === 'web') setTimeout(() => registerRootComponent(App), 10);
else registerRootComponent(App);

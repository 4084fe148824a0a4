import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { loadAppFonts } from './src/components/useAppFonts';
import { launchEarly, openFileEarly } from './src/services/launch';

void preventAutoHideAsync();
const opening = openFileEarly();
loadAppFonts();
launchEarly(opening);
registerRootComponent(App);

import { registerRootComponent } from 'expo';
import { startTransition } from 'react';
import { dropStrayCaret } from './src/components/taps/strayCaret.web';
import { loadAppFonts } from './src/components/useAppFonts';
import { launchEarly, openFileEarly } from './src/services/launch';

const opening = openFileEarly();
// As a script of its own, which the browser compiles while SQLite starts.
const screens = import('./App');

// SQLite's worker starts only once this script yields.
setTimeout(() => {
  loadAppFonts();
  launchEarly(opening);
  // As a transition, the first render takes turns with SQLite's answers.
  void screens.then(({ default: App }) => startTransition(() => registerRootComponent(App)));
}, 10);

addEventListener('click', dropStrayCaret, { capture: true });

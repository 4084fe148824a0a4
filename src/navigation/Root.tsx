import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { ICON_FONT } from '../components/Icon';
import { ServicesProvider } from '../context/Services';
import { FONT_FILES } from '../design/typography';
import { CrashBoundary } from '../features/recovery/CrashBoundary';
import { RecoveryScreen } from '../features/recovery/RecoveryScreen';
import { restart } from '../native/restart';
import { launch, takeLaunch, type Launch } from '../services/launch';
import { later } from './later';
import { Navigator } from './Navigator';

const FONTS = { ...FONT_FILES, ...ICON_FONT };
const RescueActions = later.component((screens) => screens.RescueActions);

/** Opens the records, then shows the app or says why it cannot. */
export function Root(): ReactElement | null {
  const [launching, setLaunching] = useState(takeLaunch);
  const [launched, setLaunched] = useState<Launch | null>(null);
  const [restarts, setRestarts] = useState(0);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  // A browser swaps fonts in as they arrive; a phone must have them first.
  const canDraw = fontsLoaded || fontError !== null || Platform.OS === 'web';

  useEffect(() => {
    void launching.then(setLaunched);
  }, [launching]);

  useEffect(() => {
    if (canDraw && launched) SplashScreen.hide();
  }, [canDraw, launched]);

  function startOver(restored: Launch): void {
    setLaunched(restored);
    setRestarts(restarts + 1);
  }

  if (!canDraw) return null;
  if (!launched || launched.ports) {
    return (
      <CrashBoundary key={restarts} rescue={<RescueActions ports={launched?.ports} onRestored={startOver} />}>
        <ServicesProvider ports={launched?.ports}>
          <Navigator reminders={launched?.ports?.reminders} />
        </ServicesProvider>
      </CrashBoundary>
    );
  }

  function retry(): void {
    setLaunched(null);
    setLaunching(launch());
  }
  const { problem, detail } = launched;
  return (
    <RecoveryScreen
      problem={problem}
      detail={problem === 'unreadable' ? detail : undefined}
      onRetry={() => restart(retry)}
    >
      {(problem === 'newer' || problem === 'unreadable') && <RescueActions onRestored={startOver} />}
    </RecoveryScreen>
  );
}

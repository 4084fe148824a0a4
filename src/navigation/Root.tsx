import { useQueryClient } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useAppFonts } from '../components/useAppFonts';
import { prefetchHome } from '../context/home';
import { ServicesProvider } from '../context/Services';
import { CrashBoundary } from '../features/recovery/CrashBoundary';
import { RecoveryScreen } from '../features/recovery/RecoveryScreen';
import { ShellContext } from '../features/recovery/shell';
import { bestEffort } from '../log/log';
import { restart } from '../native/restart';
import { launch, takeLaunch } from '../services/launch';
import type { Launch } from '../services/open';
import { later } from './later';
import { Navigator } from './Navigator';

const RescueActions = later.component((screens) => screens.RescueActions);

/** Opens the records, then shows the app or says why it cannot. */
export function Root(): ReactElement | null {
  const client = useQueryClient();
  const [opening, setOpening] = useState({ attempt: 0, open: takeLaunch });
  const [launched, setLaunched] = useState<Launch | null>(null);
  const [damage, setDamage] = useState<'none' | 'shown' | 'putOff'>('none');
  const fontsSettled = useAppFonts();
  // A browser swaps fonts in as they arrive; a phone must have them first.
  const canDraw = fontsSettled || Platform.OS === 'web';
  const ports = launched?.ports;

  useEffect(() => {
    void opening.open().then((result) => {
      if (result.ports) prefetchHome(client, result.ports);
      setLaunched(result);
    });
  }, [opening, client]);

  useEffect(() => {
    void ports?.db.damaged.then(() => setDamage('shown'));
  }, [ports]);

  useEffect(() => {
    if (canDraw && launched) SplashScreen.hide();
  }, [canDraw, launched]);

  /** `open` runs once the present screens have gone, so that none of them meets a closed database. */
  function reopenWith(open: () => Promise<Launch>): void {
    client.removeQueries();
    setDamage('none');
    setLaunched(null);
    setOpening(({ attempt }) => ({ attempt: attempt + 1, open }));
  }
  const launchAgain = (): void => reopenWith(launch);
  const startAfresh = (): void =>
    reopenWith(() => bestEffort('close the database', async () => ports?.db.close()).then(launch));

  if (!canDraw) return null;
  const rescue = launched && <RescueActions device={launched.ports ?? launched.device} onClosed={launchAgain} />;

  if (launched && !launched.ports) {
    const { problem, detail } = launched;
    return (
      <RecoveryScreen
        problem={problem}
        detail={problem === 'unreadable' ? detail : undefined}
        onRetry={() => restart(launchAgain)}
      >
        {(problem === 'newer' || problem === 'unreadable') && rescue}
      </RecoveryScreen>
    );
  }

  if (damage === 'shown') {
    return (
      <RecoveryScreen problem="damaged" onRetry={() => setDamage('putOff')}>
        {rescue}
      </RecoveryScreen>
    );
  }

  return (
    <CrashBoundary key={opening.attempt} rescue={rescue}>
      <ShellContext value={{ startAfresh, openRecovery: damage === 'putOff' ? () => setDamage('shown') : undefined }}>
        <ServicesProvider ports={ports}>
          <Navigator reminders={ports?.reminders} />
        </ServicesProvider>
      </ShellContext>
    </CrashBoundary>
  );
}

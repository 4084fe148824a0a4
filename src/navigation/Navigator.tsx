import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { sheetCode } from '../components/sheet/Sheet';
import { usePalette } from '../design/theme';
import { ReminderResponses } from '../features/reminders/ReminderResponses';
import type { Routes } from '../features/routes';
import type { ReminderScheduler } from '../native/contracts/reminders';
import { later } from './later';
import { Screens } from './Screens';

// The browser's Back button works, but the address never changes: nothing about a bill enters
// the history or a server's log, and any static server can serve a reload.
const BROWSER_HISTORY: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: () => window.location.pathname,
};

const PRELOAD_DELAY_MS = 300;
/** Lets a tap in between two steps of preloading. */
const PRELOAD_GAP_MS = 100;

/** `reminders` is undefined until the database is open. */
export function Navigator({ reminders }: { reminders: ReminderScheduler | undefined }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }),
    [palette],
  );

  useEffect(() => {
    if (!reminders) return;
    // The slowest screens to build are built while Home is being read.
    const tabs = ['Bills', 'Calendar', 'Statistics'].map((tab) => () => {
      if (navigation.getCurrentRoute()?.name === 'Home') navigation.dispatch(CommonActions.preload(tab));
    });
    const steps = [later.preload, ...tabs, sheetCode.preload];
    async function next(): Promise<void> {
      await steps.shift()?.();
      if (steps.length > 0) timer = setTimeout(next, PRELOAD_GAP_MS);
    }
    let timer = setTimeout(next, PRELOAD_DELAY_MS);
    return () => {
      steps.length = 0;
      clearTimeout(timer);
    };
  }, [reminders, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={BROWSER_HISTORY}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={() => setReady(true)}
    >
      <Screens />
      {Platform.OS !== 'web' && ready && reminders && <ReminderResponses />}
    </NavigationContainer>
  );
}

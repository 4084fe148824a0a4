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

const PRELOAD_DELAY_MS = 250;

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
    const timer = setTimeout(() => {
      later.preload();
      sheetCode.preload();
      // These two are the slowest screens to build, so that is done while Home is being read.
      if (navigation.getCurrentRoute()?.name === 'Home')
        for (const tab of ['Bills', 'Statistics']) navigation.dispatch(CommonActions.preload(tab));
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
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

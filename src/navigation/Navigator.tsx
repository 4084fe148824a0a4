import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { sheetCode } from '../components/sheet/Sheet';
import { WhenOpen } from '../context/Services';
import { usePalette } from '../design/theme';
import { HomeContainer } from '../features/home/HomeContainer';
import type { Routes, TabRoutes } from '../features/routes';
import type { ReminderScheduler } from '../native/contracts';
import { later } from './later';
import { Scene, STACK_OPTIONS } from './Scene';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const Later = {
  AiSettings: later.component((screens) => screens.AiSettingsContainer),
  AiSheet: later.component((screens) => screens.AiSheet),
  Bill: later.component((screens) => screens.BillContainer),
  BillForm: later.component((screens) => screens.BillFormContainer),
  Bills: later.component((screens) => screens.BillListContainer),
  Categories: later.component((screens) => screens.CategoriesContainer),
  CategoryForm: later.component((screens) => screens.CategoryFormContainer),
  Data: later.component((screens) => screens.DataContainer),
  Draft: later.component((screens) => screens.DraftContainer),
  PaymentForm: later.component((screens) => screens.PaymentFormContainer),
  Privacy: later.component((screens) => screens.PrivacyScreen),
  Receipt: later.component((screens) => screens.ReceiptViewer),
  Settings: later.component((screens) => screens.SettingsContainer),
  Statistics: later.component((screens) => screens.StatisticsContainer),
};

// The browser's Back button works, but the address never changes: nothing about a bill enters
// the history or a server's log, and any static server can serve a reload.
const BROWSER_HISTORY: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: () => window.location.pathname,
};

const FORM = { animation: 'slide_from_bottom', gestureEnabled: false } as const;
const PRELOAD_DELAY_MS = 250;

function whenOpen({ children }: { children: ReactElement }): ReactElement {
  return (
    <WhenOpen>
      <Scene>{children}</Scene>
    </WhenOpen>
  );
}

function Home(): ReactElement {
  const [aiOpen, setAiOpen] = useState(false);
  const [aiText, setAiText] = useState('');
  return (
    <>
      <HomeContainer onAiEntry={() => setAiOpen(true)} />
      {aiOpen && <Later.AiSheet text={aiText} onText={setAiText} onClose={() => setAiOpen(false)} />}
    </>
  );
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenLayout={whenOpen}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Bills" component={Later.Bills} />
      <Tab.Screen name="Statistics" component={Later.Statistics} />
      <Tab.Screen name="Settings" component={Later.Settings} />
    </Tab.Navigator>
  );
}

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
    if (ready) return reminders?.onTap((id) => navigation.navigate('Bill', { id }));
  }, [ready, reminders, navigation]);

  useEffect(() => {
    if (!reminders) return;
    const timer = setTimeout(() => {
      later.preload();
      sheetCode.preload();
      // The list is the slowest screen to build, so that is done while Home is being read.
      if (navigation.getCurrentRoute()?.name === 'Home') navigation.dispatch(CommonActions.preload('Bills'));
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
      <Stack.Navigator screenLayout={whenOpen} screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} layout={({ children }) => <Scene>{children}</Scene>} />
        <Stack.Screen name="Bill" component={Later.Bill} />
        <Stack.Screen name="Receipt" component={Later.Receipt} />
        <Stack.Screen name="Categories" component={Later.Categories} />
        <Stack.Screen name="Data" component={Later.Data} />
        <Stack.Screen name="Privacy" component={Later.Privacy} />
        <Stack.Group screenOptions={FORM}>
          <Stack.Screen name="BillForm" component={Later.BillForm} />
          <Stack.Screen name="PaymentForm" component={Later.PaymentForm} />
          <Stack.Screen name="Draft" component={Later.Draft} />
          <Stack.Screen name="AiSettings" component={Later.AiSettings} />
          <Stack.Screen name="CategoryForm" component={Later.CategoryForm} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WhenOpen } from '../context/Services';
import type { Routes, TabRoutes } from '../features/routes';
import { HomeTab } from './HomeTab';
import { later } from './later';
import { Scene, STACK_OPTIONS } from './Scene';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const Later = {
  AiSettings: later.component((screens) => screens.AiSettingsContainer),
  Bill: later.component((screens) => screens.BillContainer),
  BillForm: later.component((screens) => screens.BillFormContainer),
  Bills: later.component((screens) => screens.BillListContainer),
  Calendar: later.component((screens) => screens.CalendarContainer),
  Categories: later.component((screens) => screens.CategoriesContainer),
  CategoryForm: later.component((screens) => screens.CategoryFormContainer),
  ConfirmAmount: later.component((screens) => screens.ConfirmAmountContainer),
  Data: later.component((screens) => screens.DataContainer),
  Draft: later.component((screens) => screens.DraftContainer),
  Dues: later.component((screens) => screens.DuesContainer),
  Instalments: later.component((screens) => screens.InstalmentsContainer),
  Lock: later.component((screens) => screens.LockSettingsContainer),
  Log: later.component((screens) => screens.LogContainer),
  PaydayForm: later.component((screens) => screens.PaydayFormContainer),
  Paydays: later.component((screens) => screens.PaydaysContainer),
  PaymentForm: later.component((screens) => screens.PaymentFormContainer),
  Payments: later.component((screens) => screens.PaymentsContainer),
  Privacy: later.component((screens) => screens.PrivacyScreen),
  Receipt: later.component((screens) => screens.ReceiptViewer),
  RestorePoints: later.component((screens) => screens.RestorePointsContainer),
  Series: later.component((screens) => screens.SeriesContainer),
  Settings: later.component((screens) => screens.SettingsContainer),
  Statement: later.component((screens) => screens.StatementContainer),
  Statistics: later.component((screens) => screens.StatisticsContainer),
};

const FORM = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

function whenOpen({ children }: { children: ReactElement }): ReactElement {
  return (
    <WhenOpen>
      <Scene>{children}</Scene>
    </WhenOpen>
  );
}

/** Built afresh in a new language, since memoised rows keep their words. */
function Reworded({ children }: { children: ReactElement }): ReactElement {
  return <Fragment key={useTranslation().i18n.language}>{whenOpen({ children })}</Fragment>;
}

function reworded({ children }: { children: ReactElement }): ReactElement {
  return <Reworded>{children}</Reworded>;
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenLayout={reworded}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeTab} />
      <Tab.Screen name="Bills" component={Later.Bills} />
      <Tab.Screen name="Calendar" component={Later.Calendar} />
      <Tab.Screen name="Statistics" component={Later.Statistics} />
      {/* The language is chosen here, so this one keeps its place and focus. */}
      <Tab.Screen name="Settings" component={Later.Settings} layout={whenOpen} />
    </Tab.Navigator>
  );
}

export function Screens(): ReactElement {
  return (
    <Stack.Navigator screenLayout={whenOpen} screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={Tabs} layout={({ children }) => <Scene>{children}</Scene>} />
      <Stack.Screen name="Bill" component={Later.Bill} />
      <Stack.Screen name="Receipt" component={Later.Receipt} />
      <Stack.Screen name="Categories" component={Later.Categories} />
      <Stack.Screen name="Data" component={Later.Data} />
      <Stack.Screen name="Privacy" component={Later.Privacy} />
      <Stack.Screen name="Series" component={Later.Series} />
      <Stack.Screen name="Dues" component={Later.Dues} />
      <Stack.Screen name="Payments" component={Later.Payments} />
      <Stack.Screen name="Statement" component={Later.Statement} />
      <Stack.Screen name="Paydays" component={Later.Paydays} />
      <Stack.Screen name="RestorePoints" component={Later.RestorePoints} />
      <Stack.Screen name="Log" component={Later.Log} />
      <Stack.Screen name="Lock" component={Later.Lock} />
      <Stack.Group screenOptions={FORM}>
        <Stack.Screen name="BillForm" component={Later.BillForm} />
        <Stack.Screen name="PaymentForm" component={Later.PaymentForm} />
        <Stack.Screen name="Draft" component={Later.Draft} />
        <Stack.Screen name="AiSettings" component={Later.AiSettings} />
        <Stack.Screen name="CategoryForm" component={Later.CategoryForm} />
        <Stack.Screen name="ConfirmAmount" component={Later.ConfirmAmount} />
        <Stack.Screen name="Instalments" component={Later.Instalments} />
        <Stack.Screen name="PaydayForm" component={Later.PaydayForm} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

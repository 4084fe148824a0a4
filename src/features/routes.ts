import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Draft } from '../formats/ai/draft';
import type { BillFilter } from '../domain/search/filters';
import type { Attachment } from '../domain/records';

export type TabRoutes = {
  Home: undefined;
  Bills: { filter: BillFilter } | undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Bill: { id: string };
  BillForm: { id: string } | undefined;
  PaymentForm: { billId: string; paymentId?: string };
  Receipt: { attachment: Attachment };
  Draft: { text: string; draft: Draft };
  AiSettings: undefined;
  Categories: undefined;
  CategoryForm: { id: string } | undefined;
  Data: undefined;
  Privacy: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

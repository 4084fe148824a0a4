import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Attachment, Day } from '../domain/records';
import type { BillFilter } from '../domain/search/filters';
import type { PaymentFilter } from '../domain/search/paymentFilter';
import type { Draft } from '../formats/ai/draft';
import type { UnsentBill } from '../services/aiChecks';
import type { DueQuery } from '../services/calendar';
import type { StatementSubject } from '../services/statementRecords';

export type TabRoutes = {
  Home: undefined;
  Bills: { filter: BillFilter } | undefined;
  Calendar: { day: Day } | undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Bill: { id: string };
  BillForm: { id: string } | undefined;
  PaymentForm: { billId: string; paymentId?: string; inFull?: boolean };
  ConfirmAmount: { billId: string };
  Instalments: { billId: string };
  Series: { id: string };
  /** The dues behind a total. */
  Dues: DueQuery & { title: string };
  Payments: { filter: PaymentFilter } | undefined;
  Statement: StatementSubject;
  Paydays: undefined;
  PaydayForm: { id: string } | undefined;
  RestorePoints: undefined;
  Log: undefined;
  Lock: undefined;
  Receipt: { attachment: Attachment };
  Draft: { text: string; draft: Draft; unsent: UnsentBill | null };
  AiSettings: undefined;
  Categories: undefined;
  CategoryForm: { id: string } | undefined;
  Data: { start: 'archive' } | undefined;
  Privacy: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

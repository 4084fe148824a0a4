// Everything but Home. One module, so that the browser fetches it as one file once Home is showing.

// Run now, so that the first form need not wait for them.
import 'react-hook-form';
import 'zod/v3';

export { AiSettingsContainer } from '../features/ai-entry/AiSettingsContainer';
export { AiSheet } from '../features/ai-entry/AiSheet';
export { DraftContainer } from '../features/ai-entry/DraftContainer';
export { BillContainer } from '../features/bills/BillContainer';
export { BillFormContainer } from '../features/bills/BillFormContainer';
export { CalendarContainer } from '../features/calendar/CalendarContainer';
export { DuesContainer } from '../features/calendar/DuesContainer';
export { DataContainer } from '../features/data/DataContainer';
export { LogContainer } from '../features/data/LogContainer';
export { RestorePointsContainer } from '../features/data/RestorePointsContainer';
export { InstalmentsContainer } from '../features/instalments/InstalmentsContainer';
export { BillListContainer } from '../features/list/BillListContainer';
export { LockSettingsContainer } from '../features/lock/LockSettingsContainer';
export { PaydayFormContainer } from '../features/paydays/PaydayFormContainer';
export { PaydaysContainer } from '../features/paydays/PaydaysContainer';
export { ConfirmAmountContainer } from '../features/payments/ConfirmAmountContainer';
export { PaymentFormContainer } from '../features/payments/PaymentFormContainer';
export { ReceiptViewer } from '../features/payments/ReceiptViewer';
export { RescueActions } from '../features/recovery/RescueActions';
export { SeriesContainer } from '../features/series/SeriesContainer';
export { CategoriesContainer } from '../features/settings/CategoriesContainer';
export { CategoryFormContainer } from '../features/settings/CategoryFormContainer';
export { PrivacyScreen } from '../features/settings/PrivacyScreen';
export { SettingsContainer } from '../features/settings/SettingsContainer';
export { StatementContainer } from '../features/statement/StatementContainer';
export { PaymentsContainer } from '../features/statistics/PaymentsContainer';
export { StatisticsContainer } from '../features/statistics/StatisticsContainer';

// Everything but Home. One module, so that the browser fetches it as one file once Home is showing.
export { AiSettingsContainer } from '../features/ai-entry/AiSettingsContainer';
export { AiSheet } from '../features/ai-entry/AiSheet';
export { DraftContainer } from '../features/ai-entry/DraftContainer';
export { BillContainer } from '../features/bills/BillContainer';
export { BillFormContainer } from '../features/bills/BillFormContainer';
export { BillListContainer } from '../features/bills/BillListContainer';
export { DataContainer } from '../features/data/DataContainer';
export { PaymentFormContainer } from '../features/payments/PaymentFormContainer';
export { ReceiptViewer } from '../features/payments/ReceiptViewer';
export { RescueActions } from '../features/recovery/RescueActions';
export { CategoriesContainer } from '../features/settings/CategoriesContainer';
export { CategoryFormContainer } from '../features/settings/CategoryFormContainer';
export { PrivacyScreen } from '../features/settings/PrivacyScreen';
export { SettingsContainer } from '../features/settings/SettingsContainer';
export { StatisticsContainer } from '../features/statistics/StatisticsContainer';

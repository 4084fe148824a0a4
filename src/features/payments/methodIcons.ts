import type { IconName } from '../../components/Icon';
import type { Method } from '../../domain/records';

export const METHOD_ICONS: Record<Method, IconName> = {
  cash: 'pocket',
  card: 'credit-card',
  bank_transfer: 'send',
  direct_debit: 'refresh-cw',
  other: 'check',
};

import type { DayRange } from '../calendar/days';
import type { Method } from '../records';

export interface PaymentFilter extends DayRange {
  categoryId?: string;
  company?: string;
  method?: Method;
}

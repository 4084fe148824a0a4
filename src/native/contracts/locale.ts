import type { GroupingMark } from '../../domain/money/amounts';

export interface DeviceLocale {
  tag: string;
  currency: string;
  decimalMark: ',' | '.';
  grouping: GroupingMark;
  /** 0 is Sunday. */
  firstWeekday: number;
}

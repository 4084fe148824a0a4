import type { GroupingMark } from '../../domain/money/amounts';

export interface DeviceLocale {
  tag: string;
  /** Tags in order of preference. Android and browsers can change them while the app runs. */
  languages(): string[];
  currency: string;
  decimalMark: ',' | '.';
  grouping: GroupingMark;
  /** 0 is Sunday. */
  firstWeekday: number;
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { Day, Month, Payday } from '../domain/records';
import {
  loadDues,
  loadMonth,
  loadPayPeriods,
  type DueQuery,
  type DuesOverview,
  type MonthOverview,
  type PeriodsOverview,
} from '../services/calendar';
import { loadPaydays } from '../services/paydays';
import { useRecords } from './queries';

export function useDues(query: DueQuery, limit: number): UseQueryResult<DuesOverview> {
  return useRecords(['dues', query, limit], (ports, today) => loadDues(ports, query, limit, today));
}

export function useMonth(month: Month, day: Day | null): UseQueryResult<MonthOverview> {
  return useRecords(['calendar', month, day], (ports, today) => loadMonth(ports, month, day, today));
}

export function usePayPeriods(count: number): UseQueryResult<PeriodsOverview> {
  return useRecords(['payPeriods', count], (ports, today) => loadPayPeriods(ports, count, today));
}

export function usePaydays(): UseQueryResult<Payday[]> {
  return useRecords(['paydays'], loadPaydays);
}

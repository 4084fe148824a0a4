import type { UseQueryResult } from '@tanstack/react-query';
import { loadDues, type DuePage, type DueQuery, type RowContext } from '../services/calendar';
import { useRecords } from './queries';

export function useDues(query: DueQuery, limit: number): UseQueryResult<DuePage & RowContext> {
  return useRecords(['dues', query, limit], (ports, today) => loadDues(ports, query, limit, today));
}

import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { loadHome, type HomeOverview } from '../services/home';
import { FIRST_LIMITS, type HomeLimits } from '../services/homeSections/settled';
import { todayOf, type Ports } from '../services/ports';
import { prefetchRecords, useRecords } from './queries';

export function useHome(limits: HomeLimits): UseQueryResult<HomeOverview> {
  return useRecords(['home', limits], (ports, today) => loadHome(ports, today, limits));
}

/** Lets SQLite answer while Home's frame is being drawn. */
export function prefetchHome(client: QueryClient, ports: Ports): void {
  prefetchRecords(client, ['home', FIRST_LIMITS], (_, today) => loadHome(ports, today), ports, todayOf(ports));
}

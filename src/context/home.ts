import type { UseQueryResult } from '@tanstack/react-query';
import { loadHome, type HomeOverview } from '../services/home';
import type { HomeLimits } from '../services/homeSections/settled';
import { useRecords } from './queries';

export function useHome(limits: HomeLimits): UseQueryResult<HomeOverview> {
  return useRecords(['home', limits], (ports, today) => loadHome(ports, today, limits));
}

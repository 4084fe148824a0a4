import type { UseQueryResult } from '@tanstack/react-query';
import { loadDataStatus, type DataStatus } from '../services/backup';
import { loadRestorePoints, type RestorePoint } from '../services/restore';
import { useRecords } from './queries';

export function useDataStatus(): UseQueryResult<DataStatus> {
  return useRecords(['data'], loadDataStatus);
}

export function useRestorePoints(): UseQueryResult<RestorePoint[]> {
  return useRecords(['restorePoints'], loadRestorePoints);
}

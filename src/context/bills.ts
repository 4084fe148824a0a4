import type { UseQueryResult } from '@tanstack/react-query';
import { loadBill, type BillDetails } from '../services/billDetail';
import { useRecords } from './queries';

export function useBill(id: string): UseQueryResult<BillDetails | null> {
  return useRecords(['bill', id], (ports) => loadBill(ports, id));
}

import type { UseQueryResult } from '@tanstack/react-query';
import { isDay } from '../domain/calendar/days';
import type { Bill, Day } from '../domain/records';
import type { ChatBody } from '../formats/ai/request';
import {
  findLikelyDuplicate,
  loadBillChoices,
  loadBillToPay,
  type BillChoice,
  type BillToPay,
} from '../services/aiChecks';
import { loadAiSetup, previewRequest, type AiSetup } from '../services/aiEntry';
import { useRecords, useSnapshot } from './queries';

export function useAiSetup(): UseQueryResult<AiSetup> {
  return useRecords(['ai'], loadAiSetup);
}

export function useRequestPreview(text: string): UseQueryResult<{ url: string; body: ChatBody }> {
  return useRecords(['request', text], (ports) => previewRequest(ports, text));
}

export function useBillChoices(): UseQueryResult<BillChoice[]> {
  return useSnapshot(loadBillChoices);
}

export function useBillToPay(id: string, paidOn: Day): UseQueryResult<BillToPay | null> {
  return useRecords(['billToPay', id, paidOn], (ports) => loadBillToPay(ports, id, paidOn));
}

export function useLikelyDuplicate(title: string, dueDate: string): UseQueryResult<Bill | null> {
  return useRecords(['duplicate', title, dueDate], async (ports) =>
    title && isDay(dueDate) ? findLikelyDuplicate(ports, title, dueDate) : null,
  );
}

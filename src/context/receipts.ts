import type { Attachment } from '../domain/records';
import { useRecords } from './queries';

/** Undefined while it loads, and null when the file is missing. */
export function useReceiptUri({ localUri }: Attachment): string | null | undefined {
  const query = useRecords(['receipt', localUri], (ports) => ports.receipts.uriOf(localUri));
  return query.isError ? null : query.data;
}

export function usePhotoPreview(uri: string | null | undefined): string | null | undefined {
  return useRecords(['preview', uri], async (ports) => (uri ? ports.receipts.previewOf(uri) : null)).data;
}

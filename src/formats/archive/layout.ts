import type { Attachment } from '../../domain/records';

export const BACKUP_NAME = 'backup.json';
export const RECEIPT_LIST_NAME = 'receipts.json';

/** Records too many for one JSON file go on in further files, which hold only bills and payments. */
export const MOST_PARTS = 8;

export function partName(index: number): string {
  return index === 0 ? BACKUP_NAME : `backup-${index + 1}.json`;
}

export interface ListedReceipt extends Attachment {
  /** Its name inside the archive. */
  path: string;
}

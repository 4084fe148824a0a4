const MB = 1024 * 1024;

export const LIMITS = {
  /** Exclusive: an amount is less than 10,000,000. */
  amountCents: 1_000_000_000,
  id: 100,
  title: 80,
  company: 120,
  reference: 120,
  categoryName: 40,
  notes: 5000,
  latestEntryDay: '2199-12-31',
  reminderOffsetDays: 365,
  dueSoonDays: 365,
  receiptsPerPayment: 5,
  receiptBytes: 20 * MB,
  fileBytes: 50 * MB,
  fileRows: 200_000,
  aiText: 1000,
  aiReplyBytes: 256 * 1024,
} as const;

export function inMegabytes(bytes: number): number {
  return bytes / MB;
}

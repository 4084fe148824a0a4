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
  icon: 40,
  repeatEvery: 999,
  seriesBills: 9999,
  /** The most periods that one action may make or skip. */
  periodsAtOnce: 2000,
  instalments: 120,
  /** The most bills that one payment is spread over. */
  billsPerPayment: 12,
  reminderOffsetDays: 365,
  dueSoonDays: 365,
  receiptsPerPayment: 5,
  receiptBytes: 20 * MB,
  fileBytes: 50 * MB,
  fileRows: 200_000,
  valueLength: 20_000,
  jsonDepth: 16,
  archiveBytes: 4096 * MB,
  aiText: 1000,
  aiReplyBytes: 256 * 1024,
} as const;

export function inMegabytes(bytes: number): number {
  return bytes / MB;
}

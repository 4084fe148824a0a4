import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { sumOf } from '../../domain/collections';
import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/problems';
import { receiptFileName } from '../../domain/receipts';
import type { Attachment, Household, Instant } from '../../domain/records';
import { asciiWords } from '../../domain/text';
import { backupJson } from '../backup/write';
import { outgoingFile, type OutgoingFile, type Pace } from '../files';
import { MOST_PARTS, partName, RECEIPT_LIST_NAME, type ListedReceipt } from './layout';
import { readParts } from './read';
import { checkArchiveSize } from './zip';

/** An ordinary zip counts its entries in 16 bits. */
const MOST_RECEIPTS = 65_000;
/** More than the headers of one entry take, so that no offset passes 32 bits. */
const HEADER_ALLOWANCE = 400;

export interface ArchiveContents {
  household: Household;
  at: Instant;
  spreadsheets: readonly OutgoingFile[];
  attachments: readonly Attachment[];
  /** Null leaves out a receipt whose file is gone. */
  bytesOf(attachment: Attachment): Promise<Uint8Array | null>;
}

/** In as few files as keep each one within the limits. */
function backupParts(household: Household, at: Instant): Map<string, Uint8Array> {
  const whole = backupJson(household, at);
  const rows = Math.max(whole.bills.length, whole.payments.length);
  for (let parts = 1; ; parts *= 2) {
    const files = new Map<string, Uint8Array>();
    for (let index = 0; index < parts; index += 1) {
      const share = (list: object[]): object[] =>
        list.slice(Math.ceil((list.length * index) / parts), Math.ceil((list.length * (index + 1)) / parts));
      const head = index === 0 && { ...whole, parts: parts > 1 ? parts : undefined };
      const text = JSON.stringify({ ...head, bills: share(whole.bills), payments: share(whole.payments) });
      files.set(partName(index), new TextEncoder().encode(text));
    }
    const fits =
      rows <= parts * LIMITS.fileRows && [...files.values()].every(({ length }) => length <= LIMITS.fileBytes);
    if (fits || parts === MOST_PARTS) return files;
  }
}

/** Names that someone who opens the zip can find a receipt by. */
function receiptNamer({ bills, payments }: Household): (attachment: Attachment) => string {
  const titles = new Map(bills.map(({ id, title }) => [id, title]));
  const byId = new Map(payments.map((payment) => [payment.id, payment]));
  const counts = new Map<string, number>();
  return ({ paymentId, mimeType }) => {
    const { paidOn = '', billId = '' } = byId.get(paymentId) ?? {};
    const words = asciiWords(titles.get(billId) ?? '');
    const stem = [paidOn, ...words].join('-').slice(0, 60);
    const count = (counts.get(stem) ?? 0) + 1;
    counts.set(stem, count);
    return `receipts/${receiptFileName(`${stem}_${count}`, mimeType)}`;
  };
}

/** One ordinary zip, written an entry at a time. */
export function archiveFile(name: string, contents: ArchiveContents, pace: Pace): OutgoingFile {
  const { household, at, spreadsheets, attachments } = contents;

  async function write(append: (bytes: Uint8Array) => Promise<void>): Promise<void> {
    if (attachments.length > MOST_RECEIPTS) throw new Refusal('archive.tooManyReceipts', { limit: MOST_RECEIPTS });
    checkArchiveSize(
      name,
      sumOf(attachments, ({ sizeBytes }) => sizeBytes),
    );
    const parts = backupParts(household, at);
    await readParts(async (part) => parts.get(part) ?? new Uint8Array());

    // Passed on afterwards, since fflate's callback cannot wait.
    const ready: (Uint8Array | Error)[] = [];
    const zip = new Zip((error, piece) => ready.push(error ?? piece));
    async function passOn(): Promise<void> {
      for (const piece of ready.splice(0)) {
        if (piece instanceof Error) throw piece;
        await append(piece);
      }
    }

    let [added, unpackedBytes] = [0, 0];
    async function add(
      file: OutgoingFile,
      entry: ZipDeflate | ZipPassThrough = new ZipDeflate(file.name, { level: 3 }),
    ): Promise<void> {
      await pace((added += 1) / (parts.size + spreadsheets.length + attachments.length + 1));
      zip.add(entry);
      await file.write(async (bytes) => {
        checkArchiveSize(name, (unpackedBytes += bytes.length + HEADER_ALLOWANCE));
        entry.push(bytes);
        await passOn();
      });
      entry.push(new Uint8Array(), true);
    }

    for (const [part, bytes] of parts) await add(outgoingFile(part, 'application/json', bytes));
    for (const spreadsheet of spreadsheets) await add(spreadsheet);
    const pathOf = receiptNamer(household);
    const receipts: ListedReceipt[] = [];
    for (const attachment of attachments) {
      const bytes = await contents.bytesOf(attachment);
      if (!bytes) continue;
      const path = pathOf(attachment);
      // Photos and PDFs are compressed already.
      await add(outgoingFile(path, attachment.mimeType, bytes), new ZipPassThrough(path));
      receipts.push({ ...attachment, sizeBytes: bytes.length, path });
    }
    await add(outgoingFile(RECEIPT_LIST_NAME, 'application/json', JSON.stringify({ receipts })));
    zip.end();
    await passOn();
  }
  return { name, mimeType: 'application/zip', write };
}

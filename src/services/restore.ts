import { putAttachments } from '../data/attachments';
import { alongside, type Sql } from '../data/database';
import { putRecords, removeAllRecords, withoutIndexes, type RecordCounts } from '../data/household';
import { markAttachedAsDisplaced, receiptsInUse, receiptsOfPoint } from '../data/keptReceipts';
import { putPaydays } from '../data/paydays';
import { listRestorePoints, POINTS_KEPT, takeRestorePoint, type RestorePoint } from '../data/restorePoints';
import { noteCaughtUp } from '../data/series';
import { putSettings, readSettings } from '../data/settings';
import { readSnapshot } from '../data/snapshot';
import { pick } from '../domain/collections';
import { Refusal } from '../domain/problems';
import type { Attachment, Day, Settings } from '../domain/records';
import { householdOf, readBackup } from '../formats/backup/read';
import type { Records } from '../formats/backup/schema';
import { catchUp, type CatchUp } from './catchUp';
import { change, type Ports } from './ports';
import { rowProgress, type OnProgress } from './progress';
import { sweepReceiptFiles } from './receiptFiles';

export { POINTS_KEPT, type RecordCounts, type RestorePoint };

/** No file switches AI Entry on, or decides where it sends while it is on. */
function settingsAfter(present: Settings, restored: Settings): Settings {
  if (!present.aiEnabled) return { ...restored, aiEnabled: false };
  return { ...restored, ...pick(present, ['aiEnabled', 'aiProvider', 'aiBaseUrl', 'aiModel']) };
}

export async function replaceRecords(
  sql: Sql,
  records: Records,
  receipts: readonly Attachment[],
  today: Day,
  onProgress?: OnProgress,
): Promise<void> {
  await markAttachedAsDisplaced(sql, true);
  await withoutIndexes(sql, async () => {
    const household = await alongside(removeAllRecords(sql), () => householdOf(records, today));
    await putRecords(sql, household, rowProgress(onProgress, household.bills.length + household.payments.length, 0.2));
  });
  await putAttachments(sql, receipts);
  await markAttachedAsDisplaced(sql, false);
  await putPaydays(sql, records.paydays);
  await noteCaughtUp(sql, records.caughtUpOn);
  await putSettings(sql, settingsAfter(await readSettings(sql), records.settings));
}

/** A JSON backup holds no receipts, so its payments keep those that this device has for them. */
export async function receiptsOnDevice(sql: Sql, { payments }: Records): Promise<Attachment[]> {
  const known = await receiptsInUse(sql);
  const paymentIds = new Set(known.length > 0 ? payments.map(({ id }) => id) : []);
  return known.filter(({ paymentId }) => paymentIds.has(paymentId));
}

export function loadRestorePoints(ports: Ports): Promise<RestorePoint[]> {
  return ports.db.read(listRestorePoints);
}

/** Brings back what a point holds, after taking one of the present records. Resolves to what catch-up then added. */
export async function goBackTo(ports: Ports, pointId: number, onProgress?: OnProgress): Promise<CatchUp> {
  await change(
    ports,
    async (sql, { at, today }) => {
      const held = await readSnapshot(sql, pointId);
      if (held === undefined) throw new Refusal('points.gone');
      const records = typeof held === 'string' ? readBackup(held, '') : held;
      const receipts = await (typeof held === 'string'
        ? receiptsOnDevice(sql, records)
        : receiptsOfPoint(sql, pointId));
      // Its records are about to be the present ones, so looking through the points pushes none of the others out.
      await takeRestorePoint(sql, 'goBack', at, pointId);
      await replaceRecords(sql, records, receipts, today, onProgress);
    },
    ports.db.rewrite,
  );
  await sweepReceiptFiles(ports);
  return catchUp(ports);
}

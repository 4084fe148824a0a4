import { allBills } from '../data/bills';
import { listCategories } from '../data/categories';
import type { Sql } from '../data/database';
import { putRecords, readHousehold } from '../data/household';
import { allPayments } from '../data/payments';
import { problem, Refusal, type Problem } from '../domain/problems';
import type { Day } from '../domain/records';
import type { FileKind } from '../formats/csv/columns';
import { billsCsv, paymentsCsv } from '../formats/csv/export';
import {
  planImport,
  type ImportChoices,
  type ImportPlan,
  type ImportQuestion,
  type ImportReport,
} from '../formats/csv/plan';
import { readTable, type CsvTable } from '../formats/csv/table';
import { checkFileSize, type PickedFile } from '../formats/files';
import { change, rowProgress, stampNow, todayOf, type OnProgress, type Ports } from './ports';

/** Hands over the bills file, then the payments file. Both are read at one moment, so they agree. */
export async function exportCsv(ports: Ports): Promise<void> {
  const texts: Record<FileKind, string> = await ports.db.read(async (sql) => ({
    bills: billsCsv(await allBills(sql), await listCategories(sql)),
    payments: paymentsCsv(await allPayments(sql)),
  }));
  for (const [kind, text] of Object.entries(texts)) {
    await ports.documents.share(`${kind}-${todayOf(ports)}.csv`, 'text/csv', new TextEncoder().encode(text));
  }
}

export async function readCsvFiles(files: readonly PickedFile[]): Promise<CsvTable[]> {
  files.forEach(checkFileSize);
  const tables: CsvTable[] = [];
  for (const file of files) tables.push(readTable(file.name, await file.bytes()));
  return tables;
}

export interface ImportPreview {
  tables: readonly CsvTable[];
  choices: ImportChoices;
  outcome: ImportPlan | ImportQuestion;
  /** What the outcome was worked out against. */
  version: number;
  today: Day;
}

async function preview(
  ports: Ports,
  sql: Sql,
  tables: readonly CsvTable[],
  choices: ImportChoices,
): Promise<ImportPreview> {
  const stored = await readHousehold(sql);
  const stamp = stampNow(ports);
  const outcome = planImport(tables, stored, choices, stamp, ports.locale.grouping);
  return { tables, choices, outcome, version: ports.changes.version, today: stamp.today };
}

/** Writes nothing. */
export function previewImport(
  ports: Ports,
  tables: readonly CsvTable[],
  choices: ImportChoices,
): Promise<ImportPreview> {
  return ports.db.read((sql) => preview(ports, sql, tables, choices));
}

/** One transaction. A preview that has gone out of date is worked out again inside it. */
export function commitImport(ports: Ports, shown: ImportPreview, onProgress?: OnProgress): Promise<ImportReport> {
  return change(ports, async (sql, { today }) => {
    const current = shown.version === ports.changes.version && shown.today === today;
    const { outcome } = current ? shown : await preview(ports, sql, shown.tables, shown.choices);
    if (outcome.kind === 'question') throw new Refusal(questionText(outcome));
    const { writes } = outcome;
    await putRecords(sql, writes, rowProgress(onProgress, writes.bills.length + writes.payments.length));
    return outcome.report;
  });
}

export function questionText({ file, typed }: ImportQuestion): Problem {
  return problem('csv.dateQuestion', { name: file, typed });
}

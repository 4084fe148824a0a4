import type { Sql } from '../data/database';
import { countRecords, putRecords, readHousehold, withoutIndexes } from '../data/household';
import { billsFingerprint, rememberedLayouts } from '../data/imports';
import { storeChanges } from '../data/ledger';
import { takeRestorePoint } from '../data/restorePoints';
import { Refusal } from '../domain/problems';
import type { Day } from '../domain/records';
import type { ImportChoices } from '../formats/csv/choices';
import type { ImportPlan } from '../formats/csv/conclude';
import { planImport, planInSteps, type Surroundings } from '../formats/csv/plan';
import type { ImportQuestion } from '../formats/csv/questions';
import type { ImportReport } from '../formats/csv/report';
import { headerKey, type RememberedLayouts } from '../formats/csv/sheet';
import type { Steps } from '../formats/csv/steps';
import type { CsvFile } from '../formats/csv/text';
import { checkFileSize, type PickedFile } from '../formats/files';
import { categoryLabel } from '../i18n/categories';
import { requireCaughtUp } from './act';
import { ensureCaughtUp } from './catchUp';
import { change, stampNow, type Ports } from './ports';
import { rowProgress, TURN_MS, yieldToScreen, type OnProgress } from './progress';
import { goBackTo } from './restore';

const LAYOUTS_KEPT = 20;

export async function readCsvFiles(picked: readonly PickedFile[]): Promise<CsvFile[]> {
  picked.forEach(checkFileSize);
  const files: CsvFile[] = [];
  for (const file of picked) files.push({ name: file.name, bytes: await file.bytes() });
  return files;
}

export interface ImportPreview {
  files: readonly CsvFile[];
  choices: ImportChoices;
  outcome: ImportPlan | ImportQuestion;
  /** What the outcome was worked out against. */
  version: number;
  today: Day;
}

interface Watch {
  onProgress?: OnProgress;
  signal?: AbortSignal;
}

async function inTurns<T>(steps: Steps<T>, { onProgress, signal }: Watch): Promise<T | null> {
  for (let turnStart = performance.now(); !signal?.aborted;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - turnStart < TURN_MS) continue;
    onProgress?.(step.value);
    await yieldToScreen();
    turnStart = performance.now();
  }
  return null;
}

async function readSurroundings({ locale }: Ports, sql: Sql): Promise<Surroundings> {
  return {
    stored: await readHousehold(sql),
    remembered: await rememberedLayouts.read(sql),
    grouping: locale.grouping,
    labelOf: categoryLabel,
  };
}

/** Changes no record. Null if it was cancelled. */
export async function previewImport(
  ports: Ports,
  files: readonly CsvFile[],
  choices: ImportChoices,
  watch: Watch = {},
): Promise<ImportPreview | null> {
  await ensureCaughtUp(ports);
  const { version } = ports.changes;
  const surroundings = await ports.db.read((sql) => readSurroundings(ports, sql));
  const stamp = stampNow(ports);
  const outcome = await inTurns(planInSteps(files, choices, stamp, surroundings), watch);
  return outcome && { files, choices, outcome, version, today: stamp.today };
}

async function rememberLayouts(sql: Sql, { sheets }: ImportReport, choices: ImportChoices): Promise<void> {
  const chosen: RememberedLayouts = sheets
    .filter(({ sheet }) => choices.layout?.[sheet.key] && sheet.header && !sheet.isOwnLayout)
    .map(({ sheet }) => [headerKey(sheet.table), sheet.layout]);
  if (chosen.length === 0) return;
  const earlier = (await rememberedLayouts.read(sql)).filter(([header]) => !new Map(chosen).has(header));
  await rememberedLayouts.write(sql, [...earlier, ...chosen].slice(-LAYOUTS_KEPT));
}

export interface Imported {
  report: ImportReport;
  pointId: number;
  fingerprint: string;
}

/** One transaction, after a restore point. A preview that has gone out of date is worked out again inside it. */
export function commitImport(ports: Ports, shown: ImportPreview, onProgress?: OnProgress): Promise<Imported> {
  return change(ports, async (sql, stamp) => {
    await requireCaughtUp(sql, stamp);
    const isCurrent = shown.version === ports.changes.version && shown.today === stamp.today;
    const outcome = isCurrent
      ? shown.outcome
      : planImport(shown.files, shown.choices, stamp, await readSurroundings(ports, sql));
    if (outcome.kind !== 'plan') throw new Refusal(outcome.text);

    const { report, additions, changes } = outcome;
    const pointId = await takeRestorePoint(sql, 'import', stamp.at);
    const add = (): Promise<void> =>
      putRecords(sql, additions, rowProgress(onProgress, additions.bills.length + additions.payments.length));
    await (additions.bills.length > (await countRecords(sql)).bills ? withoutIndexes(sql, add) : add());
    await storeChanges(sql, changes);
    await rememberLayouts(sql, report, shown.choices);
    return { report, pointId, fingerprint: await billsFingerprint(sql) };
  });
}

/** Goes back to the import's restore point, unless that would take a later change along. */
export async function undoImport(
  ports: Ports,
  { pointId, fingerprint }: Imported,
  onProgress?: OnProgress,
): Promise<void> {
  if ((await ports.db.read(billsFingerprint)) !== fingerprint) throw new Refusal('csv.changedSince');
  await goBackTo(ports, pointId, onProgress);
}

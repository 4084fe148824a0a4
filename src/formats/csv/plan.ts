import type { LabelOf } from '../../domain/categories';
import { sumOf } from '../../domain/collections';
import { BUILT_IN_CATEGORIES, defaultSettings } from '../../domain/defaults';
import type { GroupingMark } from '../../domain/money/amounts';
import { problem } from '../../domain/problems';
import type { Day, Stamp } from '../../domain/records';
import { readBillRows } from './billRows';
import { chosen, type ImportChoices } from './choices';
import { conclude, looseBills, type ImportPlan } from './conclude';
import { Draft, type Stored } from './draft';
import { formSeries } from './formSeries';
import { readPaymentRows } from './paymentRows';
import { Asked, type ImportQuestion } from './questions';
import type { RowsRead } from './rows';
import { sheetOf, type Conventions, type RememberedLayouts, type Sheet } from './sheet';
import { inOneGo, mapInSteps, stretch, type Steps } from './steps';
import type { CsvTable } from './syntax';
import { readTable } from './table';
import { takeBills } from './takeBills';
import { takePaid } from './takePaid';
import { billNamed, takePayments } from './takePayments';
import type { CsvFile } from './text';

/** What an import depends on, besides its files. Left out, it is an empty app in US English. */
export interface Surroundings {
  stored?: Stored;
  grouping?: GroupingMark;
  remembered?: RememberedLayouts;
  labelOf?: LabelOf;
}

// Each answer plans afresh, and a large file should be taken apart only once.
const tables = new WeakMap<CsvFile, { encoding: string | undefined; table: CsvTable }>();

function* sheetFrom(
  file: CsvFile,
  key: string,
  choices: ImportChoices,
  remembered: RememberedLayouts,
  today: Day,
): Steps<Sheet> {
  const encoding = chosen(choices, 'encoding', key);
  const known = tables.get(file);
  const table = known && known.encoding === encoding ? known.table : yield* readTable(file, key, encoding);
  tables.set(file, { encoding, table });
  return sheetOf(table, key, choices, remembered, today);
}

function* rowsOf<Row>(
  { report }: Draft,
  sheets: Sheet[],
  read: (sheet: Sheet) => Steps<RowsRead<Row>>,
): Steps<Row[][]> {
  return yield* mapInSteps(sheets, function* (sheet) {
    const { rows, skipped, dates } = yield* read(sheet);
    report.skipped = report.skipped.concat(skipped);
    report.sheets.push({ sheet, dates });
    return rows;
  });
}

function askWhatIsOpen({ unmatched, unpassed }: Draft, kind: 'match' | 'passed'): void {
  const [match, passed] = [unmatched[0], unpassed[0]];
  if (match) {
    throw new Asked({
      kind: 'match',
      items: unmatched,
      text: problem('csv.matchQuestion', { count: unmatched.length, title: match.title }),
    });
  }
  if (passed && kind === 'passed') {
    throw new Asked({
      kind,
      items: unpassed,
      text: problem('csv.passedQuestion', { count: unpassed.length, title: passed.title }),
    });
  }
}

/** Everything that importing these files would do, or the question that must be answered first. */
export function* planInSteps(
  files: readonly CsvFile[],
  choices: ImportChoices,
  stamp: Stamp,
  { stored = emptyApp(), grouping = ',', remembered = [], labelOf }: Surroundings = {},
): Steps<ImportPlan | ImportQuestion> {
  try {
    const sheets = yield* stretch(
      0,
      0.2,
      mapInSteps(files, (file, index) => sheetFrom(file, String(index), choices, remembered, stamp.today)),
    );
    const draft = new Draft(stored, choices, stamp, labelOf);
    draft.report.rowCount = sumOf(sheets, ({ rows }) => rows.length);
    const conventions: Conventions = { choices, grouping, today: stamp.today, currency: stored.settings.currency };

    // Bills first, whatever order the files were picked in, so that payments find them.
    const ofBills = sheets.filter(({ kind }) => kind === 'bills');
    const billRows = yield* stretch(
      0.2,
      0.45,
      rowsOf(draft, ofBills, (sheet) => readBillRows(sheet, conventions)),
    );
    yield* stretch(0.45, 0.6, takeBills(draft, billRows));
    askWhatIsOpen(draft, 'match');

    const ofPayments = sheets.filter(({ kind }) => kind === 'payments');

    const paymentRows = yield* stretch(
      0.6,
      0.7,
      rowsOf(draft, ofPayments, (sheet) => readPaymentRows(sheet, conventions, (id) => billNamed(draft, id))),
    );
    yield* stretch(0.7, 0.75, takePayments(draft, paymentRows));
    yield* stretch(0.75, 0.78, takePaid(draft));

    const { recurring, oneOffs } = yield* stretch(0.78, 0.85, looseBills(draft));
    const formed = yield* stretch(0.85, 0.95, formSeries(draft, recurring, oneOffs));
    askWhatIsOpen(draft, 'passed');
    return yield* stretch(0.95, 1, conclude(draft, oneOffs, formed));
  } catch (error) {
    if (error instanceof Asked) return error.question;
    throw error;
  }
}

export function planImport(...input: Parameters<typeof planInSteps>): ImportPlan | ImportQuestion {
  return inOneGo(planInSteps(...input));
}

function emptyApp(): Stored {
  return {
    series: [],
    bills: [],
    payments: [],
    categories: [...BUILT_IN_CATEGORIES],
    settings: defaultSettings('USD'),
  };
}

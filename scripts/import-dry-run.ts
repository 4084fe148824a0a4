// Runs the app's own import into an empty database in memory, and prints what it would hold.
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { balanceOf } from '../src/domain/bill/balance';
import { addDays, dayOf, isDay } from '../src/domain/calendar/days';
import { compareText } from '../src/domain/collections';
import { duesOfSeries } from '../src/domain/dues/dues';
import { decimalText } from '../src/domain/money/amounts';
import { isCurrency } from '../src/domain/money/currencies';
import { Refusal } from '../src/domain/problems';
import type { ImportQuestion } from '../src/formats/csv/questions';
import { describeError, describeProblem } from '../src/i18n/problems';
import { catchUp } from '../src/services/catchUp';
import { commitImport } from '../src/services/csv';
import { openHome } from '../test/support/home';

const USAGE = `Usage: npm run -s import:dry-run -- [--today DAY] [--reopen DAY] [--dates day-first|month-first|year-first]
  [--passed owed|next|ended] [--encoding NAME] [--currency CODE] [--marks thousands|decimals] FILE...`;

/** Each flag, with the values that it takes. */
const FLAGS: Record<string, (value: string) => boolean> = {
  today: isDay,
  reopen: isDay,
  dates: (value) => /^(day|month|year)-first$/.test(value),
  passed: (value) => /^(owed|next|ended)$/.test(value),
  encoding: Boolean,
  currency: isCurrency,
  marks: (value) => /^(thousands|decimals)$/.test(value),
};

const FLAG_OF = { dateOrder: 'dates', encoding: 'encoding', currency: 'currency', threeFigures: 'marks' };

function withAnswers(question: ImportQuestion): string {
  const lines = [describeProblem(question.text)];
  if (question.kind === 'passed') lines.push('  --passed owed|next|ended');
  for (const { value, label } of 'options' in question ? question.options : []) {
    lines.push(`  --${FLAG_OF[question.kind]} ${value.replace('First', '-first')}: ${describeProblem(label)}`);
  }
  return lines.join('\n');
}

async function main(): Promise<void> {
  const options = Object.fromEntries(Object.keys(FLAGS).map((flag) => [flag, { type: 'string' as const }]));
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const { today = dayOf(new Date()), reopen = today, dates, passed, encoding, currency, marks } = values;
  const isValid = Object.entries(values).every(([flag, value]) => FLAGS[flag](value));
  if (positionals.length === 0 || !isValid || reopen < today) throw new Error(USAGE);

  const files = [];
  for (const typed of positionals) {
    // npm runs scripts from the project's root, and remembers where it was called from.
    const path = resolve(process.env.INIT_CWD ?? '.', typed);
    files.push({ name: basename(path), sizeBytes: (await stat(path)).size, bytes: () => readFile(path) });
  }
  const home = await openHome({ today });
  home.ports.newId = () => crypto.randomUUID();
  const dateOrder = dates?.replace('-first', 'First');
  const preview = await home.preview(files, { dateOrder, passed, encoding, currency, threeFigures: marks });
  if (preview.outcome.kind !== 'plan') throw new Error(withAnswers(preview.outcome));
  const { report } = await commitImport(home.ports, preview);
  if ((await home.travelTo(reopen)).doubtedSince) await catchUp(home.ports, { dateConfirmed: true });

  const household = await home.household();
  const categoryNames = new Map(household.categories.map(({ id, name }) => [id, name]));
  const bills = household.bills.map((bill) => ({
    title: bill.title,
    amount: decimalText(bill.amount),
    currency: bill.currency,
    dueDate: bill.dueDate,
    category: categoryNames.get(bill.categoryId),
    company: bill.company,
    notes: bill.notes,
    recurrence: bill.recurrence,
    autopay: bill.autopay,
    paid: decimalText(bill.paidAmount),
    remaining: decimalText(bill.remaining),
    progress: balanceOf(bill, bill.paidAmount, reopen).progress,
    status: bill.status,
  }));
  const expected = household.series
    .flatMap((series) => duesOfSeries(series, { from: addDays(reopen, 1), to: addDays(reopen, 366) }, reopen))
    .map(({ source, day, amount }) => ({ title: source.title, dueDate: day, amount: decimalText(amount) }));
  // Ids are random, so they must not decide between two of one day and title.
  const inOrder = (a, b) =>
    compareText(a.dueDate, b.dueDate) ||
    compareText(a.title, b.title) ||
    a.amount - b.amount ||
    compareText(JSON.stringify(a), JSON.stringify(b));
  const skipped = report.skipped.map(({ source, reason }) => ({
    row: source.row.number,
    reason: describeProblem(reason),
  }));
  console.log(JSON.stringify({ bills: bills.sort(inOrder), expected: expected.sort(inOrder), skipped }));
}

main().catch((error: Error) => {
  console.error(error instanceof Refusal ? describeError(error) : error.message);
  process.exitCode = 1;
});

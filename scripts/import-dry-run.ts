// Runs the app's own import into an empty database in memory, and prints what it would hold.
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { balanceOf } from '../src/domain/bill/balance';
import { dayOf, isDay } from '../src/domain/calendar/days';
import { decimalText } from '../src/domain/money/amounts';
import { Refusal } from '../src/domain/problems';
import { describeError } from '../src/i18n/problems';
import { openHome } from '../test/support/home';

const USAGE = 'Usage: npm run -s import:dry-run -- [--today YYYY-MM-DD] FILE...';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { today: { type: 'string' } }, allowPositionals: true });
  const today = values.today ?? dayOf(new Date());
  if (positionals.length === 0 || !isDay(today)) throw new Error(USAGE);

  const files = [];
  for (const typed of positionals) {
    // npm runs scripts from the project's root, and remembers where it was called from.
    const path = resolve(process.env.INIT_CWD ?? '.', typed);
    files.push({ name: basename(path), sizeBytes: (await stat(path)).size, bytes: () => readFile(path) });
  }
  const home = await openHome({ today });
  const { skipped } = await home.importCsv(files);
  const { bills, categories } = await home.household();
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));

  const described = bills.map((bill) => ({
    title: bill.title,
    amount: decimalText(bill.amount),
    currency: bill.currency,
    dueDate: bill.dueDate,
    category: categoryNames.get(bill.categoryId),
    company: bill.company,
    notes: bill.notes,
    recurrence: bill.recurrence,
    paid: decimalText(bill.paidAmount),
    remaining: decimalText(bill.remaining),
    progress: balanceOf(bill, bill.paidAmount, today).progress,
    status: bill.status,
  }));
  console.log(JSON.stringify({ bills: described, skipped: skipped.map(({ row, reason }) => ({ row, reason })) }));
}

main().catch((error: Error) => {
  console.error(error instanceof Refusal ? describeError(error) : error.message);
  process.exitCode = 1;
});

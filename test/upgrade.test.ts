import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { withProgress } from '../src/domain/series/periods';
import { deleteBill } from '../src/services/bills';
import { catchUp } from '../src/services/catchUp';
import { finishReview, loadReview } from '../src/services/review';
import { createNextBill, skipBills } from '../src/services/series';
import { backupOf } from './support/backups';
import { openHome } from './support/home';
import { dump, openMemory } from './support/sqlite';

// Version 1.0.1 stored each of these, as a database and as a backup.
const FOLDER = process.env.HISTORIES ?? 'test/fixtures/v1-histories';
const NAMES = readdirSync(FOLDER).flatMap((file) => /(.*)\.json/.exec(file)?.[1] ?? []);

const databaseOf = (name) => gunzipSync(readFileSync(`${FOLDER}/${name}.db.gz`));

const WAYS_IN = {
  async database(name) {
    const home = await openHome({ bytes: databaseOf(name) });
    await catchUp(home.ports);
    return home;
  },
  async backup(name) {
    const home = await openHome();
    await home.restore(readFileSync(`${FOLDER}/${name}.json`));
    return home;
  },
};

async function answerAll(home, passed) {
  const items = await loadReview(home.ports, home.today());
  return finishReview(home.ports, new Map(items.map(({ id, suggestJoin }) => [id, { join: suggestJoin, passed }])));
}

const UNCHANGED = 'id title amount currency due_date category_id company notes recurrence paid_amount created_at';
const factsOf = (bill) => UNCHANGED.split(' ').map((column) => bill[column]);
const lines = async (home) =>
  (await home.bills()).map(({ title, dueDate, amount }) => `${title} ${dueDate} ${amount / 100}`);

describe.each(Object.entries(WAYS_IN))('a version 1 %s', (way, open) => {
  it.each(NAMES)('keeps every record of the history "%s"', async (name) => {
    const old = dump(await openMemory(databaseOf(name)));
    const home = await open(name);
    expect(await answerAll(home, 'owed')).toMatchObject({ failed: false, needsReview: false });
    const now = home.dump();
    expect(now.bills.map(factsOf)).toEqual(expect.arrayContaining(old.bills.map(factsOf)));
    expect(now.payments).toMatchObject(old.payments);
    expect(now.attachments).toMatchObject(way === 'database' ? old.attachments : []);
    const { series, bills } = await home.household();
    expect(series).toEqual(withProgress(series, bills));
    expect(bills.filter(({ recurrence, seriesId }) => recurrence !== 'none' && seriesId === null)).toEqual([]);
  });

  it('asks before it adds a bill, and does not triple a rent that was entered ahead', async () => {
    const home = await open('entered-ahead');
    const stored = await lines(home);
    expect(stored).toHaveLength(6);
    const items = await loadReview(home.ports, home.today());
    expect(
      items
        .map(({ members, suggestJoin, passedIfApart }) => [
          members[0].series.title,
          members.length,
          suggestJoin,
          passedIfApart.count,
        ])
        .sort(),
    ).toEqual([
      ['Phone', 2, false, 0],
      ['Rent', 3, true, 0],
      ['Water', 1, true, 2],
    ]);
    await expect(finishReview(home.ports, new Map())).rejects.toRefuse(/Answer each/);
    await answerAll(home, 'next');
    expect(await lines(home)).toEqual(stored);
    expect(await home.owed('2027-05-01', '2027-05-31')).toMatchObject([
      { count: 4, remaining: 90000 + 3000 + 5500 + 4000 },
    ]);
  });
});

it.each([
  ['owed', ['2026-09', '2026-10', '2026-11', '2026-12', '2027-01'], 1],
  ['next', ['2026-09', '2026-11'], 1],
  ['ended', ['2026-09', '2026-11'], 0],
])('joins across a missing month, and takes "%s" for the periods that passed', async (passed, months, inMay) => {
  const home = await openHome();
  await home.restore(
    backupOf(
      ['2026-09-01', '2026-11-01'].map((dueDate) => ({ title: 'Rent', amount: 900, dueDate, recurrence: 'monthly' })),
    ),
  );
  expect(await loadReview(home.ports, home.today())).toMatchObject([
    { passedIfJoined: { count: 3 }, passedIfApart: { count: 6 } },
  ]);
  await answerAll(home, passed);
  expect(await lines(home)).toEqual(months.map((month) => `Rent ${month}-01 900`));
  expect(await home.owed('2027-05-01', '2027-05-31')).toHaveLength(inMay);
});

describe('a series that still waits for its review', () => {
  async function openWithTwoRents() {
    const home = await openHome();
    const rent = (dueDate) => ({ id: dueDate, title: 'Rent', amount: 900, dueDate, recurrence: 'monthly' });
    await home.restore(backupOf(['2027-02-01', '2027-03-01'].map(rent)));
    return home;
  }

  it('goes with its only bill', async () => {
    const home = await openWithTwoRents();
    await deleteBill(home.ports, '2027-03-01');
    await answerAll(home, 'owed');
    expect(await home.series()).toMatchObject([{ anchor: '2027-02-01', billCount: 1 }]);
  });

  it('goes on after its only bill is skipped', async () => {
    const home = await openWithTwoRents();
    await deleteBill(home.ports, '2027-03-01');
    await skipBills(home.ports, ['2027-02-01']);
    await catchUp(home.ports);
    expect(await lines(home)).toEqual(['Rent 2027-03-01 900']);
  });

  it('counts a bill that was made ahead only once', async () => {
    const home = await openWithTwoRents();
    await deleteBill(home.ports, '2027-03-01');
    await createNextBill(home.ports, '2027-02-01');
    await catchUp(home.ports);
    expect(await home.owed('2027-03-01', '2027-03-31')).toMatchObject([{ count: 1, remaining: 90000 }]);
  });

  it('makes no bill when one is paid', async () => {
    const home = await openWithTwoRents();
    await home.pay('2027-02-01', 90000);
    expect(await catchUp(home.ports)).toMatchObject({ needsReview: true });
    expect(await lines(home)).toEqual(['Rent 2027-02-01 900', 'Rent 2027-03-01 900']);
  });
});

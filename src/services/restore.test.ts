import * as fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { livedIn, liveIn, withReceipts } from '../../test/support/arbitraries';
import { backupOf, SAMPLE_BILLS } from '../../test/support/backups';
import { fileOf } from '../../test/support/device';
import { openHome } from '../../test/support/home';
import { driverOf } from '../../test/support/sqlite';
import { openDatabase } from '../data/open';
import { tidyUp } from './housekeeping';
import { deleteReceipt } from './payments';
import { previewRestore, readBackupFile } from './restoreFile';
import { letUndoPass } from './undo';

const other = (title) => backupOf([{ title, amount: 5, dueDate: '2027-06-01' }]);

let home, original;
beforeEach(async () => {
  home = await openHome();
  await home.pay(await home.add({ id: 'rent', category: 'Pets' }), 500, withReceipts(2));
  original = await home.everything();
});

it('brings back the records and receipts after one wrong file, then another', async () => {
  await home.restore(other('Wrong'));
  await home.restore(backupOf(SAMPLE_BILLS));
  await tidyUp(home.ports);
  const points = await home.points();
  expect(points).toMatchObject([
    { cause: 'restore', bills: 1, payments: 0, receipts: 0 },
    { cause: 'restore', bills: 1, payments: 1, receipts: 2 },
  ]);
  await home.goBack(points[1]);
  expect(await home.everything()).toEqual(original);
  expect((await home.points())[0]).toMatchObject({ cause: 'goBack', bills: 8 });
});

it('lists no point for an empty app, and lets none push a real one out', async () => {
  for (let count = 0; count < 7; count += 1) await home.restore(backupOf([]));
  expect(await home.points()).toMatchObject([{ bills: 1, receipts: 2 }]);
});

it('keeps the last five, and removes the receipts of one that goes', async () => {
  for (const title of 'ABCDE') await home.restore(other(title));
  const oldest = (await home.points())[4];
  expect(home.ports.files.size).toBe(2);
  await home.restore(other('F'));
  expect([(await home.points()).length, home.ports.files.size]).toEqual([5, 0]);
  await expect(home.goBack(oldest)).rejects.toRefuse(/no longer kept/);
});

it('loses none while the user tries each in turn', async () => {
  for (const title of 'ABCDE') await home.restore(other(title));
  for (const point of await home.points()) await home.goBack(point);
  expect(await home.everything()).toEqual(original);
  expect(await home.points()).toHaveLength(5);
});

it('gives a JSON backup’s payments their receipts, also after a wrong file took them away', async () => {
  const backup = await home.backUp();
  await home.pay('rent', 100, withReceipts(3));
  const preview = await previewRestore(home.ports, await readBackupFile(fileOf('b.json', backup)));
  expect(preview).toMatchObject({ stored: { receipts: 5 }, incoming: { receipts: 2 }, displaced: 3 });
  for (const content of [backup, other('Wrong'), backup]) await home.restore(content);
  expect(await home.everything()).toEqual(original);
});

it('does not keep a receipt that the user deleted', async () => {
  await home.restore(await home.backUp());
  await letUndoPass(home.ports, await deleteReceipt(home.ports, original.receipts[0]));
  const [point] = await home.points();
  expect([point.receipts, home.ports.files.size]).toEqual([1, 1]);
  await home.goBack(point);
  expect(await home.receipts()).toEqual(original.receipts.slice(1));
});

const STEPS = {
  'restore another backup': (run, number) => run.restore(other(`Other ${number}`)),
  'restore an empty backup': (run) => run.restore(backupOf([])),
  'restore an earlier file': (run, number, { files }) => run.restore(files[number % files.length]),
  'back up': async (run, _, { files }) => files.push(await run.backUp(), await run.archive()),
  import: (run) => run.importCsv(`title,amount,dueDate\nBill ${run.ports.newId()},5,2027-06-01`),
  async 'attach receipts'(run, number) {
    await run.pay(await run.add({ dueDate: '2027-06-01' }), 100, withReceipts(1 + (number % 3)));
  },
  async 'delete a receipt'(run, number, { deleted }) {
    const [receipt] = await run.receipts();
    if (!receipt) return;
    const done = await deleteReceipt(run.ports, receipt);
    if (number % 2 === 0) await letUndoPass(run.ports, done);
    deleted.add(receipt.id);
  },
  async 'go back'(run, number) {
    const points = await run.points();
    if (points.length > 0) await run.goBack(points[number % points.length]);
  },
  async relaunch(run) {
    run.ports.db = await openDatabase(driverOf(run.sqlite), 'USD');
    await tidyUp(run.ports);
  },
};

it('brings back exactly what was there from every listed point, whatever came between', () =>
  fc.assert(
    fc.asyncProperty(
      livedIn,
      fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(99)), { minLength: 6, maxLength: 20 }),
      async (life, steps) => {
        const run = await openHome();
        await liveIn(run, life);
        const memory = { files: [await run.archive(), await run.backUp()], deleted: new Set() };
        const held = new Map();
        for (const [step, number] of [...steps, ['restore another backup', 0]]) {
          const before = await run.everything();
          await STEPS[step](run, number, memory);
          const taken = (await run.points()).filter(({ id }) => !held.has(id));
          if (/restore|import/.test(step) && before.bills.length > 0) expect(taken).toHaveLength(1);
          for (const { id } of taken) held.set(id, before);
        }

        const undeleted = (state) => ({
          ...state,
          receipts: state.receipts.filter(({ id }) => !memory.deleted.has(id)),
        });
        for (const point of await run.points()) {
          await run.goBack(point);
          const state = await run.everything();
          expect(undeleted(state)).toEqual(undeleted(held.get(point.id)));
          expect(point).toMatchObject({ bills: state.bills.length, payments: state.payments.length });
        }
        run.sqlite.close();
      },
    ),
    { numRuns: 25 },
  ));

it('keeps links in force after a restore, and after one that was stopped', async () => {
  const backup = await home.backUp();
  const breakLink = (write) => write((sql) => sql.run(`UPDATE payments SET bill_id = 'none'`));
  const stop = () => {
    throw new Error('Stopped');
  };
  await home.restore(backup);
  await expect(breakLink(home.ports.db.write)).rejects.toThrow(/FOREIGN KEY/);
  await expect(home.restore(backup, stop)).rejects.toThrow('Stopped');
  await expect(breakLink(home.ports.db.write)).rejects.toThrow(/FOREIGN KEY/);
  await expect(breakLink(home.ports.db.rewrite)).rejects.toThrow(/broke a link/);
  expect(await home.everything()).toEqual(original);
});

// Repeats one kind of step without end. Before each step it logs the state that it should leave, and afterwards that it has.
import { strToU8, zipSync } from 'fflate';
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { countRecords } from '../../src/data/household';
import { withReceipts } from '../support/arbitraries';
import { backupOf } from '../support/backups';
import { homeOnPhoneFiles } from '../support/phoneFiles';
import { pathOf } from './os';

const FILLERS = 300;
export const LOG = 'file:///steps.log';
export const DATABASE = 'file:///documents/SQLite/bills.db';
const RESCUE = 'file:///rescue.json';
const RECEIPT_BYTES = 200_000;

export async function openPhone() {
  const home = await homeOnPhoneFiles();
  home.ports.newId = randomUUID;
  return home;
}

/** Told apart by their counts, which differ from file to file. */
export async function stateOf({ ports }) {
  return ports.db ? markOf(await ports.db.read(countRecords)) : 'unreadable';
}

const markOf = ({ bills, payments, receipts }) => [bills, payments, receipts].join('/');

function newFile(receiptCount) {
  const id = randomUUID();
  const count = FILLERS + randomInt(100);
  const paid = [[1, '2027-01-01', { id }]];
  const fillers = Array(count - 1).fill({ title: id, amount: 5, dueDate: '2027-02-01' });
  const backup = backupOf([{ id: 'rent', title: id, amount: 90_000, dueDate: '2027-01-31', paid }, ...fillers]);
  const mark = markOf({ bills: count, payments: 1, receipts: receiptCount });
  if (receiptCount === 0) return { mark, content: backup };

  const receipts = Array.from({ length: receiptCount }, (_, index) => `${id}-${index}.jpg`).map((path) => ({
    id: path,
    paymentId: id,
    localUri: path,
    path,
    mimeType: 'image/jpeg',
    sizeBytes: RECEIPT_BYTES,
  }));
  const entries = {
    'backup.json': strToU8(backup),
    'receipts.json': strToU8(JSON.stringify({ receipts })),
    ...Object.fromEntries(receipts.map(({ path }) => [path, Buffer.alloc(RECEIPT_BYTES, path)])),
  };
  return { mark, content: zipSync(entries, { level: 0 }) };
}

const restoring = ({ mark, content }, home) => ({ mark, run: () => home.restore(content) });

const STEPS = {
  async payment(home) {
    const { bills, payments, receipts } = await home.ports.db.read(countRecords);
    const mark = markOf({ bills, payments: payments + 1, receipts: receipts + 2 });
    return { mark, run: () => home.pay('rent', 1, withReceipts(2)) };
  },
  restore: async (home) => restoring(newFile(0), home),
  'archive restore': async (home) => restoring(newFile(5), home),
  async 'going back'(home) {
    const points = await home.points();
    const point = points[randomInt(points.length)];
    return { mark: markOf(point), run: () => home.goBack(point) };
  },
  /** Leaves the file to recover from: an archive, or a backup whose receipts are on the phone. */
  async damage(home) {
    const { mark, content } = randomInt(2) ? newFile(5) : { mark: await stateOf(home), content: await home.backUp() };
    writeFileSync(pathOf(RESCUE), JSON.stringify({ mark, content: Buffer.from(content).toString('base64') }));
    async function run() {
      await home.ports.db.close();
      writeFileSync(pathOf(DATABASE), 'not a database any more', { flag: 'r+' });
      await home.launch();
    }
    return { mark: 'unreadable', run };
  },
  async recovery(home) {
    const { mark, content } = JSON.parse(readFileSync(pathOf(RESCUE)));
    return { mark, run: () => home.recover(Buffer.from(content, 'base64')).then(home.launch) };
  },
};

async function nextStep(home, aim) {
  if (!home.ports.db) return 'recovery';
  if (aim === 'recovery') return 'damage';
  return (await home.points()).length > 0 ? aim : 'archive restore';
}

export async function writeForever(aim) {
  function log(step, mark) {
    appendFileSync(pathOf(LOG), `${JSON.stringify({ step, mark })}\n`);
    if (step === aim) process.send('begun');
  }
  const home = await openPhone();
  if (aim === 'migration') log(aim);
  await home.launch();
  log('rest', await stateOf(home));
  if (aim === 'migration') return void setInterval(() => undefined, 1000);

  for (;;) {
    const next = await nextStep(home, aim);
    const { mark, run } = await STEPS[next](home);
    log(next, mark);
    await run();
    assert.equal(await stateOf(home), mark, next);
    log('rest', mark);
  }
}

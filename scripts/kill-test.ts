// Kills a process at random moments while it writes to a real SQLite file, and checks the file after each kill.
import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { appendFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { Database } from 'node-sqlite3-wasm';
import { markPaidInFull } from '../src/services/payments';
import { backupOf } from '../test/support/backups';
import { openHome } from '../test/support/home';

const KILLS = 200;
const FILLERS = 300;

async function open(path: string) {
  // This build locks with a folder, which a kill leaves behind, and has WAL only in exclusive mode.
  rmSync(`${path}.lock`, { recursive: true, force: true });
  const db = new Database(path);
  db.exec('PRAGMA locking_mode = EXCLUSIVE');
  const all = async (source, params) => db.all(source, params);
  const home = await openHome({
    driver: { all, run: all, exec: async (script) => db.exec(script), close: async () => db.close() },
  });
  home.ports.newId = randomUUID;
  return { db, home };
}

/** Step N leaves a mark of N in the newest payment, and is logged once it has returned. */
async function writeForever(path: string): Promise<void> {
  const { db, home } = await open(path);
  process.send?.('writing');
  for (let step = lastStep(db) + 1; ; step += 1) {
    const reference = String(step);
    const [rent] = db.all(`SELECT id FROM bills WHERE title = 'Rent' AND status <> 'paid'`);
    if (!rent || step % 25 === 0) {
      const fillers = Array.from({ length: FILLERS }, () => ({
        title: `Restored ${step}`,
        amount: 5,
        dueDate: '2027-02-01',
      }));
      await home.restore(
        backupOf([
          ...fillers,
          {
            title: 'Rent',
            amount: 900,
            dueDate: '2027-01-31',
            recurrence: 'monthly',
            paid: [[1, '2027-01-01', { reference }]],
          },
        ]),
      );
    } else {
      await home.pay(rent.id, randomInt(1, 500), { reference, isFinal: step % 3 === 0, overpaymentConfirmed: true });
      if (step % 3 === 1) await markPaidInFull(home.ports, rent.id);
    }
    appendFileSync(`${path}.log`, `${step}\n`);
  }
}

function lastStep(db: Database): number {
  return Number(db.get('SELECT coalesce(max(CAST(reference AS INTEGER)), 0) AS step FROM payments').step);
}

async function check(path: string): Promise<number> {
  const { db } = await open(path);
  const none = (what: string, query: string) => assert.deepEqual(db.all(query), [], what);
  assert.deepEqual(db.all('PRAGMA integrity_check'), [{ integrity_check: 'ok' }]);
  none('foreign keys hold', 'PRAGMA foreign_key_check');
  none(
    'stored totals match the payments',
    `SELECT id FROM bills WHERE paid_amount <> (SELECT coalesce(sum(amount), 0) FROM payments WHERE bill_id = bills.id)
       OR remaining <> max(amount - paid_amount, 0) OR (status = 'paid') <> (paid_amount >= amount)`,
  );
  none(
    'every paid rent has its successor',
    `SELECT id FROM bills b WHERE status = 'paid' AND NOT EXISTS (SELECT 1 FROM bills WHERE id = b.next_bill_id)`,
  );
  none(
    'there is one open rent',
    `SELECT 1 FROM bills WHERE title = 'Rent' GROUP BY title HAVING sum(status <> 'paid') <> 1`,
  );
  none(
    'a restore is whole',
    `SELECT title FROM bills WHERE title <> 'Rent' GROUP BY title HAVING count(*) <> ${FILLERS}`,
  );
  const acknowledged = Number(readFileSync(`${path}.log`, 'utf8').trim().split('\n').pop());
  const step = lastStep(db);
  assert.ok(step >= acknowledged, `step ${acknowledged} was acknowledged, but the file ends at ${step}`);
  db.close();
  return step;
}

async function main(): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'bills-kill-'));
  const path = join(folder, 'bills.db');
  writeFileSync(`${path}.log`, '0\n');
  let steps = 0;
  for (let kill = 1; kill <= KILLS; kill += 1) {
    const child = fork(__filename, [path]);
    const exited = once(child, 'exit');
    await Promise.race([once(child, 'message'), exited]);
    await setTimeout(randomInt(0, 250));
    child.kill('SIGKILL');
    assert.equal((await exited)[1], 'SIGKILL', 'the writer was still running');
    steps = await check(path);
  }
  rmSync(folder, { recursive: true });
  console.log(`${KILLS} of ${KILLS} kills left a consistent file, over ${steps} steps.`);
}

void (process.argv[2] ? writeForever(process.argv[2]) : main());

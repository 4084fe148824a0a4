// Usage: run.js [KILLS]. Kills the writer at random moments, and checks its rows and receipt files after each kill.
import { Database } from 'node-sqlite3-wasm';
import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { receiptFolder } from '../../src/native/receiptFolder';
import { pathOf, phone } from './os';
import { DATABASE, LOG, openPhone, stateOf, writeForever } from './writer';

const AIMS = ['archive restore', 'payment', 'restore', 'going back', 'recovery', 'migration'];
const OLD_BILLS = 3000;
const NEVER_FOUND = {
  'the file is sound': `SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'`,
  'foreign keys hold': 'PRAGMA foreign_key_check',
  'stored totals match the payments': `SELECT id FROM bills
    WHERE paid_amount <> (SELECT coalesce(sum(amount), 0) FROM payments WHERE bill_id = bills.id)
      OR remaining <> max(amount - paid_amount, 0) OR (status = 'paid') <> (paid_amount >= amount)`,
  'each restore point holds its bills': `SELECT id FROM restore_points point WHERE bills <>
    (SELECT coalesce(sum(json_array_length(content, iif(source = 'backup', '$.bills', '$'))), 0)
     FROM restore_point_parts WHERE point_id = point.id AND source IN ('bills', 'backup'))`,
};

/** Resolves to the last two lines of the writer's log. */
async function kill(aim, withinMs) {
  const child = fork(__filename, [aim, phone.folder]);
  const exited = once(child, 'exit');
  await Promise.race([once(child, 'message'), exited]);
  await setTimeout(randomInt(withinMs));
  child.kill('SIGKILL');
  assert.equal((await exited)[1], 'SIGKILL', 'the writer was still running');
  return readFileSync(pathOf(LOG), 'utf8')
    .trim()
    .split('\n')
    .slice(-2)
    .map((line) => JSON.parse(line));
}

async function check(allowed, more) {
  const home = await openPhone();
  await home.launch();
  const state = await stateOf(home);
  assert.ok(allowed.includes(state), `found ${state}, and not ${allowed.join(' or ')}`);
  if (state === 'unreadable') return;

  const rows = (query) => home.ports.db.read((sql) => sql.all(query));
  for (const [what, query] of Object.entries({ ...NEVER_FOUND, ...more }))
    assert.deepEqual(await rows(query), [], what);
  const named = await rows(
    'SELECT id, local_uri, size_bytes FROM attachments UNION SELECT id, local_uri, size_bytes FROM kept_receipts',
  );
  // A file is filled with its first name. An archive's receipt has that as its id, since a restore may rename it.
  for (const { id, local_uri: name, size_bytes: size } of named.filter((receipt) => receipt.size_bytes > 0))
    assert.ok(
      Buffer.alloc(size, id.endsWith('.jpg') ? id : name).equals(await receiptFolder.read(name)),
      `${name} is whole`,
    );
  assert.equal(
    (await receiptFolder.list()).length,
    new Set(named.map((row) => row.local_uri)).size,
    'no file is spare',
  );
  await home.ports.db.close();
}

async function killAtWork(aim) {
  const lines = await kill(aim, 500);
  const { step } = lines.at(-1);
  const allowed = lines.slice(step === 'rest' ? -1 : -2).map(({ mark }) => mark);
  await check(allowed, { 'a restore is whole': 'SELECT 1 WHERE (SELECT count(DISTINCT title) FROM bills) > 1' });
  return step;
}

async function killInMigration() {
  rmSync(phone.folder, { recursive: true, force: true });
  mkdirSync(dirname(pathOf(DATABASE)), { recursive: true });
  copyFileSync('test/fixtures/v1/bills.db', pathOf(DATABASE));
  const old = new Database(pathOf(DATABASE));
  old.exec(`PRAGMA locking_mode = EXCLUSIVE;
    CREATE TABLE more AS WITH RECURSIVE n (i) AS (SELECT 5 UNION ALL SELECT i + 1 FROM n WHERE i < ${OLD_BILLS})
      SELECT bills.* FROM bills, n WHERE id = 'cover';
    UPDATE more SET id = rowid, series_id = NULL, recurrence = 'none';
    INSERT INTO bills SELECT * FROM more; DROP TABLE more`);
  const { local_uri: name, size_bytes: size } = old.get('SELECT * FROM attachments');
  old.close();
  await receiptFolder.write(name, Buffer.alloc(size, name));

  const { step } = (await kill('migration', 200)).at(-1);
  await check([`${OLD_BILLS}/2/1`], { 'it ran once': 'SELECT 1 WHERE (SELECT count(*) FROM restore_points) <> 2' });
  return step;
}

async function main(kills) {
  const root = mkdtempSync(join(tmpdir(), 'bills-kill-'));
  const during = {};
  mkdirSync(join(root, 'work'));
  for (let count = 1; count <= kills; count += 1) {
    const aim = AIMS[count % AIMS.length];
    phone.folder = join(root, aim === 'migration' ? 'old' : 'work');
    const step = await (aim === 'migration' ? killInMigration() : killAtWork(aim));
    during[step] = (during[step] ?? 0) + 1;
  }
  rmSync(root, { recursive: true });
  console.log(`${kills} of ${kills} kills lost nothing and left nothing half-written. They fell during:`, during);
}

const [mode = '200', folder] = process.argv.slice(2);
phone.folder = folder;
void (folder ? writeForever(mode) : main(Number(mode)));

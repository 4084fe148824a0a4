import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

const dryRun = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/import-dry-run.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: '.' },
  });

it('prints the bills that two files come to', () => {
  const { status, stdout } = dryRun(
    '--today',
    '2027-01-06',
    'test/fixtures/v1/payments.csv',
    'test/fixtures/v1/bills.csv',
  );
  const { bills, skipped } = JSON.parse(stdout);
  expect([status, skipped, bills.length]).toEqual([0, [], 4]);
  expect(bills[0]).toEqual({
    title: 'Strom Müller',
    amount: '120.00',
    currency: 'EUR',
    dueDate: '2027-01-02',
    category: 'Cabin',
    company: '=Heron, "Power"',
    notes: 'Line 1\nLine 2 🏠',
    recurrence: 'none',
    autopay: false,
    paid: '50.00',
    remaining: '70.00',
    progress: 42,
    status: 'overdue',
  });
});

it('prints a refusal on standard error and exits 1', () => {
  expect(dryRun('test/fixtures/v1/backup.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/JSON backup/),
  });
});

it('asks on standard error, takes answers as flags, and can open the app again later', () => {
  const folder = mkdtempSync(join(tmpdir(), 'dry-run-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'sheet.csv');
  writeFileSync(file, 'Name,Cost,Due,Repeats,Autopay\nBär,9,10/02/2026,semi-annual,yes', 'latin1');
  const start = [file, '--today', '2027-01-07', '--encoding', 'windows-1252'];
  expect(dryRun(...start)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(/--dates day-first/) });
  expect(
    JSON.parse(dryRun(...start, '--dates', 'day-first', '--passed', 'next', '--reopen', '2027-03-01').stdout),
  ).toMatchObject({
    bills: [
      { dueDate: '2027-02-10', autopay: true, status: 'paid' },
      { dueDate: '2027-08-10', status: 'unpaid' },
    ],
    expected: [{ title: 'Bär', dueDate: '2028-02-10', amount: '9.00' }],
  });
});

import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';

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

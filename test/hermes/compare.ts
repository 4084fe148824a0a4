// Runs the rules and file formats on Hermes and in Node, and fails unless both give the same, right results.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { CSV_SAMPLES } from './csvSamples';
import { runOnHermes } from './engines';
import { run } from './scenarios';

process.env.TZ = 'America/Los_Angeles';

/** Counts of dues and their totals in cents, worked out apart from the app. */
const FIGURES = {
  entered: {
    overdue: [0, 0],
    beforePayday: [5, 76154],
    january: [15, 247068],
    upcoming: [19, 344067],
    february: [17, 383462],
    payPeriod: [9, 156639],
    year: [200, 3829184],
  },
  notOpened: { autopaid: [29, 370597], overdue: [16, 546225], beforePayday: [19, 590045] },
  paidOnTime: { overdue: [0, 0], beforePayday: [3, 43820] },
};

async function main() {
  const input = {
    releasedBackup: { name: 'backup.json', bytes: [...readFileSync('test/fixtures/v1/backup.json')] },
    csvSamples: CSV_SAMPLES,
  };
  const inNode = JSON.parse(JSON.stringify(await run(input)));
  const onHermes = await runOnHermes('test/hermes/scenarios.ts', input);
  for (const part of Object.keys(inNode)) assert.deepEqual(onHermes[part], inNode[part]);

  const { household, backup, archive, csv } = onHermes;
  for (const [state, figures] of Object.entries(FIGURES))
    assert.deepEqual(household.figures[state], { ...household.figures[state], ...figures });
  for (const list of ['series', 'payments']) assert.deepEqual(backup.own[list], household.states.notOpened[list]);
  assert.deepEqual([archive.records.payments, archive.isPhotoWhole], [household.states.notOpened.payments, true]);
  for (const [name, { kind, report }] of Object.entries(csv))
    assert.ok(
      kind === 'plan' && report.newBills.length >= 2,
      `The CSV sample “${name}” was not imported: ${JSON.stringify(report ?? kind)}`,
    );

  console.log(
    `Hermes agrees with Node: a household, typed text, two backups, an archive and ${Object.keys(csv).length} CSV imports.`,
  );
}

void main();

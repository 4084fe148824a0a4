import { beforeEach, expect, it } from 'vitest';
import { Refusal } from '../domain/problems';
import { bestEffort, clearLog, keepLogIn, logFailure, readLog } from './log';

beforeEach(clearLog);

it('keeps the kind of each failure, and none of its words', async () => {
  expect(await bestEffort('save', () => Promise.reject(new Error('Rent 900: database or disk is full')))).toBe(false);
  logFailure('attach', new Refusal('files.empty', { name: 'clinic.pdf' }));
  logFailure('send', new TypeError('Bearer sk-secret'));
  expect(readLog().map(({ step, cause }) => `${step}: ${cause}`)).toEqual([
    'save: Error: disk is full',
    'attach: Refusal: files.empty',
    'send: TypeError',
  ]);
});

it('holds the latest 200, also when they cannot be stored', () => {
  keepLogIn({
    read: () => null,
    write() {
      throw new Error('ENOSPC');
    },
  });
  for (let index = 1; index <= 250; index += 1) logFailure(`step ${index}`, null);
  expect([readLog().length, readLog()[0].step]).toEqual([200, 'step 51']);
});

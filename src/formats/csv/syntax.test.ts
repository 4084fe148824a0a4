import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyText } from '../../../test/support/arbitraries';
import { escaped, isSavedFormOf } from './escaping';
import { csvLine, parseCsv } from './syntax';

const write = (rows) => rows.map((row) => csvLine(row.map(escaped))).join('');

const cells = (text, delimiter = ',') => [...parseCsv(text, delimiter)].map((row) => row.cells);

it('parses back exactly what it wrote, for any text', () => {
  const rows = fc.array(
    fc
      .array(fc.oneof(anyText, fc.string({ unit: fc.constantFrom(...`'="01E-. `, 'May') })), {
        minLength: 1,
        maxLength: 5,
      })
      .filter((row) => row.at(-1).trim() !== ''),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(rows, (written) => {
      expect(cells(write(written))).toEqual(written);
    }),
    { numRuns: 2000 },
  );
});

it('writes nothing that a spreadsheet would run', () => {
  expect(write([['=1+1', '+a', '-b', '@c', '\td', '\re', "'=f", "it's", 'a;=g']])).toBe(
    `'=1+1,'+a,'-b,'@c,"'\td","'\re",''=f,it's,"a;=g"\r\n`,
  );
});

it('escapes what a spreadsheet would alter, and nothing else', () => {
  const altered = [
    '000123',
    '12E3',
    '1234567890123456789',
    '1-2',
    '1.50',
    '5%',
    '(7)',
    '9:30',
    'May 2027',
    '3. März',
    'true',
  ];
  expect(altered.map(escaped)).toEqual(altered.map((text) => `'${text}`));
  const safe = ['123', 'Flat 12', 'INV-001', 'May', "'tis"];
  expect(safe.map(escaped)).toEqual(safe);
});

it.each([
  ['000123', '123', true],
  ['12E3', '1.20E+04', true],
  ['1234567890123456789', '1,23456789012346E+018', true],
  ['1234567890123456789', '1234567890123450000', true],
  ['a\r\nb', 'a\nb', true],
  ['1234567890123456789', '1234567890123456788', false],
  ['000123', '124', false],
  ['123', '000123', false],
])('knows whether a spreadsheet turns %j into %j', (stored, cell, expected) => {
  expect(isSavedFormOf(stored, cell)).toBe(expected);
});

it('takes any line ends, and numbers rows as a spreadsheet does', () => {
  expect([...parseCsv('a\r\n\n"b\nb"\r,,\nc', ',')]).toMatchObject([
    { number: 1, cells: ['a'] },
    { number: 3, cells: ['b\nb'] },
    { number: 5, cells: ['c'] },
  ]);
});

it('keeps quotes that are part of the text', () => {
  expect(cells('27" TV,"Max" plan, "a,b" ,"say ""hi"""')).toEqual([['27" TV', '"Max" plan', 'a,b', 'say "hi"']]);
});

it.each(['a\n"b,1\nc,2', 'a\n"b,1\n"c",2'])('refuses a quote that would swallow rows: %j', (text) => {
  expect(() => cells(text)).toRefuse(/quotation mark in row 2/);
});

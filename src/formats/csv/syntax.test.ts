import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyText } from '../../../test/support/arbitraries';
import { parseCsv, writeCsv } from './syntax';

const cells = (text, delimiter = ',') => [...parseCsv(text, delimiter)].map((row) => row.cells);

it('parses back exactly what it wrote, for any text', () => {
  const rows = fc.array(
    fc.array(anyText, { minLength: 1, maxLength: 5 }).filter((row) => row.some((cell) => cell.trim())),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(rows, (written) => {
      expect(cells(writeCsv(written).slice(1))).toEqual(written);
    }),
    { numRuns: 2000 },
  );
});

it('writes a byte-order mark and CRLF, and nothing that a spreadsheet would run', () => {
  expect(writeCsv([['=1+1', '+a', '-b', '@c', '\td', '\re', "'=f", "it's", 'a;=g']])).toBe(
    `\ufeff'=1+1,'+a,'-b,'@c,"'\td","'\re",''=f,it's,"a;=g"\r\n`,
  );
});

it('takes any line ends, and numbers rows as a spreadsheet does', () => {
  expect([...parseCsv('a\r\n\n"b\nb"\r,,\nc', ',')]).toEqual([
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

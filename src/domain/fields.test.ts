import { expect, it } from 'vitest';
import { readCategoryName, readTitle } from './fields';
import { BILL_FIELDS, CATEGORY_FIELDS } from './fieldTables';

it.each(['\u200b', '\u200d\u2060', '\u00ad', '\u3164', '\u2800', '\ufe0f', '\u202e', '\u0301', '\u0007', '\u{e0041}'])(
  'refuses the invisible name %j when it is entered, and reads it when it was stored',
  (name) => {
    expect([readTitle(name).ok, readCategoryName(name).ok]).toEqual([false, false]);
    expect([BILL_FIELDS.title.read(name).value, CATEGORY_FIELDS.name.read(name).value]).toEqual([name, name]);
  },
);

it.each(['👨‍👩‍👧', '❤️', 'می\u200cخواهم', '家賃', '-'])('keeps the name %s whole', (name) => {
  expect(readTitle(name).value).toBe(name);
});

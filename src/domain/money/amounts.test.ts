import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeProblem } from '../../i18n/problems';
import { balanceOf } from '../bill/balance';
import { decimalText, majorUnits, percentOf, readAmount, readMajorUnits, totalsByCurrency } from './amounts';
import { currencyOfRegion } from './currencies';

const cents = fc.integer({ min: 1, max: 999_999_999 });

describe('readAmount', () => {
  it.each([
    ['12.34', 1234],
    ['12,34', 1234],
    ['1,250.00', 125000],
    ['1.250,50', 125050],
    ['1 250,50', 125050],
    ['1\u202f250,50', 125050],
    ['$45', 4500],
    ['110.7 €', 11070],
    ['１２３．４５', 12345],
    ['١٢٫٥', 1250],
    ["CHF 1'250.50", 125050],
    ['1,25,000.00', 12500000],
    ['1,250,000', 125000000],
    ['1.250.000', 125000000],
    ['.5', 50],
    ['12.', 1200],
    [' 7 ', 700],
    ['45 kr.', 4500],
    ['Rs. 50', 5000],
    ['R$ 9,90', 990],
    ['45.-', 4500],
    ['45,-', 4500],
    ['Fr. 45.–', 4500],
    ['1.250,-- €', 125000],
    ['45:- kr', 4500],
    ['Rs. 450/-', 45000],
    ['₨ ४५०/-', 45000],
    ['৪৫০.৫০', 45050],
    ['๑๒๓', 12300],
    ['۱۲٬۳۴۵٫۶', 1234560],
    ['$45 CAD', 4500],
    [`${' '.repeat(100)}45`, 4500],
    ['0.01', 1],
    ['9999999.99', 999999999],
  ])('reads %s in any locale', (text, value) => {
    for (const grouping of [',', '.', null]) expect(readAmount(text, grouping)).toEqual({ ok: true, value });
  });

  it.each([
    ['', /Enter an amount/],
    ['0', /greater than 0/],
    ['0.00', /greater than 0/],
    ['-5', /greater than 0/],
    ['$-5', /greater than 0/],
    ['(5.00)', /greater than 0/],
    ['5-', /greater than 0/],
    ['10000000', /less than 10,000,000/],
    ['9'.repeat(60), /less than/],
    ['12.3456', /2 decimal places/],
    ['0.125', /2 decimal places/],
    ['1234.567', /2 decimal places/],
    ['1,250.005', /2 decimal places/],
    ['abc', /in figures/],
    ['45k', /in figures/],
    ['1e3', /in figures/],
    ['12 34', /in figures/],
    ['1,2,3', /in figures/],
    ['1.2.3', /in figures/],
    ['1,25.00', /in figures/],
    ['5%', /in figures/],
    ['5²', /in figures/],
    ['1½', /in figures/],
    ['45.-5', /in figures/],
    ['4/-5', /in figures/],
    ['$20 EUR', /in figures/],
    ['−45.-', /greater than 0/],
    ['-४५', /greater than 0/],
    ['1+2', /in figures/],
    ['.', /in figures/],
  ])('refuses "%s"', (text, problem) => {
    expect(describeProblem(readAmount(text, ',').problem)).toMatch(problem);
  });

  it('takes a lone mark before three digits as thousands only where it is the grouping mark', () => {
    expect(readAmount('1,250', ',').value).toBe(125000);
    expect(readAmount('1.250', '.').value).toBe(125000);
    for (const [text, grouping] of [
      ['1.250', ','],
      ['1,250', '.'],
      ['1,250', null],
    ]) {
      expect(describeProblem(readAmount(text, grouping).problem)).toMatch(/could be thousands or three decimal places/);
    }
  });

  it('never takes a lone mark as thousands in a currency with three decimals', () => {
    for (const reading of [
      readAmount('1,250', ',', { currency: 'KWD' }),
      readAmount('1.250', '.', { currency: 'TND' }),
      readAmount('BHD 1,250', ','),
    ]) {
      expect(describeProblem(reading.problem)).toMatch(/could be thousands or three decimal places/);
    }
    expect(readAmount('1,250.50', ',', { currency: 'KWD' }).value).toBe(125050);
  });

  it('refuses a currency other than the bill’s', () => {
    expect(describeProblem(readAmount('20 EUR', ',', { currency: 'USD' }).problem)).toMatch(/in USD, not “EUR”/);
    expect(describeProblem(readAmount('$20', ',', { currency: 'EUR' }).problem)).toMatch(/in EUR, not “\$”/);
    for (const text of ['20', '$20', 'CA$20', '20 cad'])
      expect(readAmount(text, ',', { currency: 'CAD' }).value).toBe(2000);
  });

  it('reads the digits of every script', () => {
    for (const numberingSystem of Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec')) {
      const digits = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false });
      expect(readAmount(`${digits.format(9876503)}.${digits.format(21)}`, ',').value, numberingSystem).toBe(987650321);
    }
  });

  it.each(['-', '(', '1', ' 1', '1,', 'a.', '٣'])('refuses 200,000 of "%s"', (unit) => {
    expect(describeProblem(readAmount(unit.repeat(200_000), ',').problem)).toMatch(/in figures/);
  });

  it('reads back every amount as the app and other locales write it', () => {
    const formats = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'].map(
      (locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }),
    );
    fc.assert(
      fc.property(cents, (amount) => {
        for (const text of [
          decimalText(amount),
          decimalText(amount, ','),
          ...formats.map((format) => format.format(amount / 100)),
        ]) {
          expect(readAmount(text, null).value).toBe(amount);
        }
        expect(readMajorUnits(JSON.parse(JSON.stringify(majorUnits(amount)))).value).toBe(amount);
      }),
      { numRuns: 1000 },
    );
  });

  it('gives a whole amount in range, or a problem, for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' $€-e") }), (text) => {
        const { ok, value, problem } = readAmount(text, ',');
        expect(ok ? Number.isInteger(value) && value > 0 && value < 1e9 : describeProblem(problem).length > 0).toBe(
          true,
        );
      }),
      { numRuns: 2000 },
    );
  });

  it('never rounds a JSON number', () => {
    for (const value of [0.1 + 0.2, 1.255, 1e21, 1e-7, -1, 0]) expect(readMajorUnits(value).ok).toBe(false);
  });
});

describe('progress', () => {
  it.each([
    [5000, 12000, 42],
    [99999, 100000, 99],
    [1, 100000, 1],
    [0, 100, 0],
    [100, 100, 100],
    [150, 100, 100],
    [125, 1000, 13],
  ])('of %i in %i is %i', (part, whole, percent) => {
    expect(percentOf(part, whole)).toBe(percent);
  });

  it('refuses a fraction of a cent', () => {
    expect(() => balanceOf({ amount: 10.5, dueDate: '2027-01-01' }, 0, '2027-01-01')).toThrow(RangeError);
  });
});

it('never adds currencies together', () => {
  const totals = totalsByCurrency([
    { currency: 'RON', amount: 500 },
    { currency: 'EUR', amount: 4000 },
    { currency: 'EUR', amount: 6000 },
  ]);
  expect(totals).toEqual([
    { currency: 'EUR', amount: 10000 },
    { currency: 'RON', amount: 500 },
  ]);
});

it.each([
  ['US', 'USD'],
  ['DE', 'EUR'],
  ['GB', 'GBP'],
  ['CH', 'CHF'],
  ['RO', 'RON'],
  ['JP', 'JPY'],
  ['EC', 'USD'],
  ['419', 'USD'],
  [null, 'USD'],
])('takes region %s to use %s', (region, currency) => {
  expect(currencyOfRegion(region)).toBe(currency);
});

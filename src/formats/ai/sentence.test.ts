import { expect, it } from 'vitest';
import { asksForAutopay, figuresIn, namingScore, otherCurrencyIn, saysInFull, yearsIn } from './sentence';

it('finds the figures in a sentence, leaving out dates', () => {
  expect(figuresIn('paid $1,250.50 and 45, on the 15th or 3/4 or 2027-01-02.', ',')).toEqual([125050, 4500]);
  expect(figuresIn('دفعت ٤٥', ',')).toEqual([4500]);
});

it.each([
  ['due 3 March 2028', 4500, ['2028']],
  ['due 3.3.2028', 4500, ['2028']],
  ['due 03.03.2028.', 4500, ['2028']],
  ['due 2028-03-03', 4500, ['2028']],
  ['rent 2025', 202500, []],
  ['rent 2025.50', 202550, []],
  ['invoice 120255', 4500, []],
])('finds the years in "%s"', (text, amount, years) => {
  expect(yearsIn(text, amount)).toEqual(years);
});

it.each([
  ['paid gas 45 euros', 'USD', 'euros'],
  ['paid gas €45', 'USD', '€'],
  ['paid gas 45,20€.', 'USD', '€'],
  ['paid gas 45 eur', 'USD', 'eur'],
  ['paid gas GBP45', 'USD', 'GBP'],
  ['paid gas forty euros', 'USD', 'euros'],
  ['paid gas 45, in pounds', 'USD', 'pounds'],
  ['Gas 45 Franken bezahlt', 'EUR', 'Franken'],
  ['pagué 45 dólares', 'EUR', 'dólares'],
  ['paid gas 45 TRY', 'USD', 'TRY'],
  ['paid gas 45 euros', 'EUR', undefined],
  ['paid gas $45', 'CAD', undefined],
  ['paid gas 45 bucks', 'USD', undefined],
  ['phone 20 top up, all 20', 'USD', undefined],
  ['paid AMD the 45', 'USD', undefined],
])('in "%s" on a bill in %s, the other currency is %s', (text, currency, typed) => {
  expect(otherCurrencyIn(text, currency)).toBe(typed);
});

it.each([
  ['gym 24 every two weeks from Friday, on autopay', true],
  ['gym 24 by Direct Debit', true],
  ['gym 24, no end date, paid automatically', true],
  ['Fitness 24 per Lastschrift', true],
  ['gimnasio 24, pago automático', true],
  ['gym 24 every two weeks', false],
  ['auto insurance 80 monthly', false],
  ['gym 24, not on autopay', false],
  ['gym 24, don’t put it on auto-pay', false],
  ['gym 24, autopay off', false],
  ['Fitness 24 ohne Lastschrift', false],
])('"%s" asks for autopay: %s', (text, asks) => {
  expect(asksForAutopay(text)).toBe(asks);
});

it.each([
  ['paid gas in full, 88', true],
  ['paid off the dentist', true],
  ['paid the rest of the dentist', true],
  ['Strom vollständig bezahlt', true],
  ['paid 45 off the gas', false],
  ['paid off 45 of the gas', false],
  ['paid gas 45, all I could afford', false],
  ['paid gas 45, the rest on Friday', false],
  ['paid gas 45, will pay in full on Friday', false],
  ['paid gas 45, not in full', false],
])('"%s" says in full: %s', (text, says) => {
  expect(saysInFull(text)).toBe(says);
});

it('scores a bill by how fully the sentence names it', () => {
  const score = (text, title, company = null) => namingScore(text)({ title, company });
  expect(score('paid the car loan', 'Car loan')).toBeGreaterThan(score('paid the car loan', 'Car insurance'));
  expect(score('paid wifi', 'Wi-Fi')).toBeGreaterThan(0);
  expect(score('paid Heron 45', 'Electricity', 'Heron Power')).toBeGreaterThan(0);
  expect(score('paid the dentist’s bill', 'Dentist')).toBeGreaterThan(0);
  expect(score('paid the rent bill', 'The dentist bill')).toBe(0);
});

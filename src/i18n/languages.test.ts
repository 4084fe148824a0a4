import { afterEach, describe, expect, it } from 'vitest';
import { COMMON_BILLS } from '../domain/bill/kinds';
import { LANGUAGES } from '../domain/display';
import { asksForAutopay } from '../formats/ai/sentence';
import { de } from './de/german';
import { en } from './en';
import { es } from './es/spanish';
import { formatDay, formatFullDay, formatMoney, formatTime, setFormatLocale } from './format';
import { guessKind } from './kinds';
import { i18n, loadLanguage, t } from './t';

async function speak(language) {
  await loadLanguage(language);
  await i18n.changeLanguage(language);
}

afterEach(async () => {
  setFormatLocale('en-US');
  await speak('en');
});

const entries = (group, path = '') =>
  Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : entries(value, `${path}${key}.`),
  );

const placeholders = (catalogue) =>
  Object.fromEntries(entries(catalogue).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]));

it.each(Object.entries({ de, es }))('%s has the entries and placeholders of the English', (_, catalogue) => {
  expect(placeholders(catalogue)).toEqual(placeholders(en));
});

describe.each(LANGUAGES)('in %s', (language) => {
  it('typing the name of a common bill suggests what its chip does', async () => {
    await speak(language);
    for (const [name, kind] of Object.entries(COMMON_BILLS))
      expect(guessKind(t(`billForm.titles.${name}`)), name).toBe(kind);
  });

  it('only the last example sentence asks for autopay', () => {
    expect({ en, de, es }[language].ai.examples.map(asksForAutopay)).toEqual([false, false, false, true]);
  });
});

it.each([
  ['en', 'Rent March', 'home', 'rent'],
  ['en', 'Parents', undefined, undefined],
  ['en', 'Las Vegas trip', undefined, undefined],
  ['en', 'Carpet', undefined, undefined],
  ['en', 'Pet insurance', 'shield', 'insurance'],
  ['en', 'NETFLIX', 'film', 'subscriptions'],
  ['de', 'Kaltmiete', 'home', 'rent'],
  ['de', 'Stromabschlag', 'power', 'utilities'],
  ['de', 'Müllgebühren', 'bins', 'utilities'],
  ['de', 'KFZ Versicherung', 'car', 'insurance'],
  ['de', 'Rentenversicherung', 'shield', 'insurance'],
  ['de', 'Musikschule', 'school', 'other'],
  ['de', 'Rundfunkbeitrag', 'tv', 'subscriptions'],
  ['de', 'Spotify Familie', 'music', 'subscriptions'],
  ['de', 'Gasthaus', undefined, undefined],
  ['de', 'Rente', undefined, undefined],
  ['es', 'Recibo de la luz', 'power', 'utilities'],
  ['es', 'telefono', 'phone', 'phone'],
  ['es', 'Fibra óptica', 'internet', 'internet'],
  ['es', 'Clínica dental', 'tooth', 'medical'],
  ['es', 'Impuesto del automóvil', 'car', 'other'],
  ['es', 'Netflix', 'film', 'subscriptions'],
  ['es', 'Gastos varios', undefined, undefined],
  ['es', 'Paraguay', undefined, undefined],
])('in %s, "%s" suggests the icon %s and the category %s', async (language, title, icon, categoryId) => {
  await speak(language);
  const kind = guessKind(title);
  expect([kind?.icon, kind?.categoryId]).toEqual([icon, categoryId]);
});

it.each([
  ['en-US', 'de', 'Freitag, 12. März', '€12,345.50', '12,345 Rechnungen', '6:30 PM'],
  ['de-DE', 'es', 'viernes, 12 de marzo', '12.345,50 €', '12.345 facturas', '18:30'],
  ['de-DE', 'en', 'Friday, 12 March', '12.345,50 €', '12.345 bills', '18:30'],
  ['zh-Hans-CN', 'de', 'Freitag, 12. März', '€12,345.50', '12,345 Rechnungen', '18:30'],
])('on a %s device in %s, names follow the language and figures the device', async (tag, language, ...expected) => {
  setFormatLocale(tag);
  formatFullDay('2027-03-12', '2027-01-01');
  await speak(language);
  const shown = [
    formatFullDay('2027-03-12', '2027-01-01'),
    formatMoney(1234550, 'EUR'),
    t('counts.bills', { count: 12345 }),
    formatTime('18:30'),
  ];
  expect(shown.map((text) => text.replace(/\s/g, ' '))).toEqual(expected);
});

it('ends a sentence with one dot after an abbreviation, and leaves the dots in a title alone', async () => {
  await speak('de');
  const day = formatDay('2027-04-05', '2027-01-01');
  expect(t('series.stopped', { title: 'usw...', day })).toBe('„usw...“ endet nach dem 5. Apr.');
  expect(t('series.paused', { title: 'e.V.', day })).toBe('„e.V.“ bis 5. Apr. pausiert.');
});

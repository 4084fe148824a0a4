import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { openHome } from '../../test/support/home';
import { categoryLabel } from '../i18n/categories';
import { currentLanguage } from '../i18n/t';
import { appliedDisplay, applyDisplay, chooseDisplay, resetDisplay } from './display';
import { eraseAllData } from './erase';
import { loadCategories, saveCategory } from './settings';

let home;
const setDevice = (...tags) => (home.ports.locale.languages = () => tags);

beforeEach(async () => {
  home = await openHome();
});

afterEach(async () => {
  setDevice('en-US');
  await resetDisplay(home.ports);
});

it.each([
  [['de-AT', 'en-US'], 'de'],
  [['ca-ES', 'es-419', 'en'], 'es'],
  [['en-GB', 'de-DE'], 'en'],
  [['fr-FR'], 'en'],
])('a device that prefers %j gets %s', async (tags, language) => {
  setDevice(...tags);
  await applyDisplay(home.ports);
  expect(currentLanguage()).toBe(language);
});

it('a choice outranks the device and outlives a restore, until an erase', async () => {
  setDevice('de-DE');
  const backup = await home.backUp();
  await chooseDisplay(home.ports, { language: 'es' });
  await chooseDisplay(home.ports, { appearance: 'dark' });
  await home.restore(backup);
  await applyDisplay(home.ports);
  expect([currentLanguage(), appliedDisplay()]).toEqual(['es', { language: 'es', appearance: 'dark' }]);
  await eraseAllData(home.ports);
  expect(currentLanguage()).toBe('de');
});

it.each(['{"langu', 'null', '{"language":"fr","appearance":7}'])(
  'follows the device if the choice reads %s',
  async (text) => {
    setDevice('de-DE');
    home.ports.notes.write('display', text);
    await applyDisplay(home.ports);
    expect([currentLanguage(), appliedDisplay().appearance]).toEqual(['de', 'system']);
  },
);

describe('a built-in category', () => {
  const SHEET = 'Titel;Betrag;Fällig am;Kategorie\nWohnung;900,00;01.02.2027;MIETE\nVerein;30,00;15.02.2027;Sport\n';
  const ownCategories = async () => (await loadCategories(home.ports)).filter(({ builtIn }) => !builtIn);

  it('answers to its German name when typed, and no second one can take that', async () => {
    await chooseDisplay(home.ports, { language: 'de' });
    expect((await home.bill(await home.add({ category: 'miete' }))).categoryId).toBe('rent');
    await expect(saveCategory(home.ports, { id: 'new', name: 'Abos', color: '#000000' })).rejects.toRefuse(
      /„Abos“ gibt es schon/,
    );
    expect(await ownCategories()).toEqual([]);
  });

  it('answers to its German name in a sheet, and is exported in English', async () => {
    await chooseDisplay(home.ports, { language: 'de' });
    await home.importCsv(SHEET);
    expect((await ownCategories()).map(({ name }) => name)).toEqual(['Sport']);
    const before = await home.bills();
    expect(await home.importCsv(SHEET)).toMatchObject({ updates: [], skipped: [] });
    expect(await home.bills()).toEqual(before);
    const [{ bytes }] = await home.exportCsv();
    expect(new TextDecoder().decode(await bytes())).toMatch(/^id,title,amount,[^]*,Wohnung,.*,Rent,/);
  });

  it('leaves that name to a category that the household made itself', async () => {
    await home.add({ category: 'Miete' });
    await chooseDisplay(home.ports, { language: 'de' });
    const [own] = await ownCategories();
    expect((await home.bill(await home.add({ category: 'Miete' }))).categoryId).toBe(own.id);
    const all = await loadCategories(home.ports);
    const labels = all.map((category) => categoryLabel(category, all));
    expect(labels).toEqual(expect.arrayContaining(['Rent', 'Miete', 'Nebenkosten']));
    expect(new Set(labels).size).toBe(all.length);
  });
});

import * as fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { backupOf } from '../../test/support/backups';
import { openHome } from '../../test/support/home';
import { wholeList } from '../../test/support/listShortcuts';
import { driverOf, openMemory } from '../../test/support/sqlite';
import { MIGRATIONS } from '../data/migrations';
import { addDays } from '../domain/calendar/days';
import { sumOf } from '../domain/collections';
import { Vocabulary } from '../domain/search/vocabulary';
import { deletePayment, editPayment } from './payments';
import { undo } from './undo';

const exact = async (home, typed) => (await wholeList(home, { typed })).titles;
const near = async (home, typed) => (await wholeList(home, { typed, forgiving: true })).titles;

describe('in one household', () => {
  let home;
  beforeAll(async () => {
    home = await openHome();
    await home.add({ title: 'Dentist', dueDate: '2027-01-01' });
    await home.add({ title: 'Rent', dueDate: '2027-03-01' });
    await home.add({ title: 'Garage rent', dueDate: '2027-02-01', notes: '50% of it_all' });
    await home.add({ title: 'Electricity', company: 'Énergie Müller', notes: `${'padding '.repeat(300)}meter` });
    await home.add({ title: 'Вода', company: 'Straße 5' });
    for (const title of ['Netflix', 'Car insurance', 'Wi-Fi', 'Haftpflichtversicherung']) await home.add({ title });
    await home.pay(await home.add({ title: 'Water' }), 12000, { reference: 'AL-2231 Überweisung' });
  });

  it.each([
    ['rent', ['Garage rent', 'Rent']],
    ['ENERGIE muller', ['Electricity']],
    ['meter', ['Electricity']],
    ['вОДа', ['Вода']],
    ['strasse', ['Вода']],
    ['wifi', ['Wi-Fi']],
    ['wi\u2011fi', ['Wi-Fi']],
    ['wi fi', ['Wi-Fi']],
    ['net-flix', ['Netflix']],
    ['AL-2231', ['Water']],
    ['al2231', ['Water']],
    ['water uberweisung', ['Water']],
    ['%', ['Garage rent']],
    ['_', ['Garage rent']],
    ["' OR 1=1 --", []],
    ['electrcity', []],
  ])('finds "%s" as written, in due order', async (typed, found) => {
    expect(await exact(home, typed)).toEqual(found);
  });

  it.each([
    ['netlfix', ['Netflix']],
    ['insruance', ['Car insurance']],
    ['dentsit', ['Dentist']],
    ['remt', ['Garage rent', 'Rent']],
    ['watr', ['Water']],
    ['watter', ['Water']],
    ['wfii', ['Wi-Fi']],
    ['electrc', ['Electricity']],
    ['versicherng', ['Haftpflichtversicherung']],
    ['uberwiesung', ['Water']],
    ['вдоа', ['Вода']],
    ['garadge rent', ['Garage rent']],
    ['car insruance', ['Car insurance']],
    ['rent', ['Garage rent', 'Rent']],
    ['rental', []],
    ['ntelfix', []],
    ['cra', []],
    ['al2232', []],
  ])('forgives at most one letter of "%s"', async (typed, found) => {
    expect(await near(home, typed)).toEqual(found);
  });
});

it('keeps near spellings in step with every kind of change', async () => {
  const home = await openHome();
  await home.add({ title: 'Water' });
  expect(await near(home, 'brodband')).toEqual([]);
  const id = await home.add({ title: 'Broadband' });
  expect(await near(home, 'brodband')).toEqual(['Broadband']);
  const renamed = await home.edit(id, { title: 'Fibre' });
  expect([await near(home, 'brodband'), await near(home, 'fiber')]).toEqual([[], ['Fibre']]);
  await undo(home.ports, renamed);
  expect([await near(home, 'brodband'), await near(home, 'fiber')]).toEqual([['Broadband'], []]);

  await home.pay(id, 100, { id: 'p', reference: 'deposit' });
  expect(await near(home, 'depsoit')).toEqual(['Broadband']);
  await editPayment(home.ports, { id: 'p', billId: id, input: home.paymentInput(100, { reference: 'router' }) });
  expect([await near(home, 'depsoit'), await near(home, 'ruoter')]).toEqual([[], ['Broadband']]);
  await deletePayment(home.ports, 'p');
  expect([await near(home, 'ruoter'), await near(home, 'watr')]).toEqual([[], ['Water']]);

  await home.restore(backupOf([{ id, title: 'Heating', amount: 1, dueDate: '2027-01-09' }]));
  expect([await near(home, 'brodband'), await near(home, 'haeting')]).toEqual([[], ['Heating']]);
});

it('looks for near spellings again after a read has failed', async () => {
  let failing = false;
  const home = await openHome({
    before(source) {
      if (failing && source.includes('lastEntry')) throw new Error('disk I/O error');
    },
  });
  await home.add({ title: 'Water' });
  failing = true;
  await expect(near(home, 'watr')).rejects.toThrow('disk I/O');
  failing = false;
  expect(await near(home, 'watr')).toEqual(['Water']);
});

it('finds the hyphenated names and the references that version 1 stored', async () => {
  const sqlite = await openMemory();
  const driver = driverOf(sqlite);
  await MIGRATIONS[0](driver);
  sqlite.exec(`PRAGMA user_version = 1;
    INSERT INTO categories VALUES ('other', 'Other', 'other', '#626862', 1);
    INSERT INTO settings VALUES (1, 'USD', 1, '[1]', '09:00', 1, 7, 0, 'openai', '', '');
    INSERT INTO bills VALUES ('b', 'Wi-Fi', 500, 'USD', '2027-01-09', 'other', 'Süd–Netz', NULL, 'none', NULL, 9, NULL,
      'global', '[]', 'partial', 100, 400, '2027-01-02', 'at', 'at', 'key', 'wi-fi' || char(10) || 'sud–netz' || char(10));
    INSERT INTO payments VALUES ('p', 'b', 100, '2027-01-02', 'card', 'ÉT-77', NULL, 'at')`);
  const home = await openHome({ bytes: sqlite.export() });
  for (const typed of ['wifi', 'sudnetz', 'et77']) expect(await exact(home, typed)).toEqual(['Wi-Fi']);
});

it('agrees with trying every single mistake', () => {
  const LETTERS = [...'abc'];
  const word = (minLength, maxLength) => fc.string({ unit: fc.constantFrom(...LETTERS), minLength, maxLength });
  const corrections = (typed) =>
    [...typed, ''].flatMap((_, at) => {
      const [head, tail] = [typed.slice(0, at), typed.slice(at)];
      return [
        head + tail.slice(1),
        head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
        ...LETTERS.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
      ];
    });
  fc.assert(
    fc.property(fc.uniqueArray(word(3, 11), { minLength: 60, maxLength: 80 }), word(4, 8), (words, typed) => {
      const vocabulary = new Vocabulary();
      vocabulary.learn(words.map((each) => [each, each]));
      const isNear = (each) =>
        each.includes(typed) ||
        corrections(typed).some((right) => (typed.length < 6 ? each === right : each.includes(right)));
      expect(vocabulary.billsNear(typed)).toEqual(words.filter(isNear));
    }),
    { numRuns: 300 },
  );
});

describe('among more bills than a search lists by number', () => {
  const bills = Array.from({ length: 1500 }, (_, index) => ({
    title: `${['Water', 'Gas'][index % 2]} ${index}`,
    amount: 10,
    dueDate: addDays('2023-01-01', index),
    paid: [[index % 5 ? 10 : 4, '2023-01-01', { reference: index % 3 ? `Giro ${index}` : 'For the water too' }]],
  }));
  let home;
  beforeAll(async () => {
    home = await openHome();
    await home.restore(backupOf(bills));
  });

  it.each([
    ['gas', 'all', 750],
    ['water', 'all', 1000],
    ['giro', 'all', 1000],
    ['giro 1', 'all', 514],
    ['gas giro', 'all', 500],
    ['gas water', 'all', 250],
    ['water', 'paid', 800],
    ['water', 'open', 200],
  ])('finds, counts and adds up "%s" in %s', async (typed, view, count) => {
    const wanted = bills
      .filter(({ paid: [[amount]] }) => view === 'all' || (amount === 10) === (view === 'paid'))
      .filter(({ title, paid: [[, , { reference }]] }) =>
        typed.split(' ').every((word) => `${title} ${reference}`.toLowerCase().includes(word)),
      );
    const { titles, summary, pages } = await wholeList(home, { typed, view });
    const months = new Map(pages.flatMap((page) => page.months).map(({ key, amount }) => [key, amount]));
    expect(view === 'paid' ? titles.reverse() : titles).toEqual(wanted.map(({ title }) => title));
    expect([summary.count, sumOf([...months.values()], (amount) => amount)]).toEqual([count, count * 1000]);
  });
});

import { beforeEach, expect, it } from 'vitest';
import { openHome } from '../../test/support/home';
import { deleteCategory, loadCategories, saveCategory } from './settings';

let home;
beforeEach(async () => {
  home = await openHome();
});

it('starts with no bills, the built-in categories and AI Entry off', async () => {
  const { bills, categories, settings } = await home.household();
  expect(bills).toEqual([]);
  expect(categories.map(({ name }) => name)).toEqual([
    'Rent',
    'Utilities',
    'Phone',
    'Internet',
    'Insurance',
    'Medical',
    'Subscriptions',
    'Other',
  ]);
  expect(settings).toMatchObject({
    aiEnabled: false,
    aiProvider: '',
    aiBaseUrl: '',
    remindersEnabled: true,
    reminderOffsets: [1, 3],
    reminderTime: '09:00',
    overdueNudge: true,
    dueSoonDays: 7,
  });
});

it('keeps category names unique, ignoring case and Unicode form', async () => {
  await saveCategory(home.ports, { id: 'a', name: 'Caf\u00e9', color: '#111111' });
  await expect(saveCategory(home.ports, { id: 'b', name: 'CAFE\u0301', color: '#111111' })).rejects.toRefuse(
    /already a category/,
  );
  expect((await home.bill(await home.add({ category: 'cafe\u0301' }))).categoryId).toBe('a');
});

it('renames and recolours a built-in category, but never deletes it', async () => {
  await saveCategory(home.ports, { id: 'rent', name: 'Housing', color: '#222222' });
  await expect(deleteCategory(home.ports, 'rent', 'other')).rejects.toRefuse(/cannot be deleted/);
  expect((await loadCategories(home.ports))[0]).toEqual({
    id: 'rent',
    name: 'Housing',
    color: '#222222',
    builtIn: true,
  });
});

it('moves the bills of a deleted category', async () => {
  const id = await home.add({ category: 'Pets' });
  await deleteCategory(home.ports, (await home.bill(id)).categoryId, 'medical');
  expect((await home.bill(id)).categoryId).toBe('medical');
  expect(await loadCategories(home.ports)).toHaveLength(8);
});

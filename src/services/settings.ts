import { countBillsIn, listCategories, moveBills, putCategories, removeCategory } from '../data/categories';
import { putSettings, readSettings } from '../data/settings';
import { categoryNamed } from '../domain/categories';
import { Refusal } from '../domain/problems';
import type { Category, Settings } from '../domain/records';
import { categoryLabel } from '../i18n/categories';
import { change, type Ports } from './ports';

export function loadSettings(ports: Ports): Promise<Settings> {
  return ports.db.read(readSettings);
}

export function updateSettings(ports: Ports, changes: Partial<Settings>): Promise<void> {
  return change(ports, async (sql) => putSettings(sql, { ...(await readSettings(sql)), ...changes }));
}

export function loadCategories(ports: Ports): Promise<Category[]> {
  return ports.db.read(listCategories);
}

export function countCategoryBills(ports: Ports, id: string): Promise<number> {
  return ports.db.read((sql) => countBillsIn(sql, id));
}

/** Adds the category, or renames and recolours it. */
export function saveCategory(ports: Ports, { id, name, color }: Omit<Category, 'builtIn'>): Promise<void> {
  return change(ports, async (sql) => {
    const categories = await listCategories(sql);
    const namesake = categoryNamed(categories, name, categoryLabel);
    if (namesake && namesake.id !== id)
      throw new Refusal('categories.nameTaken', { name: categoryLabel(namesake, categories) });
    const builtIn = categories.some((category) => category.id === id && category.builtIn);
    await putCategories(sql, [{ id, name, color, builtIn }]);
  });
}

export function deleteCategory(ports: Ports, id: string, moveBillsToId: string): Promise<void> {
  return change(ports, async (sql, { at }) => {
    const categories = await listCategories(sql);
    if (categories.some((category) => category.id === id && category.builtIn)) throw new Refusal('categories.builtIn');
    await moveBills(sql, id, moveBillsToId, at);
    await removeCategory(sql, id);
  });
}

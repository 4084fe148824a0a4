import { colorForCategory, OTHER_CATEGORY_ID } from './defaults';
import type { Category } from './records';
import { nameKey } from './text';

export function categoryNamed(categories: readonly Category[], name: string): Category | undefined {
  const key = nameKey(name);
  return categories.find((category) => nameKey(category.name) === key);
}

/** Where a bill goes when it names no category. */
export function fallbackCategoryName(categories: readonly Category[]): string {
  return categories.find(({ id }) => id === OTHER_CATEGORY_ID)?.name ?? 'Other';
}

export interface CategoryResolver {
  idOf(name: string): string;
  /** The categories that `idOf` had to make, still to be stored. */
  created: Category[];
}

export function categoryResolver(existing: readonly Category[], newId: () => string): CategoryResolver {
  const ids = new Map(existing.map(({ id, name }) => [nameKey(name), id]));
  const created: Category[] = [];
  return {
    created,
    idOf(name) {
      const key = nameKey(name);
      const known = ids.get(key);
      if (known !== undefined) return known;
      const category = { id: newId(), name, color: colorForCategory(ids.size), builtIn: false };
      ids.set(key, category.id);
      created.push(category);
      return category.id;
    },
  };
}

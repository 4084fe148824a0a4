import { colorForCategory, OTHER_CATEGORY_ID } from './defaults';
import type { Category } from './records';
import { nameKey } from './text';

/** What a category is called on screen, which for a built-in one depends on the language. */
export type LabelOf = (category: Category) => string;

/** A category answers to its label too, unless that is another's stored name. */
function byName(categories: readonly Category[], labelOf?: LabelOf): Map<string, Category> {
  const named = new Map<string, Category>();
  if (labelOf) for (const category of categories) named.set(nameKey(labelOf(category)), category);
  for (const category of categories) named.set(nameKey(category.name), category);
  return named;
}

export function categoryNamed(categories: readonly Category[], name: string, labelOf?: LabelOf): Category | undefined {
  return byName(categories, labelOf).get(nameKey(name));
}

/** Where a bill goes when it names no category. */
export function fallbackCategoryName(categories: readonly Category[]): string {
  return categories.find(({ id }) => id === OTHER_CATEGORY_ID)?.name ?? 'Other';
}

export interface CategoryResolver {
  find(name: string): Category | undefined;
  idOf(name: string): string;
  /** The categories that `idOf` had to make, still to be stored. */
  created: Category[];
}

export function categoryResolver(
  existing: readonly Category[],
  newId: () => string,
  labelOf?: LabelOf,
): CategoryResolver {
  const named = byName(existing, labelOf);
  const created: Category[] = [];
  const find = (name: string): Category | undefined => named.get(nameKey(name));
  function create(name: string): Category {
    const category = { id: newId(), name, color: colorForCategory(existing.length + created.length), builtIn: false };
    named.set(nameKey(name), category);
    created.push(category);
    return category;
  }
  return { created, find, idOf: (name) => (find(name) ?? create(name)).id };
}

import { categoryNamed } from '../domain/categories';
import { BUILT_IN_CATEGORIES } from '../domain/defaults';
import type { Category } from '../domain/records';
import { translate } from './t';

const STORED_NAMES = new Map(BUILT_IN_CATEGORIES.map(({ id, name }) => [id, name]));

/**
 * A built-in category is stored in English, and shown in the language in use until the user renames it.
 * In a list that has a "Miete" of the household's own, Rent stays Rent, so that the two can be told apart.
 */
export function categoryLabel({ id, name }: Pick<Category, 'id' | 'name'>, listed: readonly Category[] = []): string {
  if (STORED_NAMES.get(id) !== name) return name;
  const label = translate(`categories.names.${id}`);
  return label !== name && categoryNamed(listed, label) ? name : label;
}

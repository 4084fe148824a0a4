import { BUILT_IN_CATEGORIES } from '../domain/defaults';
import type { Category } from '../domain/records';
import { translate } from './t';

const STORED_NAMES = new Map(BUILT_IN_CATEGORIES.map(({ id, name }) => [id, name]));

/** A built-in category is stored in English, and shown in the language in use until the user renames it. */
export function categoryLabel({ id, name }: Pick<Category, 'id' | 'name'>): string {
  return STORED_NAMES.get(id) === name ? translate(`categories.names.${id}`) : name;
}

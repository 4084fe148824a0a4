import type { ReactElement } from 'react';
import type { BillTemplate, Category } from '../domain/records';
import { CategoryTile } from './Row';

export function BillTile({
  category,
}: {
  bill: Pick<BillTemplate, 'title' | 'icon'>;
  category: Category | undefined;
}): ReactElement {
  return <CategoryTile category={category} />;
}

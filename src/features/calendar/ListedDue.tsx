import type { ReactElement } from 'react';
import { DueRow, type Paying } from '../../components/DueRow';
import type { Due } from '../../domain/dues/dues';
import type { BillTemplate, Category } from '../../domain/records';
import type { RowContext } from '../../services/calendar';

export function categoryOf({ categoryId }: BillTemplate, { categories }: RowContext): Category | undefined {
  return categories.find(({ id }) => id === categoryId);
}

export function ListedDue({ due, context, paying }: { due: Due; context: RowContext; paying?: Paying }): ReactElement {
  return (
    <DueRow
      due={due}
      category={categoryOf(due.source, context)}
      today={context.today}
      dueSoonDays={context.settings.dueSoonDays}
      paying={paying}
    />
  );
}

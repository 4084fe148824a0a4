import type { ReactElement } from 'react';
import { DueRow, type OnPay } from '../../components/DueRow';
import type { Due } from '../../domain/dues/dues';
import type { BillTemplate, Category } from '../../domain/records';
import type { RowContext } from '../../services/rowContext';

export function categoryOf({ categoryId }: BillTemplate, { categories }: RowContext): Category | undefined {
  return categories.find(({ id }) => id === categoryId);
}

export function ListedDue({ due, context, onPay }: { due: Due; context: RowContext; onPay: OnPay }): ReactElement {
  return (
    <DueRow
      due={due}
      category={categoryOf(due.source, context)}
      today={context.today}
      dueSoonDays={context.settings.dueSoonDays}
      onPay={onPay}
    />
  );
}

import type { Method, Recurrence } from '../../domain/records';
import type { FileKind } from './export';
import type { RowStatus } from './words/language';

/** What a column can be used as, in the order that the choices are offered. */
export const COLUMNS = [
  'title',
  'amount',
  'dueDate',
  'recurrence',
  'currency',
  'category',
  'company',
  'notes',
  'status',
  'amountPaid',
  'paidOn',
  'method',
  'reference',
  'autopay',
  'startDate',
  'endDate',
  'endCount',
  'interval',
  'dueDay',
  'month',
  'year',
  'type',
  'active',
  'inactive',
  'id',
  'billId',
] as const;

export type Column = (typeof COLUMNS)[number];

export interface WordMeaning {
  recurrence: Recurrence;
  status: RowStatus;
  method: Method;
}

export type WordColumn = keyof WordMeaning;
export const WORD_COLUMNS: readonly WordColumn[] = ['recurrence', 'status', 'method'];

/** In place of a meaning: rows with this word are skipped. */
export const LEAVE_OUT = 'leaveOut';

/** How a file is read. */
export interface Layout {
  hasHeader: boolean;
  /** By position. Null is a column that is ignored. */
  columns: (Column | null)[];
  /** What the user says that unknown words mean, each by its key. */
  words: { column: WordColumn; key: string; meaning: WordMeaning[WordColumn] | typeof LEAVE_OUT }[];
}

export function kindOf({ columns }: Pick<Layout, 'columns'>): FileKind {
  return columns.includes('billId') ? 'payments' : 'bills';
}

/** A list of what was paid needs no amounts and dates besides. */
const STAND_INS: Partial<Record<Column, Column>> = { amount: 'amountPaid', dueDate: 'paidOn' };
const REQUIRED: Record<FileKind, Column[]> = {
  bills: ['title', 'amount', 'dueDate'],
  payments: ['billId', 'amount', 'paidOn'],
};

export type Positions = Partial<Record<Column, number>>;

export function positionsOf({ columns }: Pick<Layout, 'columns'>): Positions {
  const positions: Positions = {};
  for (const column of COLUMNS) {
    const position = columns.indexOf(columns.includes(column) ? column : (STAND_INS[column] ?? column));
    if (position >= 0) positions[column] = position;
  }
  return positions;
}

export function missingColumns(layout: Pick<Layout, 'columns'>): Column[] {
  const positions = positionsOf(layout);
  return REQUIRED[kindOf(layout)].filter((column) => positions[column] === undefined);
}

/** Gives a column a use, which any other column that had it loses. */
export function withColumn(layout: Layout, position: number, column: Column | null): Layout {
  const columns = layout.columns.map((old, index) => (index === position ? column : old === column ? null : old));
  return { ...layout, columns };
}

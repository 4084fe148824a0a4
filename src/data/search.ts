import type { SearchTerm } from '../domain/search/filters';
import type { Sql } from './database';
import { allOf, term, type Selection } from './selection';
import { LISTED } from './table';

/** Up to this many are read fastest by their row numbers. Among more, a page is full after a few rows are tested. */
const FEW_BILLS = 500;

// instr, unlike LIKE, gives no character a special meaning.
const HOLDS_WORD = 'instr(search_text, ?)';
const REFERENCES = `SELECT bill_id FROM payments WHERE search_text IS NOT NULL AND ${HOLDS_WORD}`;
const IN_ALL_REFERENCES = `id IN (${REFERENCES})`;
const IN_OWN_REFERENCES = `EXISTS (${REFERENCES} AND bill_id = bills.id)`;

function holding(sought: readonly SearchTerm[], inReferences?: string): Selection {
  return allOf(
    ...sought.map((word) => {
      if (typeof word !== 'string') return term(`id IN (${LISTED})`, JSON.stringify(word.billIds));
      return inReferences ? term(`(${HOLDS_WORD} OR ${inReferences})`, word, word) : term(HOLDS_WORD, word);
    }),
  );
}

/** Each query with this reads every bill's text and every reference. */
export function billsHolding(sought: readonly SearchTerm[]): Selection {
  return holding(sought, IN_ALL_REFERENCES);
}

export interface Found {
  /** Tells the bills that were found from the others that were searched, without another pass over all their text. */
  bills: Selection;
  /** How many of them are `counted`. */
  count: number;
}

export async function searchBills(
  sql: Sql,
  sought: readonly SearchTerm[],
  among: Selection,
  counted: Selection,
): Promise<Found> {
  const [inOwnText, searched] = [holding(sought), allOf(among, billsHolding(sought))];
  const [found] = await sql.all<{ count: number; few: string | null; byReference: number }>(
    `SELECT count(*) FILTER (WHERE ${counted.test}) AS count, max(NOT (${inOwnText.test})) AS byReference,
       iif(count(*) <= ${FEW_BILLS}, json_group_array(rowid), NULL) AS few
     FROM bills WHERE ${searched.test}`,
    [...counted.params, ...inOwnText.params, ...searched.params],
  );
  const many = found?.byReference ? holding(sought, IN_OWN_REFERENCES) : inOwnText;
  return { count: found?.count ?? 0, bills: found?.few ? term(`rowid IN (${LISTED})`, found.few) : many };
}

import type { Day } from '../domain/records';
import type { PriceSample } from '../domain/statistics/priceRises';
import type { Sql } from './database';
import { selectItems } from './table';

/** A bill in another currency or on another schedule says nothing about today's price. */
const COMPARABLE = `FROM bills INDEXED BY bills_by_period
  WHERE series_id = s.id AND currency = s.currency AND recurrence = s.recurrence AND NOT is_estimate`;

const amountsUntil = (day: string): string =>
  `json((SELECT json_group_array(amount) FROM (SELECT amount ${COMPARABLE} AND period <= ${day} ORDER BY period DESC LIMIT 3)))`;

const SAMPLES = `
  WITH running AS MATERIALIZED (
    SELECT *, iif(amount_varies, (SELECT period ${COMPARABLE} ORDER BY period DESC LIMIT 1), NULL) AS latest
    FROM series s WHERE create_on IS NOT NULL AND bill_count > 1
  ), dated AS MATERIALIZED (
    SELECT *, iif(amount_varies, date(latest, '-1 year'), max(?, (SELECT period ${COMPARABLE} ORDER BY period LIMIT 1))) AS baseline
    FROM running s
  )
  SELECT json_object(
    'series', json_object(
      'id', id, 'title', title, 'icon', icon, 'categoryId', category_id, 'currency', currency, 'amount', amount,
      'recurrence', recurrence, 'amountVaries', json(iif(amount_varies, 'true', 'false'))
    ),
    'before', ${amountsUntil('s.baseline')},
    'following', (SELECT amount ${COMPARABLE} AND period > s.baseline ORDER BY period LIMIT 1),
    'recent', ${amountsUntil('s.latest')},
    'since', iif(amount_varies, NULL, coalesce(
      (SELECT period ${COMPARABLE} AND period >= s.baseline AND amount = s.amount ORDER BY period LIMIT 1), next_period
    ))
  ) AS item FROM dated s`;

/** A few bills of each running series, however long its history. */
export function priceSamples(sql: Sql, yearAgo: Day): Promise<PriceSample[]> {
  return selectItems(sql, SAMPLES, [yearAgo]);
}

import type { Sql } from '../data/database';
import { storeChanges } from '../data/ledger';
import { billsOfSeries, unreviewedSeries } from '../data/series';
import { Refusal } from '../domain/problems';
import type { Bill, Day, Series } from '../domain/records';
import { applyReview, reviewOf, type ReviewAnswer, type ReviewItem } from '../domain/series/review';
import { catchUp, type CatchUp } from './catchUp';
import { change, type Ports } from './ports';

async function readUnreviewed(sql: Sql): Promise<{ series: Series[]; bills: Bill[] }> {
  const series = await unreviewedSeries(sql);
  return {
    series,
    bills: await billsOfSeries(
      sql,
      series.map(({ id }) => id),
    ),
  };
}

/** The questions about series that came from version 1 data. */
export async function loadReview(ports: Ports, today: Day): Promise<ReviewItem[]> {
  const { series, bills } = await ports.db.read(readUnreviewed);
  return reviewOf(series, bills, today);
}

/** Takes an answer for every item, by its id. */
export async function finishReview(ports: Ports, answers: ReadonlyMap<string, ReviewAnswer>): Promise<CatchUp> {
  await change(ports, async (sql, stamp) => {
    const before = await readUnreviewed(sql);
    const answered = reviewOf(before.series, before.bills, stamp.today).map((item) => {
      const answer = answers.get(item.id);
      if (!answer) throw new Refusal('rules.unanswered');
      return { ...item, ...answer };
    });
    const after = applyReview(before, answered, stamp);
    const untouched = { before: [], after: [] };
    await storeChanges(sql, {
      series: { before: before.series, after: after.series },
      bills: { before: before.bills, after: after.bills },
      payments: untouched,
      attachments: untouched,
    });
  });
  return catchUp(ports);
}

import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { type Timestamp, toCalendarMonth } from '@app/domain/calendarDate';
import type { MonthlyDisposalCount } from '@app/domain/disposal';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import { queryRows, sql } from '../sql';

type Disposal = Pick<MonthlyDisposalCount, 'disposalMethod'> & {
  organizedAt: Timestamp;
};

const LIVE_DISPOSALS = sql`
  SELECT organizedAt, coalesce(disposalMethod, 'unspecified') AS disposalMethod
  FROM items WHERE organizedAt IS NOT NULL`;

/** Adds to the stored counts, which stand for organized items that were cleared. */
export function buildDisposalCountIncrement({
  month,
  disposalMethod,
  itemCount,
}: MonthlyDisposalCount): SqlStatement {
  return sql`INSERT INTO monthly_disposal_counts (month, disposalMethod, itemCount)
    VALUES (${month}, ${disposalMethod}, ${itemCount})
    ON CONFLICT DO UPDATE SET itemCount = itemCount + excluded.itemCount`;
}

export function loadStoredDisposalCounts(
  database: SqlDatabase,
): Promise<MonthlyDisposalCount[]> {
  return queryRows(
    database,
    sql`SELECT month, disposalMethod, itemCount FROM monthly_disposal_counts ORDER BY rowid`,
  );
}

/** Returns one row per organized item. */
export function listLiveDisposals(database: SqlDatabase): Promise<Disposal[]> {
  return queryRows(database, LIVE_DISPOSALS);
}

/** Counts live rows plus stored counts by method, in the local month of `date`. */
export function listMonthDisposalCounts(
  database: SqlDatabase,
  date: Date,
): Promise<MonthlyDisposalCount[]> {
  const month = toCalendarMonth(date);
  const monthStart = startOfMonth(date).toISOString();
  const nextMonthStart = startOfMonth(addMonths(date, 1)).toISOString();
  return queryRows(
    database,
    sql`SELECT ${month} AS month, disposalMethod, sum(itemCount) AS itemCount FROM (
      SELECT disposalMethod, 1 AS itemCount FROM (${LIVE_DISPOSALS})
      WHERE organizedAt >= ${monthStart} AND organizedAt < ${nextMonthStart}
      UNION ALL
      SELECT disposalMethod, itemCount FROM monthly_disposal_counts WHERE month = ${month}
    ) GROUP BY disposalMethod`,
  );
}

export async function countMonthDisposals(
  database: SqlDatabase,
  date: Date,
): Promise<number> {
  const counts = await listMonthDisposalCounts(database, date);
  return counts.reduce((sum, { itemCount }) => sum + itemCount, 0);
}

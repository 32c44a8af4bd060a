import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { type Timestamp, toCalendarMonth } from '@app/domain/calendarDate';
import {
  DISPOSAL_METHODS,
  type MonthlyDisposalCount,
} from '@app/domain/disposal';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import { queryRows, sql } from '../sql';

type Disposal = Pick<MonthlyDisposalCount, 'disposalMethod'> & {
  organizedAt: Timestamp;
};

const METHODS_JSON = JSON.stringify([...DISPOSAL_METHODS, 'unspecified']);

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
  return queryRows(
    database,
    sql`SELECT organizedAt, coalesce(disposalMethod, 'unspecified') AS disposalMethod
      FROM items WHERE organizedAt IS NOT NULL ORDER BY organizedAt`,
  );
}

/** Counts live rows plus stored counts for every method, in the local month of each of `dates`. */
export function listMonthDisposalCounts(
  database: SqlDatabase,
  dates: Date[],
): Promise<MonthlyDisposalCount[]> {
  const months = dates.map(date => ({
    month: toCalendarMonth(date),
    start: startOfMonth(date).toISOString(),
    end: startOfMonth(addMonths(date, 1)).toISOString(),
  }));
  // Counting one index range per month and method avoids the sort of a GROUP BY.
  return queryRows(
    database,
    sql`SELECT months.value ->> 'month' AS month, methods.value AS disposalMethod,
      (SELECT count(*) FROM items INDEXED BY items_by_disposal
        WHERE disposalMethod IS nullif(methods.value, 'unspecified')
        AND organizedAt >= months.value ->> 'start' AND organizedAt < months.value ->> 'end')
      + (SELECT total(itemCount) FROM monthly_disposal_counts
        WHERE month = months.value ->> 'month' AND disposalMethod = methods.value) AS itemCount
    FROM json_each(${JSON.stringify(months)}) AS months, json_each(${METHODS_JSON}) AS methods`,
  );
}

export async function countMonthDisposals(
  database: SqlDatabase,
  date: Date,
): Promise<number> {
  const counts = await listMonthDisposalCounts(database, [date]);
  return counts.reduce((sum, { itemCount }) => sum + itemCount, 0);
}

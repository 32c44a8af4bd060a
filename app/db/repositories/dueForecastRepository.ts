import { addDays } from 'date-fns/addDays';

import { parseCalendarDate } from '@app/domain/calendarDate';
import { type DueForecast, REMINDER_DAY_COUNT } from '@app/domain/reminderPlan';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import { queryRows, sql } from '../sql';
import {
  buildDueCondition,
  buildReviewableClause,
  type DueCriteria,
  findFirstDueDate,
} from './dueRepository';

/**
 * Builds an expression for the days from `criteria.date` until an item is due, clamped to the
 * given range. A due item stays due until it is written, which permits a binary search.
 */
function buildDueDayOffset(
  criteria: DueCriteria,
  minOffset: number,
  maxOffset: number,
): SqlStatement {
  if (minOffset === maxOffset) {
    return sql`${minOffset}`;
  }
  const middleOffset = Math.floor((minOffset + maxOffset) / 2);
  const date = addDays(criteria.date, middleOffset);
  return sql`CASE WHEN ${buildDueCondition({ ...criteria, date })}
    THEN ${buildDueDayOffset(criteria, minOffset, middleOffset)}
    ELSE ${buildDueDayOffset(criteria, middleOffset + 1, maxOffset)} END`;
}

/** Forecasts the due counts from `criteria.date` on in one scan, or returns null if no item ever falls due. */
export async function findDueForecast(
  database: SqlDatabase,
  criteria: DueCriteria,
): Promise<DueForecast | null> {
  const firstDueDate = await findFirstDueDate(database, criteria);
  if (firstDueDate === null) {
    return null;
  }
  const date = parseCalendarDate(firstDueDate);
  const rows = await queryRows<{ dayOffset: number; itemCount: number }>(
    database,
    sql`SELECT ${buildDueDayOffset({ ...criteria, date }, 0, REMINDER_DAY_COUNT)} AS dayOffset,
      count(*) AS itemCount ${buildReviewableClause(criteria.spaceId)} GROUP BY dayOffset`,
  );

  function getDueCount(dayOffset: number): number {
    return rows
      .filter(row => row.dayOffset <= dayOffset)
      .reduce((sum, row) => sum + row.itemCount, 0);
  }

  return {
    firstDueDate,
    dueCounts: Array.from({ length: REMINDER_DAY_COUNT }, (_, dayOffset) =>
      getDueCount(dayOffset),
    ),
    finalDueCount: getDueCount(REMINDER_DAY_COUNT),
  };
}

import { addDays } from 'date-fns/addDays';

import { parseCalendarDate } from '@app/domain/calendarDate';
import { type DueForecast, REMINDER_DAY_COUNT } from '@app/domain/reminderPlan';
import type { SqlDatabase } from '@app/services/SqlDatabase';

import {
  countDueItems,
  type DueCriteria,
  findFirstDueDate,
} from './dueRepository';

/** Forecasts the due counts from `criteria.date` on, or returns null if no item ever falls due. */
export async function findDueForecast(
  database: SqlDatabase,
  criteria: DueCriteria,
): Promise<DueForecast | null> {
  const firstDueDate = await findFirstDueDate(database, criteria);
  if (firstDueDate === null) {
    return null;
  }
  const startDate = parseCalendarDate(firstDueDate);
  const dueCounts = new Array<number>(REMINDER_DAY_COUNT);

  function countAtOffset(dayOffset: number): Promise<number> {
    const date = addDays(startDate, dayOffset);
    return countDueItems(database, { ...criteria, date });
  }

  // The count never decreases, so a range with equal ends needs no further query.
  async function fillRange(
    firstOffset: number,
    lastOffset: number,
  ): Promise<void> {
    dueCounts[firstOffset] ??= await countAtOffset(firstOffset);
    dueCounts[lastOffset] ??= await countAtOffset(lastOffset);
    if (dueCounts[firstOffset] === dueCounts[lastOffset]) {
      dueCounts.fill(dueCounts[firstOffset], firstOffset, lastOffset);
    } else if (lastOffset - firstOffset > 1) {
      const middleOffset = Math.floor((firstOffset + lastOffset) / 2);
      await fillRange(firstOffset, middleOffset);
      await fillRange(middleOffset, lastOffset);
    }
  }

  await fillRange(0, REMINDER_DAY_COUNT - 1);
  const finalDueCount = await countAtOffset(
    criteria.reviewIntervalDays + criteria.unusedThresholdDays,
  );
  return { firstDueDate, dueCounts, finalDueCount };
}

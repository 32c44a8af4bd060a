import { getUnusedSince, isReviewable, sortItems, toIdRows } from './itemRules';
import { formatDayNumber, getDayNumber } from './localCalendar';
import type { Model, ModelItem } from './Model';

export function getUnreviewedSince(item: ModelItem) {
  return item.lastReviewedAt ?? item.createdAt;
}

/** Returns a function that names the queue of a reviewable `item` on a given day. */
function createQueueRule({ settings, timeZone }: Model, item: ModelItem) {
  const firstUnusedDay =
    getDayNumber(getUnusedSince(item), timeZone) + settings.unusedThresholdDays;
  const reviewDay = getDayNumber(getUnreviewedSince(item), timeZone);
  const isReviewedWhileUnused =
    item.lastReviewedAt !== null && reviewDay >= firstUnusedDay;

  return (dayNumber: number) => {
    const isExpired = dayNumber - reviewDay >= settings.reviewIntervalDays;
    if (dayNumber >= firstUnusedDay) {
      return isReviewedWhileUnused && !isExpired ? 'deferred' : 'unused';
    }
    return isExpired && item.status === 'stored' ? 'held_long' : null;
  };
}

export function getQueues(model: Model, items = model.items) {
  const today = getDayNumber(model.now, model.timeZone);
  const listQueue = (queueName: string) =>
    items
      .filter(isReviewable)
      .filter(item => createQueueRule(model, item)(today) === queueName);
  return {
    heldLong: sortItems(listQueue('held_long'), getUnreviewedSince),
    unused: sortItems(listQueue('unused'), getUnusedSince),
    deferred: sortItems(listQueue('deferred'), getUnusedSince),
  };
}

function findNextDueDate(model: Model, items: ModelItem[]) {
  const rules = items
    .filter(isReviewable)
    .map(item => createQueueRule(model, item));
  if (rules.length === 0) {
    return null;
  }
  let dayNumber = getDayNumber(model.now, model.timeZone);
  const isDue = rule => ['held_long', 'unused'].includes(rule(dayNumber));
  while (!rules.some(isDue)) {
    dayNumber += 1;
  }
  return formatDayNumber(dayNumber);
}

export function getExpectedReviewQueue(model: Model, items = model.items) {
  const { heldLong, unused, deferred } = getQueues(model, items);
  const today = getDayNumber(model.now, model.timeZone);
  const dueCount = heldLong.length + unused.length;
  return {
    counts: {
      held_long: heldLong.length,
      unused: unused.length,
      deferred: deferred.length,
    },
    dueCount,
    reviewedTodayCount: items.filter(
      ({ lastReviewedAt }) =>
        lastReviewedAt &&
        getDayNumber(lastReviewedAt, model.timeZone) === today,
    ).length,
    dueItems: [
      ...toIdRows(heldLong, { reason: 'held_long' }),
      ...toIdRows(unused, { reason: 'unused' }),
    ],
    deferredItems: toIdRows(deferred),
    emptyDetails:
      dueCount > 0 ? null : { nextDueDate: findNextDueDate(model, items) },
  };
}

import {
  getUnusedSince,
  isReviewable,
  listLiveDisposals,
  sortItems,
  toIdRows,
} from './itemRules';
import { addMonths, getLocalMonth } from './localCalendar';
import { type Model, type ModelItem, STATUSES } from './Model';

export const DISPOSAL_METHODS = [
  'donated',
  'sold',
  'given_away',
  'recycled',
  'thrown_out',
];

export function countByStatus(items: ModelItem[]) {
  return Object.fromEntries(
    STATUSES.map(status => [
      status,
      items.filter(item => item.status === status).length,
    ]),
  );
}

export function sumOwnedValue(items: ModelItem[]) {
  if (items.every(item => item.unitPrice === null)) {
    return null;
  }
  return items
    .filter(item => item.status !== 'organized')
    .reduce((sum, item) => sum + item.quantity * (item.unitPrice ?? 0), 0);
}

function getExpectedSpaceSummaries(model: Model) {
  return model.spaces.map(space => {
    const items = model.items.filter(item => item.spaceId === space.id);
    const coverPhotoTexts = sortItems(items, item => item.createdAt)
      .reverse()
      .filter(item => item.photoText && item.status !== 'organized')
      .slice(0, 3)
      .map(item => item.photoText);
    return { ...space, statusCounts: countByStatus(items), coverPhotoTexts };
  });
}

function summarizeLastYear(model: Model) {
  const currentMonth = getLocalMonth(model.now, model.timeZone);
  const months = Array.from({ length: 12 }, (_, index) =>
    addMonths(currentMonth, index - 11),
  );
  const disposals = [
    ...listLiveDisposals(model),
    ...model.clearedDisposals,
  ].filter(disposal => months.includes(disposal.month));
  const countBy = (fieldName: string, values: string[]) =>
    values.map(value => ({
      [fieldName]: value,
      itemCount: disposals.filter(entry => entry[fieldName] === value).length,
    }));
  return {
    itemCount: disposals.length,
    monthTotals: countBy('month', months),
    methodTotals: countBy('disposalMethod', [
      ...DISPOSAL_METHODS,
      'unspecified',
    ]).filter(total => total.itemCount > 0),
  };
}

export function getExpectedStats(model: Model) {
  const disposals = summarizeLastYear(model);
  const [oldestUnusedItem = null] = toIdRows(
    sortItems(model.items.filter(isReviewable), getUnusedSince),
  );
  return {
    spaces: getExpectedSpaceSummaries(model),
    statusCounts: countByStatus(model.items),
    organizedThisMonthCount: disposals.monthTotals.at(-1).itemCount,
    oldestUnusedItem,
    ownedValue: sumOwnedValue(model.items),
    disposals,
  };
}

import { getUnusedSince, sortItems, toIdRows } from './itemRules';
import { type Model, STATUSES } from './Model';
import { countByStatus } from './statsRules';

function foldText(text: string) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

const SORT_FUNCTIONS = {
  newest: items => sortItems(items, item => item.createdAt).reverse(),
  name: items => sortItems(items, item => foldText(item.name)),
  purchase_date: items =>
    sortItems(items, item => item.purchaseDate ?? '').reverse(),
  longest_unused: items => sortItems(items, getUnusedSince),
};

export const SORTS = Object.keys(SORT_FUNCTIONS);

export function getExpectedItemList({ items, listOptions }: Model) {
  const { searchText, status, sort, isGroupedByStatus } = listOptions;
  const terms = foldText(searchText).split(' ');
  const searchResults = items.filter(({ name, containerName, memo }) =>
    terms.every(term =>
      [name, containerName, memo].some(text => foldText(text).includes(term)),
    ),
  );
  const matches = SORT_FUNCTIONS[sort](
    searchResults.filter(item => status === null || item.status === status),
  );
  const groupedMatches = STATUSES.flatMap(groupStatus =>
    matches.filter(item => item.status === groupStatus),
  );
  return {
    items: toIdRows(isGroupedByStatus ? groupedMatches : matches),
    matchCount: matches.length,
    hasAnyItem: items.length > 0,
    statusCounts: countByStatus(searchResults),
  };
}

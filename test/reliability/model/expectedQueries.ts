import { isReviewable, sortItems, toIdRows } from './itemRules';
import { getExpectedItemList } from './listRules';
import type { Model, ModelItem } from './Model';
import { getExpectedReviewQueue, getUnreviewedSince } from './reviewRules';
import { countByStatus, getExpectedStats, sumOwnedValue } from './statsRules';

type ExpectedQuery = [endpointName: string, argument: unknown, result: unknown];

const QUEUE_REQUEST = {
  spaceId: null,
  isDeferredIncluded: true,
  rowLimit: 999,
};

export function listExpectedPhotoTexts({ items, drafts }: Model) {
  return [...items, ...drafts].flatMap(owner => owner.photoText ?? []).sort();
}

function getDraftsQuery(
  { drafts }: Model,
  source: string,
  spaceId: string | null,
): ExpectedQuery {
  return [
    'listDrafts',
    { source, spaceId },
    drafts.filter(
      draft => draft.source === source && draft.spaceId === spaceId,
    ),
  ];
}

function getItemListQuery(model: Model): ExpectedQuery {
  const { searchText, status, ...order } = model.listOptions;
  const filter = { searchText, status, spaceId: null, containerName: null };
  return [
    'getItemList',
    { filter, order, rowLimit: 999, hasMatchingIds: false },
    getExpectedItemList(model),
  ];
}

function listSpaceQueries(model: Model, spaceId: string): ExpectedQuery[] {
  const items = model.items.filter(item => item.spaceId === spaceId);
  const queue = getExpectedReviewQueue(model, items);
  const containerNames = new Set(items.map(item => item.containerName));
  const reviewableItems = sortItems(
    items.filter(isReviewable),
    getUnreviewedSince,
  );
  return [
    ['getReviewQueue', { ...QUEUE_REQUEST, spaceId }, queue],
    [
      'getSpaceCounts',
      spaceId,
      { statusCounts: countByStatus(items), dueCount: queue.dueCount },
    ],
    [
      'getSpaceReview',
      { spaceId, decidedItemIds: [], rowLimit: 999 },
      { undecidedItems: toIdRows(reviewableItems) },
    ],
    ['getOwnedValue', spaceId, sumOwnedValue(items)],
    ['listContainerNames', spaceId, [...containerNames].filter(Boolean).sort()],
  ];
}

function listItemQueries({ history, ...item }: ModelItem): ExpectedQuery[] {
  return [
    ['findItem', item.id, item],
    ['listStatusChanges', item.id, history],
  ];
}

/** Lists what the screens subscribe to, each with the fields that its result must have. */
export function listExpectedQueries(model: Model): ExpectedQuery[] {
  const queue = getExpectedReviewQueue(model);
  const stats = getExpectedStats(model);
  const datasetCounts = {
    spaceCount: model.spaces.length,
    itemCount: model.items.length,
    photoCount: listExpectedPhotoTexts(model).length,
  };
  return [
    ['getSettings', undefined, model.settings],
    ['listSpaces', undefined, model.spaces],
    ['listSpaceSummaries', undefined, stats.spaces],
    ['getReviewQueue', QUEUE_REQUEST, queue],
    ['countDueItems', undefined, queue.dueCount],
    ['getStats', undefined, stats],
    ['countMonthDisposals', undefined, stats.organizedThisMonthCount],
    ['getDatasetCounts', undefined, datasetCounts],
    getItemListQuery(model),
    getDraftsQuery(model, 'editor', null),
    ...model.spaces.map(({ id }) => getDraftsQuery(model, 'quick_add', id)),
    // Every write refetches each of these, so only a few stay subscribed.
    ...model.spaces
      .slice(0, 1)
      .flatMap(({ id }) => listSpaceQueries(model, id)),
    ...model.items.slice(0, 2).flatMap(listItemQueries),
  ];
}

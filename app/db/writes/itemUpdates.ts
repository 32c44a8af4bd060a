import type { Timestamp } from '@app/domain/calendarDate';
import type { DisposalMethod } from '@app/domain/disposal';
import { type Item, itemFieldsSchema } from '@app/domain/item';
import {
  applyDisposalMethod,
  applyPatch,
  applyStatusChange,
  type ItemTransition,
} from '@app/domain/itemTransitions';
import type { ItemStatus } from '@app/domain/status';
import { parseFields } from '@app/domain/validation';

import type { DataContext } from '../DataContext';
import {
  buildItemUpserts,
  buildTransitionUpserts,
  listItemsByIds,
} from '../repositories/itemRepository';
import { buildStatusChangesDelete } from '../repositories/statusChangeRepository';
import { resolveContainerName } from './resolveContainerName';

/** What reverts one update: the changed items as they were, and the history that it added. */
export type UndoRecord = { previousItems: Item[]; statusChangeIds: string[] };

/** Without `containerName`, each item keeps its own. */
export type MoveTarget = { spaceId: string; containerName?: string };

const moveTargetSchema = itemFieldsSchema
  .pick({ spaceId: true, containerName: true })
  .partial({ containerName: true });

async function updateItems(
  { database, clock }: DataContext,
  itemIds: string[],
  applyRule: (item: Item, now: Timestamp) => ItemTransition,
): Promise<UndoRecord> {
  const now = clock.getNow().toISOString();
  const items = await listItemsByIds(database, itemIds);
  const changes = items
    .map(previousItem => ({ previousItem, ...applyRule(previousItem, now) }))
    .filter(change => change.updatedItem !== change.previousItem);
  await database.executeBatch(buildTransitionUpserts(changes));
  return {
    previousItems: changes.map(change => change.previousItem),
    statusChangeIds: changes.flatMap(change => change.statusChange?.id ?? []),
  };
}

export function revertUpdate(
  { database }: DataContext,
  record: UndoRecord,
): Promise<void> {
  return database.executeBatch([
    ...buildItemUpserts(record.previousItems),
    buildStatusChangesDelete(record.statusChangeIds),
  ]);
}

export function markItemsReviewed(
  context: DataContext,
  itemIds: string[],
): Promise<UndoRecord> {
  return updateItems(context, itemIds, (item, now) =>
    applyPatch(item, { lastReviewedAt: now }, now),
  );
}

export function markItemsUsed(
  context: DataContext,
  itemIds: string[],
): Promise<UndoRecord> {
  return updateItems(context, itemIds, (item, now) =>
    applyPatch(item, { lastUsedAt: now }, now),
  );
}

export function markItemsUsedAndReviewed(
  context: DataContext,
  itemIds: string[],
): Promise<UndoRecord> {
  return updateItems(context, itemIds, (item, now) =>
    applyPatch(item, { lastUsedAt: now, lastReviewedAt: now }, now),
  );
}

export function changeItemsStatus(
  context: DataContext,
  { itemIds, status }: { itemIds: string[]; status: ItemStatus },
): Promise<UndoRecord> {
  return updateItems(context, itemIds, (item, now) =>
    applyStatusChange(item, status, now),
  );
}

export function setDisposalMethod(
  context: DataContext,
  {
    itemIds,
    disposalMethod,
  }: { itemIds: string[]; disposalMethod: DisposalMethod },
): Promise<UndoRecord> {
  return updateItems(context, itemIds, (item, now) =>
    applyDisposalMethod(item, disposalMethod, now),
  );
}

export async function moveItems(
  context: DataContext,
  { itemIds, target }: { itemIds: string[]; target: MoveTarget },
): Promise<UndoRecord> {
  const { spaceId, containerName } = parseFields(moveTargetSchema, target);
  const resolvedName =
    containerName &&
    (await resolveContainerName(
      context.database,
      { spaceId, containerName },
      itemIds,
    ));
  return updateItems(context, itemIds, (item, now) =>
    applyPatch(
      item,
      { spaceId, containerName: resolvedName ?? item.containerName },
      now,
    ),
  );
}

import type { ItemFields } from '@app/domain/item';
import { foldCase } from '@app/domain/text';
import type { SqlDatabase } from '@app/services/SqlDatabase';

import { hasItems } from '../repositories/itemListRepository';
import {
  buildIdCondition,
  listContainerNames,
} from '../repositories/itemRepository';
import { sql } from '../sql';

type Container = Pick<ItemFields, 'spaceId' | 'containerName'>;

/**
 * Returns `containerName` in the letter case that the space already uses for it.
 * The items `itemIds` are ignored, so updating a whole container can change its case.
 */
export async function resolveContainerName(
  database: SqlDatabase,
  { spaceId, containerName }: Container,
  itemIds: string[],
): Promise<string> {
  if (containerName === '') {
    return containerName;
  }
  const isOtherItem = sql`NOT ${buildIdCondition(itemIds)}`;
  // An exact match is one seek in the partial index, while listing the names scans the space.
  const isExactMatch = sql`spaceId = ${spaceId} AND containerName = ${containerName} AND containerName <> ''`;
  if (await hasItems(database, sql`${isExactMatch} AND ${isOtherItem}`)) {
    return containerName;
  }
  const storedNames = await listContainerNames(database, spaceId, isOtherItem);
  return (
    storedNames.find(name => foldCase(name) === foldCase(containerName)) ??
    containerName
  );
}

/** Like `resolveContainerName`, for many new items. The first spelling of a new container wins. */
export async function createContainerNameResolver(
  database: SqlDatabase,
  spaceIds: string[],
): Promise<(container: Container) => string> {
  const namesByKey = new Map<string, string>();

  function resolveName({ spaceId, containerName }: Container): string {
    const key = `${spaceId}/${foldCase(containerName)}`;
    const name = namesByKey.get(key) ?? containerName;
    namesByKey.set(key, name);
    return name;
  }

  for (const spaceId of spaceIds) {
    for (const containerName of await listContainerNames(database, spaceId)) {
      resolveName({ spaceId, containerName });
    }
  }
  return resolveName;
}

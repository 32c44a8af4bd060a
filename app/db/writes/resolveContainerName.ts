import type { ItemFields } from '@app/domain/item';
import { foldCase } from '@app/domain/text';
import type { SqlDatabase } from '@app/services/SqlDatabase';

import {
  buildIdCondition,
  listContainerNames,
} from '../repositories/itemRepository';
import { sql } from '../sql';

/**
 * Returns `containerName` in the letter case that the space already uses for it.
 * The items `itemIds` are ignored, so updating a whole container can change its case.
 */
export async function resolveContainerName(
  database: SqlDatabase,
  { spaceId, containerName }: Pick<ItemFields, 'spaceId' | 'containerName'>,
  itemIds: string[],
): Promise<string> {
  if (containerName === '') {
    return containerName;
  }
  const storedNames = await listContainerNames(
    database,
    spaceId,
    sql`NOT ${buildIdCondition(itemIds)}`,
  );
  return (
    storedNames.find(name => name === containerName) ??
    storedNames.find(name => foldCase(name) === foldCase(containerName)) ??
    containerName
  );
}

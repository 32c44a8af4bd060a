import { toCalendarMonth } from '@app/domain/calendarDate';
import type { SqlStatement } from '@app/services/SqlDatabase';

import type { DataContext } from '../DataContext';
import {
  buildDisposalCountIncrement,
  listLiveDisposals,
} from '../repositories/disposalRepository';
import {
  buildIdCondition,
  buildItemsDelete,
  listItemPhotoPaths,
} from '../repositories/itemRepository';
import { sql } from '../sql';
import { deletePhotos } from './photoFiles';

async function deleteMatchingItems(
  context: DataContext,
  condition: SqlStatement,
  otherStatements: SqlStatement[] = [],
): Promise<void> {
  const photoPaths = await listItemPhotoPaths(context.database, condition);
  await context.database.executeBatch([
    ...otherStatements,
    buildItemsDelete(condition),
  ]);
  await deletePhotos(context, photoPaths);
}

/** Deletes the items with their history and photos. */
export function deleteItems(
  context: DataContext,
  itemIds: string[],
): Promise<void> {
  return deleteMatchingItems(context, buildIdCondition(itemIds));
}

/** Deletes every organized item, and adds it to the monthly disposal counts. */
export async function clearOrganizedItems(context: DataContext): Promise<void> {
  const disposals = await listLiveDisposals(context.database);
  const increments = disposals.map(({ organizedAt, disposalMethod }) =>
    buildDisposalCountIncrement({
      month: toCalendarMonth(organizedAt),
      disposalMethod,
      itemCount: 1,
    }),
  );
  await deleteMatchingItems(context, sql`status = 'organized'`, increments);
}

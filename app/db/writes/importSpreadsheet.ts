import { createId } from '@app/domain/id';
import {
  createSpace,
  type SpaceFields,
  validateSpaceFields,
} from '@app/domain/space';
import {
  applyImportEntry,
  type ImportEntry,
} from '@app/domain/spreadsheet/importEntry';
import { MAX_FILE_BYTE_COUNT } from '@app/domain/spreadsheet/importLimits';
import type { ImportSource } from '@app/domain/spreadsheet/importPlan';
import { listItemIds } from '@app/domain/spreadsheet/itemRows';
import { type FileError, readTable } from '@app/domain/spreadsheet/table';
import type { PickedDocument } from '@app/services/fileTransferServices';

import type { DataContext } from '../DataContext';
import { getDatasetCounts } from '../repositories/datasetRepository';
import {
  buildTransitionUpserts,
  listItemsByIds,
} from '../repositories/itemRepository';
import { buildSpaceUpsert, listSpaces } from '../repositories/spaceRepository';
import { tryDeletePath } from './photoFiles';
import { createContainerNameResolver } from './resolveContainerName';

/** Reads `pickedDocument`, and deletes its temporary file whatever the result. */
export async function loadImportSource(
  context: DataContext,
  pickedDocument: PickedDocument,
): Promise<{ source: ImportSource } | { fileError: FileError }> {
  const { database, fileStorage } = context;
  try {
    if (pickedDocument.byteCount > MAX_FILE_BYTE_COUNT) {
      return { fileError: { code: 'too_large' } };
    }
    const result = readTable(await fileStorage.readBytes(pickedDocument.path));
    if ('fileError' in result) {
      return result;
    }
    return {
      source: {
        table: result.table,
        spaces: await listSpaces(database),
        storedItems: await listItemsByIds(database, listItemIds(result.table)),
        totalItemCount: (await getDatasetCounts(database)).itemCount,
      },
    };
  } finally {
    await tryDeletePath(context, pickedDocument.path);
  }
}

/** Creates `newSpaces` and applies `entries` in one transaction. */
export async function importEntries(
  { database, clock }: DataContext,
  { entries, newSpaces }: { entries: ImportEntry[]; newSpaces: SpaceFields[] },
): Promise<void> {
  const now = clock.getNow().toISOString();
  const storedSpaces = await listSpaces(database);
  const spaces = [...storedSpaces];
  for (const fields of newSpaces) {
    const validFields = validateSpaceFields(fields, spaces);
    spaces.push(createSpace(createId(), validFields, spaces.at(-1), now));
  }
  const spaceIdsByName = new Map(spaces.map(({ id, name }) => [name, id]));

  const itemIds = entries.flatMap(entry => entry.itemId ?? []);
  const storedItems = await listItemsByIds(database, itemIds);
  const itemsById = new Map(storedItems.map(item => [item.id, item]));
  const resolveContainerName = await createContainerNameResolver(
    database,
    storedSpaces.map(space => space.id),
  );
  const transitions = entries.map(entry => {
    const transition = applyImportEntry(
      entry,
      itemsById.get(entry.itemId ?? ''),
      spaceIdsByName,
      now,
    );
    // An exported row keeps its spelling, so editing an export can change a container's case.
    if (entry.itemId === null) {
      transition.updatedItem.containerName = resolveContainerName(
        transition.updatedItem,
      );
    }
    return transition;
  });

  await database.executeBatch([
    ...spaces.slice(storedSpaces.length).map(buildSpaceUpsert),
    ...buildTransitionUpserts(transitions),
  ]);
}

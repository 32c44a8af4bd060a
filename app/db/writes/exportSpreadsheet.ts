import { toCalendarDate } from '@app/domain/calendarDate';
import { formatCsv } from '@app/domain/spreadsheet/formatCsv';
import type { DocumentPicker } from '@app/services/fileTransferServices';

import { runInStagingDirectory } from '../backup/stagingDirectory';
import type { DataContext } from '../DataContext';
import { loadAllItems } from '../repositories/itemRepository';
import { listSpaces } from '../repositories/spaceRepository';

type ExportResult = { isSaved: boolean; itemCount: number };

/** Must run outside the write queue, which it holds only while it reads. */
export async function exportSpreadsheet(
  context: DataContext,
  { saveDocument }: Pick<DocumentPicker, 'saveDocument'>,
): Promise<ExportResult> {
  const { database, fileStorage, clock } = context;
  const { items, spaces } = await context.enqueueWrite(async () => ({
    items: await loadAllItems(database),
    spaces: await listSpaces(database),
  }));
  if (items.length === 0) {
    return { isSaved: false, itemCount: 0 };
  }
  return runInStagingDirectory(context, async stagingDirectory => {
    const path = `${stagingDirectory}/Tuckaway-items-${toCalendarDate(clock.getNow())}.csv`;
    await fileStorage.writeText(path, formatCsv(items, spaces));
    const isSaved = (await saveDocument(path, 'text/csv')) === 'saved';
    return { isSaved, itemCount: items.length };
  });
}

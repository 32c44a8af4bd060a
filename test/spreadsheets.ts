import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { loadAllItems } from '@app/db/repositories/itemRepository';
import { listSpaces } from '@app/db/repositories/spaceRepository';
import { exportSpreadsheet } from '@app/db/writes/exportSpreadsheet';
import {
  importEntries,
  loadImportSource,
} from '@app/db/writes/importSpreadsheet';
import { matchColumns } from '@app/domain/spreadsheet/columns';
import { findImportBlocker } from '@app/domain/spreadsheet/importBlocker';
import {
  type ImportOptions,
  type ImportSource,
  planImport,
} from '@app/domain/spreadsheet/importPlan';
import { readTable } from '@app/domain/spreadsheet/table';
import { writeTemporaryFile } from '@dev/stand-ins/writeTemporaryFile';

import { CLOSET, NOW } from './factories';

type FileContent = string | Uint8Array;

export function readFixture(fileName: string): Uint8Array {
  return readFileSync(join(__dirname, 'fixtures/spreadsheets', fileName));
}

export function toBytes(content: FileContent) {
  return new Uint8Array(Buffer.from(content));
}

export async function createPickedDocument(
  { fileStorage },
  content: FileContent,
  fileName = 'my-things.csv',
) {
  const bytes = toBytes(content);
  const path = await writeTemporaryFile(fileStorage, bytes);
  return { path, fileName, byteCount: bytes.length };
}

function planSource(source: ImportSource, overrides: Partial<ImportOptions>) {
  const options = {
    columns: matchColumns(source.table.headers),
    formatAnswers: {},
    defaultSpaceName: null,
    ...overrides,
  };
  const plan = planImport(source, options, new Date(NOW));
  return {
    ...plan,
    changes: plan.entries.map(entry => entry.changes),
    blocker: findImportBlocker(source, options, plan),
  };
}

/** Plans an import without a database. No record is stored unless `overrides` says otherwise. */
export function planFile(
  content: FileContent,
  overrides: Partial<ImportSource & ImportOptions> = {},
) {
  const { table } = readTable(toBytes(content));
  return planSource(
    { table, spaces: [], storedItems: [], totalItemCount: 0, ...overrides },
    overrides,
  );
}

/** Returns every item, with `spaceName` instead of `spaceId`. */
export async function loadItemValues({ database }) {
  const spaces = await listSpaces(database);
  return (await loadAllItems(database)).map(({ spaceId, ...item }) => ({
    ...item,
    spaceName: spaces.find(space => space.id === spaceId).name,
  }));
}

export async function importFile(
  context,
  content: FileContent,
  options: Partial<ImportOptions> = {},
) {
  const pickedDocument = await createPickedDocument(context, content);
  const { source } = await loadImportSource(context, pickedDocument);
  const plan = planSource(source, options);
  await importEntries(context, {
    entries: plan.entries,
    newSpaces: plan.newSpaceNames.map(name => ({ ...CLOSET, name })),
  });
  return { plan, items: await loadItemValues(context) };
}

export async function exportFile(context): Promise<string> {
  let csv;
  await exportSpreadsheet(context, {
    async saveDocument(path) {
      csv = Buffer.from(await context.fileStorage.readBytes(path)).toString();
      return 'saved';
    },
  });
  return csv;
}

import type { Item } from '../item';
import type { Space } from '../space';
import type { Column } from './columns';
import type { FormatQuestion } from './columnValues';
import type { ImportEntry, ImportField, ImportValues } from './importEntry';
import type { ImportWarning } from './importWarning';
import {
  isStaleRow,
  listItemRows,
  type MatchedRow,
  matchRows,
} from './itemRows';
import { type FormatAnswers, parseTable } from './parsedTable';
import { checkItemRow, readValues } from './readValues';
import { RowReader } from './RowReader';
import { SpaceNameIndex } from './SpaceNameIndex';
import type { Table } from './table';

/** A file's table, and the stored data that it is compared with. */
export type ImportSource = {
  table: Table;
  spaces: Space[];
  /** The items whose ids are in the table. */
  storedItems: Item[];
  totalItemCount: number;
};

/** What the user can change in the preview. */
export type ImportOptions = {
  columns: Column[];
  formatAnswers: FormatAnswers;
  /** The space of new items whose rows name none. */
  defaultSpaceName: string | null;
};

export type ImportPlan = {
  entries: ImportEntry[];
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  locationRowCount: number;
  /** How many items go into `defaultSpaceName`. */
  defaultSpaceItemCount: number;
  newSpaceNames: string[];
  questions: FormatQuestion[];
  warnings: ImportWarning[];
};

function omitUnchanged(
  values: Partial<ImportValues>,
  storedValues: ImportValues | undefined,
): Partial<ImportValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) =>
        value !== undefined && value !== storedValues?.[field as ImportField],
    ),
  );
}

export function planImport(
  { table, spaces, storedItems }: ImportSource,
  { columns, formatAnswers, defaultSpaceName }: ImportOptions,
  now: Date,
): ImportPlan {
  const rows = listItemRows(table.rows, columns);
  const parsedTable = parseTable(rows, columns, formatAnswers, now);
  const spaceNames = new SpaceNameIndex(spaces);
  const plan: ImportPlan = {
    entries: [],
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    locationRowCount: table.rows.length - rows.length,
    defaultSpaceItemCount: 0,
    newSpaceNames: spaceNames.newNames,
    questions: parsedTable.questions,
    warnings: [],
  };

  function readChanges(
    reader: RowReader,
    storedItem: Item | undefined,
  ): Partial<ImportValues> {
    const storedValues = storedItem && {
      ...storedItem,
      spaceName: spaceNames.getName(storedItem.spaceId),
    };
    const values = readValues(reader, storedValues);
    if (!values.spaceName && !storedItem) {
      plan.defaultSpaceItemCount += 1;
      values.spaceName = defaultSpaceName ?? undefined;
    }
    values.spaceName &&= spaceNames.resolveName(values.spaceName);
    return omitUnchanged(values, storedValues);
  }

  function planRow(reader: RowReader, matchedRow: MatchedRow): void {
    const { row, itemId, storedItem, isDuplicate } = matchedRow;
    const hasStoredName = storedItem && reader.getColumns('name').length === 0;
    if (!hasStoredName && !checkItemRow(reader, itemId !== null)) {
      return;
    }
    if (isDuplicate) {
      reader.addWarning('duplicate_id', 'name');
    }
    if (row.cells.length > table.headerRow.cells.length) {
      reader.addWarning('extra_cells', 'name');
    }
    const changes = readChanges(reader, storedItem);
    if (Object.keys(changes).length === 0) {
      plan.unchangedCount += 1;
      return;
    }
    if (isStaleRow(matchedRow, columns)) {
      reader.addWarning('stale_row', 'name');
    }
    plan.entries.push({ itemId, changes });
    plan[storedItem ? 'updatedCount' : 'addedCount'] += 1;
  }

  for (const matchedRow of matchRows(rows, columns, storedItems)) {
    const reader = new RowReader(matchedRow.row, parsedTable);
    planRow(reader, matchedRow);
    plan.warnings.push(...reader.warnings);
  }
  return plan;
}

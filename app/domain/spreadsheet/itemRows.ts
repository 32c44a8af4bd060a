import { validate as isUuid } from 'uuid';

import type { Item } from '../item';
import { toKeyword } from './cellText';
import {
  type Column,
  findColumnOfKind,
  matchColumns,
  readCell,
} from './columns';
import type { Table, TableRow } from './table';

export type MatchedRow = {
  row: TableRow;
  /** An unknown id is kept, so that importing the file again adds nothing. */
  itemId: string | null;
  storedItem: Item | undefined;
  /** Another row has the same Tuckaway ID, and keeps it. */
  isDuplicate: boolean;
};

/** Drops the rows that other apps export for their rooms and folders. */
export function listItemRows(rows: TableRow[], columns: Column[]): TableRow[] {
  const typeColumn = findColumnOfKind(columns, 'row_type');
  const urlColumn = findColumnOfKind(columns, 'row_url');
  return rows.filter(({ cells }) => {
    const rowType = readCell(cells, typeColumn);
    return (
      (rowType === '' || toKeyword(rowType) === 'item') &&
      !/\/location\//i.test(readCell(cells, urlColumn))
    );
  });
}

function readItemId({ cells }: TableRow, idColumn: Column | undefined): string {
  const text = readCell(cells, idColumn);
  return isUuid(text) ? text.toLowerCase() : text;
}

export function listItemIds({ headers, rows }: Table): string[] {
  const idColumn = findColumnOfKind(matchColumns(headers), 'tuckaway_id');
  return rows.map(row => readItemId(row, idColumn)).filter(id => id !== '');
}

/** Whether `storedItem` was edited after `row` was exported. */
export function isStaleRow(
  { row, storedItem }: MatchedRow,
  columns: Column[],
): boolean {
  const updatedAt = readCell(
    row.cells,
    findColumnOfKind(columns, 'updated_at'),
  );
  return (
    storedItem !== undefined &&
    updatedAt !== '' &&
    updatedAt !== storedItem.updatedAt
  );
}

/** Of several rows with one id, the first that has the stored item's name keeps it, or else the first. */
export function matchRows(
  rows: TableRow[],
  columns: Column[],
  storedItems: Item[],
): MatchedRow[] {
  const idColumn = findColumnOfKind(columns, 'tuckaway_id');
  const nameColumn = columns.find(column => column.field === 'name');
  const itemsById = new Map(storedItems.map(item => [item.id, item]));

  function hasStoredName({ cells }: TableRow, id: string): boolean {
    return readCell(cells, nameColumn) === itemsById.get(id)?.name;
  }

  const ownerRowsById = new Map<string, TableRow>();
  for (const row of rows) {
    const id = readItemId(row, idColumn);
    const ownerRow = ownerRowsById.get(id);
    const isBestMatch =
      !ownerRow || (hasStoredName(row, id) && !hasStoredName(ownerRow, id));
    if (isBestMatch && (itemsById.has(id) || isUuid(id))) {
      ownerRowsById.set(id, row);
    }
  }

  return rows.map(row => {
    const id = readItemId(row, idColumn);
    return ownerRowsById.get(id) === row
      ? { row, itemId: id, storedItem: itemsById.get(id), isDuplicate: false }
      : {
          row,
          itemId: null,
          storedItem: undefined,
          isDuplicate: ownerRowsById.has(id),
        };
  });
}

import { MAX_CONTAINER_NAME_LENGTH } from '../item';
import { MAX_SPACE_NAME_LENGTH } from '../space';
import { type Column, readCell } from './columns';
import type { ImportValues } from './importEntry';
import type { RowReader } from './RowReader';

const PATH_SEPARATOR_PATTERN = /\s[/>]\s/;
// Keeps the import linear when every row is inside the previous one.
const MAX_NESTING_DEPTH = 16;

/** Returns the space's name, then the names of any containers in it. */
function readSpacePath(reader: RowReader): string[] {
  const text = reader.getText('spaceName');
  const kind = reader.getColumns('spaceName')[0]?.kind;
  if (text === '') {
    return [];
  }
  if (kind === 'collection_number') {
    return [`Collection ${text.replace(/^'/, '')}`];
  }
  return kind === 'location_path'
    ? text.split(PATH_SEPARATOR_PATTERN).map(name => name.trim())
    : [text];
}

/** Returns the names of the rows that contain this one, outermost first. */
function listAncestorNames(reader: RowReader, parentColumn: Column): string[] {
  const [nameColumn] = reader.getColumns('name');
  const path = [reader.row];
  let { row } = reader;
  while (path.length <= MAX_NESTING_DEPTH) {
    const parentId = readCell(row.cells, parentColumn);
    const parentRow = reader.table.rowsById.get(parentId);
    if (parentId === '' || !parentRow || path.includes(parentRow)) {
      break;
    }
    path.unshift(parentRow);
    row = parentRow;
  }
  return path.slice(0, -1).map(({ cells }) => readCell(cells, nameColumn));
}

export function readLocation(
  reader: RowReader,
): Partial<Pick<ImportValues, 'spaceName' | 'containerName'>> {
  const [spaceName, ...pathNames] = readSpacePath(reader);
  const columns = reader.getColumns('containerName');
  const columnNames = columns.flatMap(column =>
    column.kind === 'parent_row_id'
      ? listAncestorNames(reader, column)
      : readCell(reader.row.cells, column),
  );
  const containerName = [...pathNames, ...columnNames]
    .filter(name => name !== '')
    .join(' / ');
  const hasContainerSource = columns.length > 0 || pathNames.length > 0;
  return {
    spaceName:
      spaceName &&
      reader.fitText('spaceName', spaceName, MAX_SPACE_NAME_LENGTH),
    containerName: hasContainerSource
      ? reader.fitText(
          'containerName',
          containerName,
          MAX_CONTAINER_NAME_LENGTH,
        )
      : undefined,
  };
}

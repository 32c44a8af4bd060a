import Papa from 'papaparse';

import { unescapeFormula } from './cellText';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from './importLimits';
import { findTableLayout } from './tableLayout';

export type TableRow = {
  /** Counted from 1, as a spreadsheet app shows it. */
  rowNumber: number;
  /** Trimmed, and without trailing empty cells. */
  cells: string[];
};

export type Table = {
  headerRow: TableRow;
  /** The cells of `headerRow`, padded to the length of the longest row. */
  headers: string[];
  rows: TableRow[];
};

/** Why a whole file is refused. */
export type FileError =
  | {
      code:
        | 'too_large'
        | 'too_many_rows'
        | 'too_many_columns'
        | 'not_utf8'
        | 'no_rows';
    }
  | { code: 'invalid_quotes'; rowNumber: number };

function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/**
 * Papa Parse accepts one kind of line ending per file, and no space before an
 * opening quote. This rewrites both, and leaves the content of quoted cells alone.
 */
function normalizeSyntax(text: string, delimiter: string): string {
  const quotedCellOrLineEnding = new RegExp(
    `(?<=^|[${delimiter}\\r\\n]) *((?:"[^"]*")+)|\\r\\n?`,
    'g',
  );
  return text.replace(
    quotedCellOrLineEnding,
    (_match, quotedCell?: string) => quotedCell ?? '\n',
  );
}

function cleanCells(rawCells: string[]): string[] {
  const cells = rawCells.map(cell => unescapeFormula(cell.trim()));
  return cells.slice(0, cells.findLastIndex(cell => cell !== '') + 1);
}

/** Returns the non-empty rows from the header row on. It stops at the first error. */
function parseRows(text: string): TableRow[] | FileError {
  const { delimiter, headerRowNumber } = findTableLayout(text);
  const rows: TableRow[] = [];
  let rowNumber = 0;
  let fileError: FileError | undefined;
  Papa.parse<string[]>(normalizeSyntax(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const cells = cleanCells(data);
      if (rowNumber >= headerRowNumber && cells.length > 0) {
        rows.push({ rowNumber, cells });
      }
      if (errors.length > 0) {
        fileError = { code: 'invalid_quotes', rowNumber };
      } else if (cells.length > MAX_COLUMN_COUNT) {
        fileError = { code: 'too_many_columns' };
      } else if (rows.length > MAX_ROW_COUNT + 1) {
        fileError = { code: 'too_many_rows' };
      }
      if (fileError) {
        parser.abort();
      }
    },
  });
  return fileError ?? rows;
}

function isRepeatedHeader({ cells }: TableRow, headerRow: TableRow): boolean {
  return (
    cells.length === headerRow.cells.length &&
    cells.every((cell, index) => cell === headerRow.cells[index])
  );
}

export function readTable(
  bytes: Uint8Array,
): { table: Table } | { fileError: FileError } {
  const text = decodeText(bytes);
  // UTF-16 without a byte order mark can be valid UTF-8, with NUL between letters.
  if (text === null || text.includes('\0')) {
    return { fileError: { code: 'not_utf8' } };
  }
  const parsedRows = parseRows(text);
  if (!Array.isArray(parsedRows)) {
    return { fileError: parsedRows };
  }
  const [headerRow] = parsedRows;
  if (!headerRow || parsedRows.length === 1) {
    return { fileError: { code: 'no_rows' } };
  }
  const columnCount = parsedRows.reduce(
    (count, { cells }) => Math.max(count, cells.length),
    0,
  );
  const headers = Array.from(
    { length: columnCount },
    (_, index) => headerRow.cells[index] ?? '',
  );
  const rows = parsedRows.filter(row => !isRepeatedHeader(row, headerRow));
  return { table: { headerRow, headers, rows } };
}

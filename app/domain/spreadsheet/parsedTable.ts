import { endOfDay } from 'date-fns/endOfDay';

import {
  type CalendarDate,
  type Timestamp,
  toCalendarDate,
} from '../calendarDate';
import { type Column, findColumnOfKind, readCell } from './columns';
import {
  type CellFormat,
  type CellParser,
  type FormatQuestion,
  parseColumn,
} from './columnValues';
import { CALENDAR_DATE_PARSER, TIMESTAMP_PARSER } from './dateCells';
import type { ImportField } from './importEntry';
import { PRICE_PARSER, QUANTITY_PARSER } from './numberCells';
import type { TableRow } from './table';

export type DateField =
  | 'purchaseDate'
  | 'organizedAt'
  | 'lastUsedAt'
  | 'lastReviewedAt'
  | 'createdAt';

export type NumberField = 'quantity' | 'unitPrice';

/** The answers to format questions, by column index. */
export type FormatAnswers = Partial<Record<number, CellFormat>>;

/** The lookups that reading one row needs from the whole table. */
export type ParsedTable = {
  columnsByField: Map<ImportField | null, Column[]>;
  saleColumns: Column[];
  rowsById: Map<string, TableRow>;
  dates: Record<DateField, Map<string, string>>;
  numbers: Record<NumberField, Map<string, number>>;
  questions: FormatQuestion[];
  today: CalendarDate;
  endOfToday: Timestamp;
};

export function parseTable(
  rows: TableRow[],
  columns: Column[],
  formatAnswers: FormatAnswers,
  now: Date,
): ParsedTable {
  const columnsByField = new Map(
    columns.map(({ field }) => [
      field,
      columns.filter(column => column.field === field),
    ]),
  );
  const rowIdColumn = findColumnOfKind(columns, 'row_id');
  const questions: FormatQuestion[] = [];

  function parseField<Value extends string | number>(
    field: ImportField,
    parser: CellParser<Value>,
  ): Map<string, Value> {
    const column = columnsByField.get(field)?.[0];
    if (!column) {
      return new Map();
    }
    const { valuesByText, question } = parseColumn(rows, column, parser, {
      answer: formatAnswers[column.index],
      now,
    });
    if (question) {
      questions.push(question);
    }
    return valuesByText;
  }

  return {
    columnsByField,
    saleColumns: columns.filter(({ kind, field }) => kind === 'sale' && field),
    rowsById: new Map(rows.map(row => [readCell(row.cells, rowIdColumn), row])),
    dates: {
      purchaseDate: parseField('purchaseDate', CALENDAR_DATE_PARSER),
      organizedAt: parseField('organizedAt', TIMESTAMP_PARSER),
      lastUsedAt: parseField('lastUsedAt', TIMESTAMP_PARSER),
      lastReviewedAt: parseField('lastReviewedAt', TIMESTAMP_PARSER),
      createdAt: parseField('createdAt', TIMESTAMP_PARSER),
    },
    numbers: {
      quantity: parseField('quantity', QUANTITY_PARSER),
      unitPrice: parseField('unitPrice', PRICE_PARSER),
    },
    questions,
    today: toCalendarDate(now),
    endOfToday: endOfDay(now).toISOString(),
  };
}

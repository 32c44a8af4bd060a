import type { DecimalSeparator } from '../price';
import { type Column, readCell } from './columns';
import type { TableRow } from './table';

export type CellFormat =
  'day_first' | 'month_first' | 'year_first' | DecimalSeparator;

/** A cell's value in each format. Null or absent where the text is invalid in that format. */
export type Readings<Value> = Partial<Record<CellFormat, Value | null>>;

/** Asks which format a column has, with `text` as the example. */
export type FormatQuestion<Value = string | number> = {
  column: Column;
  text: string;
  options: FormatOption<Value>[];
  answer: CellFormat | null;
};

type FormatOption<Value> = { format: CellFormat; value: Value };

export type ColumnValues<Value> = {
  /** Has no entry for invalid text. */
  valuesByText: Map<string, Value>;
  question: FormatQuestion<Value> | null;
};

export type CellParser<Value> = {
  formats: CellFormat[];
  parseCell(text: string, now: Date): Readings<Value>;
};

/** Returns one option for each distinct value among `formats`. */
function listOptions<Value>(
  readings: Readings<Value>,
  formats: CellFormat[],
): FormatOption<Value>[] {
  const options: FormatOption<Value>[] = [];
  for (const format of formats) {
    const value = readings[format] ?? null;
    if (value !== null && !options.some(option => option.value === value)) {
      options.push({ format, value });
    }
  }
  return options;
}

/**
 * Parses each distinct text of `column` once. A format remains possible if every valid
 * text has a value in it. If the possible formats disagree, the result has a question.
 */
export function parseColumn<Value>(
  rows: TableRow[],
  column: Column,
  { formats, parseCell }: CellParser<Value>,
  { answer, now }: { answer: CellFormat | undefined; now: Date },
): ColumnValues<Value> {
  const texts = new Set(rows.map(row => readCell(row.cells, column)));
  const validCells = [...texts]
    .map(text => ({ text, readings: parseCell(text, now) }))
    .filter(({ readings }) => listOptions(readings, formats).length > 0);
  const commonFormats = formats.filter(format =>
    validCells.every(({ readings }) => (readings[format] ?? null) !== null),
  );
  // A column that mixes formats rules none out.
  const possibleFormats = commonFormats.length > 0 ? commonFormats : formats;

  const valuesByText = new Map<string, Value>();
  let question: FormatQuestion<Value> | null = null;
  const validAnswer = possibleFormats.find(format => format === answer) ?? null;
  let maxOptionCount = 1;
  for (const { text, readings } of validCells) {
    const options = listOptions(readings, possibleFormats);
    if (options.length > maxOptionCount) {
      maxOptionCount = options.length;
      question = { column, text, options, answer: validAnswer };
    }
    // The preview uses the first option until the question is answered.
    const value =
      validAnswer && options.length > 1
        ? readings[validAnswer]
        : options[0]?.value;
    if (value !== undefined && value !== null) {
      valuesByText.set(text, value);
    }
  }
  return { valuesByText, question };
}

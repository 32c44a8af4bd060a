import { hasValue, truncateText } from './cellText';
import { type Column, readCell } from './columns';
import type { ImportField } from './importEntry';
import type { ImportWarning, ImportWarningCode } from './importWarning';
import type { ParsedTable } from './parsedTable';
import type { TableRow } from './table';

/** Reads one row by field, and collects its warnings and the text that its fields reject. */
export class RowReader {
  readonly row: TableRow;
  readonly table: ParsedTable;
  readonly warnings: ImportWarning[] = [];
  readonly rejectedCells: { label: string; text: string }[] = [];

  constructor(row: TableRow, table: ParsedTable) {
    this.row = row;
    this.table = table;
  }

  getColumns(field: ImportField): Column[] {
    return this.table.columnsByField.get(field) ?? [];
  }

  getText(field: ImportField): string {
    return readCell(this.row.cells, this.getColumns(field)[0]);
  }

  addWarning(
    code: ImportWarningCode,
    field: ImportField,
    text = this.getText(field),
  ): void {
    this.warnings.push({ rowNumber: this.row.rowNumber, code, field, text });
  }

  /** Warns, and keeps `text` for the memo. */
  rejectCell(
    code: ImportWarningCode,
    field: ImportField,
    text = this.getText(field),
  ): void {
    this.addWarning(code, field, text);
    // Only a containerName that comes from a location path has no column.
    const label = this.getColumns(field)[0]?.label ?? 'Location';
    this.rejectedCells.push({ label, text });
  }

  /** Returns null for an empty cell, and undefined for an absent column or invalid text. */
  readValue<Value>(
    field: ImportField,
    parseText: (text: string) => Value | undefined,
  ): Value | null | undefined {
    if (this.getColumns(field).length === 0) {
      return undefined;
    }
    const text = this.getText(field);
    if (!hasValue(text)) {
      return null;
    }
    const value = parseText(text);
    if (value === undefined) {
      this.rejectCell('invalid_value', field);
    }
    return value;
  }

  fitText(field: ImportField, text: string, maxLength: number): string {
    const fittedText = truncateText(text, maxLength);
    if (fittedText !== text) {
      this.rejectCell('too_long', field, text);
    }
    return fittedText;
  }
}

import type { ImportField } from './importEntry';

export type ImportWarningCode =
  | 'missing_name'
  | 'non_item_row'
  | 'duplicate_id'
  | 'stale_row'
  | 'extra_cells'
  | 'invalid_value'
  | 'future_date'
  | 'not_organized'
  | 'too_long'
  | 'memo_overflow';

/** Something in one row that is not imported as written. */
export type ImportWarning = {
  rowNumber: number;
  code: ImportWarningCode;
  field: ImportField;
  /** The cell's text. For `memo_overflow`, the labels of the columns that are cut. */
  text: string;
};

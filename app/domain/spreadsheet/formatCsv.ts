import Papa from 'papaparse';

import { DISPOSAL_LABELS } from '@app/constants/disposalLabels';
import { STATUS_LABELS } from '@app/constants/statusLabels';

import type { Item } from '../item';
import { formatPriceAmount } from '../price';
import type { Space } from '../space';
import { FORMULA_PATTERN } from './cellText';
import { FIELD_LABELS, IMPORT_FIELDS } from './fieldLabels';
import type { ImportField } from './importEntry';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

const HEADERS = [
  ...IMPORT_FIELDS.map(field => FIELD_LABELS[field]),
  'Last edited in Tuckaway',
  'Tuckaway photo',
  'Tuckaway ID',
];

type Cell = string | number | null;

function formatRow(item: Item, spaceName: string): Cell[] {
  const cells: Record<ImportField, Cell> = {
    ...item,
    spaceName,
    status: STATUS_LABELS[item.status],
    unitPrice:
      item.unitPrice === null ? null : formatPriceAmount(item.unitPrice),
    disposalMethod: item.disposalMethod && DISPOSAL_LABELS[item.disposalMethod],
  };
  return [
    ...IMPORT_FIELDS.map(field => cells[field]),
    item.updatedAt,
    item.photoPath,
    item.id,
  ];
}

export function formatCsv(items: Item[], spaces: Space[]): string {
  const spaceNames = new Map(spaces.map(({ id, name }) => [id, name]));
  const rows = items.map(item =>
    formatRow(item, spaceNames.get(item.spaceId) ?? ''),
  );
  const csv = Papa.unparse([HEADERS, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    // Some spreadsheet apps also split unquoted text at these, which could start a formula.
    quotes: cell => /[;\t]/.test(String(cell)),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

import type { Timestamp } from '../calendarDate';
import type { DisposalMethod } from '../disposal';
import type { ItemStatus } from '../status';
import { hasValue, toKeyword } from './cellText';
import { readCell } from './columns';
import type { ImportValues } from './importEntry';
import type { RowReader } from './RowReader';

const STATUSES_BY_KEYWORD = new Map<string, ItemStatus>([
  ['stored', 'stored'],
  ['instorage', 'stored'],
  ['keep', 'stored'],
  ['toorganize', 'to_organize'],
  ['toorganise', 'to_organize'],
  ['keepsake', 'keepsake'],
  ['sentimental', 'keepsake'],
  ['organized', 'organized'],
  ['organised', 'organized'],
]);

const DISPOSAL_METHODS_BY_KEYWORD = new Map<string, DisposalMethod>([
  ['donated', 'donated'],
  ['sold', 'sold'],
  ['givenaway', 'given_away'],
  ['recycled', 'recycled'],
  ['thrownout', 'thrown_out'],
  ['thrownaway', 'thrown_out'],
]);

function parseDisposalMethod(text: string): DisposalMethod | undefined {
  return DISPOSAL_METHODS_BY_KEYWORD.get(toKeyword(text));
}

/** A disposal method in the status column, such as "Sold", means organized. */
function parseStatus(text: string): ItemStatus | undefined {
  return (
    STATUSES_BY_KEYWORD.get(toKeyword(text)) ??
    (parseDisposalMethod(text) && 'organized')
  );
}

/** Without a status, a row that records a disposal is organized. */
export function readStatus(
  reader: RowReader,
  organizedAt: Timestamp | undefined,
  storedValues: ImportValues | undefined,
): Partial<Pick<ImportValues, 'status' | 'disposalMethod' | 'organizedAt'>> {
  const disposalMethod = reader.readValue(
    'disposalMethod',
    parseDisposalMethod,
  );
  const isSold = reader.table.saleColumns.some(column =>
    hasValue(readCell(reader.row.cells, column)),
  );
  const hasDisposal = Boolean(isSold || disposalMethod || organizedAt);
  const status =
    reader.readValue('status', parseStatus) ??
    (hasDisposal ? 'organized' : storedValues?.status);

  if (status === 'organized') {
    const impliedMethod =
      parseDisposalMethod(reader.getText('status')) ??
      (isSold ? 'sold' : undefined);
    return {
      status,
      organizedAt,
      disposalMethod: impliedMethod ?? disposalMethod,
    };
  }
  // Unedited disposal cells are left over from the item's previous status.
  if (disposalMethod && disposalMethod !== storedValues?.disposalMethod) {
    reader.rejectCell('not_organized', 'disposalMethod');
  }
  if (organizedAt && organizedAt !== storedValues?.organizedAt) {
    reader.rejectCell('not_organized', 'organizedAt');
  }
  return { status };
}

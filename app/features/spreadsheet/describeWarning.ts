import { formatCount } from '@app/domain/formatting';
import { MAX_MEMO_LENGTH } from '@app/domain/item';
import { FIELD_LABELS } from '@app/domain/spreadsheet/fieldLabels';
import type { ImportField } from '@app/domain/spreadsheet/importEntry';
import type { ImportWarning } from '@app/domain/spreadsheet/importWarning';

import { formatExcerpt } from './previewText';

const KEPT_IN_MEMO = 'It will be kept in the memo';

/** The other fields that can have an invalid value are dates. */
const VALUE_NOUNS: Partial<Record<ImportField, string>> = {
  status: 'a status',
  disposalMethod: 'a way to let go',
  quantity: 'a quantity',
  unitPrice: 'a price',
};

export function describeWarning({
  rowNumber,
  code,
  field,
  text,
}: ImportWarning): {
  title: string;
  subtitle: string;
} {
  const row = `Row ${formatCount(rowNumber)}`;
  const cell = `${row}: “${formatExcerpt(text)}”`;
  switch (code) {
    case 'missing_name':
      return { title: `${row} has no name`, subtitle: 'It will be skipped' };
    case 'non_item_row':
      return {
        title: `${cell} doesn’t look like an item`,
        subtitle: 'It will be skipped',
      };
    case 'duplicate_id':
      return {
        title: `${row} has another row’s Tuckaway ID`,
        subtitle: 'It will be added as a new item',
      };
    case 'stale_row':
      return {
        title: `${row} has changed in Tuckaway since you exported it`,
        subtitle: 'The file’s values will replace those changes',
      };
    case 'extra_cells':
      return {
        title: `${row} has more cells than column names`,
        subtitle: 'Check that its values are in the right columns',
      };
    case 'invalid_value':
      return {
        title: `${cell} isn’t ${VALUE_NOUNS[field] ?? 'a date'}`,
        subtitle: KEPT_IN_MEMO,
      };
    case 'future_date':
      return { title: `${cell} is in the future`, subtitle: KEPT_IN_MEMO };
    case 'not_organized':
      return {
        title: `${cell} is only for organized items`,
        subtitle: KEPT_IN_MEMO,
      };
    case 'too_long':
      return {
        title: `${row}: ${FIELD_LABELS[field]} is too long`,
        subtitle: 'It will be shortened, and kept whole in the memo',
      };
    case 'memo_overflow':
      return {
        title: `${row}: the memo is over ${formatCount(MAX_MEMO_LENGTH)} characters`,
        subtitle: `This won’t all fit: ${text}`,
      };
  }
}

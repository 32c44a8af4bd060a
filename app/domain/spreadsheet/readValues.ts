import { MAX_ITEM_NAME_LENGTH } from '../item';
import type { ImportValues } from './importEntry';
import type { DateField, NumberField } from './parsedTable';
import { readLocation } from './readLocation';
import { readMemo } from './readMemo';
import { readStatus } from './readStatus';
import type { RowReader } from './RowReader';

// A total, or a divider such as "-----".
const NON_ITEM_NAME_PATTERN = /^((grand |sub)?totals?:?|sum:?|[-=_*`]{3,})$/i;

/** Reports whether the row is an item, and warns if it is not. */
export function checkItemRow(reader: RowReader, hasItemId: boolean): boolean {
  const name = reader.getText('name');
  if (name === '') {
    reader.addWarning('missing_name', 'name');
    return false;
  }
  if (
    NON_ITEM_NAME_PATTERN.test(name) &&
    !hasItemId &&
    !reader.getText('spaceName')
  ) {
    reader.addWarning('non_item_row', 'name');
    return false;
  }
  return true;
}

/**
 * A field is undefined where the row leaves it alone: its column is absent, its
 * text is rejected, or its cell is empty and the field cannot be cleared.
 */
export function readValues(
  reader: RowReader,
  storedValues: ImportValues | undefined,
): Partial<ImportValues> {
  const { dates, numbers, today, endOfToday } = reader.table;

  function readNumber(field: NumberField): number | null | undefined {
    return reader.readValue(field, text => numbers[field].get(text));
  }

  function readDate(field: DateField): string | null | undefined {
    // A stored date stays valid even if the clock has since moved back.
    const storedDate = storedValues?.[field];
    const date = reader.readValue(field, text =>
      text === storedDate ? text : dates[field].get(text),
    );
    const maxDate = field === 'purchaseDate' ? today : endOfToday;
    if (date && date !== storedDate && date > maxDate) {
      reader.rejectCell('future_date', field);
      return undefined;
    }
    return date;
  }

  const name = reader.getText('name');
  return {
    name: reader.fitText('name', name, MAX_ITEM_NAME_LENGTH) || undefined,
    ...readLocation(reader),
    ...readStatus(reader, readDate('organizedAt') ?? undefined, storedValues),
    quantity: readNumber('quantity') ?? undefined,
    unitPrice: readNumber('unitPrice'),
    purchaseDate: readDate('purchaseDate'),
    lastUsedAt: readDate('lastUsedAt'),
    lastReviewedAt: readDate('lastReviewedAt'),
    createdAt: readDate('createdAt') ?? undefined,
    memo: readMemo(reader, storedValues?.memo),
  };
}

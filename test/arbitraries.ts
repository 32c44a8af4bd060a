import fc from 'fast-check';

import type { Dataset } from '@app/domain/dataset';
import { DISPOSAL_METHODS } from '@app/domain/disposal';
import {
  type Item,
  MAX_CONTAINER_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_QUANTITY,
} from '@app/domain/item';
import { MAX_UNIT_PRICE } from '@app/domain/price';
import {
  MAX_DAY_SETTING,
  type Settings,
  THEME_PREFERENCES,
} from '@app/domain/settings';
import { MAX_SPACE_NAME_LENGTH, SPACE_ICONS } from '@app/domain/space';
import { ITEM_STATUSES } from '@app/domain/status';
import { foldCase, sanitizeText } from '@app/domain/text';

/** Text that JSON, SQL, CSV or a spreadsheet treats specially. */
const SPECIAL_FRAGMENTS = [
  ...'"\',;\t\n\r\\/%_=+-@ ',
  '\r\n',
  '\u2028',
  '=SUM(A1:A2)',
  "'; DROP TABLE items; --",
  'null',
  '007',
  'Étagère',
  'e\u0301',
  'Шкаф',
  '겨울 코트',
  'خزانة',
  '📦',
  '👩‍👩‍👧',
];

function createTextArbitrary(maxLength: number) {
  const unit = fc.oneof(
    fc.constantFrom(...SPECIAL_FRAGMENTS),
    fc.string({ unit: 'grapheme-ascii', minLength: 1, maxLength: 5 }),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  return fc
    .oneof(
      { weight: 9, arbitrary: fc.array(unit).map(units => units.join('')) },
      { weight: 1, arbitrary: unit.map(text => text.repeat(maxLength)) },
    )
    .map(text => sanitizeText([...text].slice(0, maxLength).join('')));
}

function createNameArbitrary(maxLength: number) {
  return createTextArbitrary(maxLength).filter(name => name !== '');
}

/** Generates records with distinct ids. */
function createRecordsArbitrary<Fields>(
  fieldsArbitrary: fc.Arbitrary<Fields>,
  minLength = 0,
) {
  return fc.uniqueArray(
    fc
      .tuple(fc.uuid({ version: 7 }), fieldsArbitrary)
      .map(([id, fields]) => ({ ...fields, id })),
    { selector: record => record.id, minLength },
  );
}

// Every instant precedes the fake clock's, so no purchaseDate is in the future.
const timestampArbitrary = fc
  .date({
    min: new Date('1990-01-01T00:00:00Z'),
    max: new Date('2026-06-01T00:00:00Z'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

const statusArbitrary = fc.constantFrom(...ITEM_STATUSES);
const colorHexArbitrary = fc.constantFrom('#0A776A', '#5352CF', '#C62F2A');

const spacesArbitrary = createRecordsArbitrary(
  fc.record({
    name: createNameArbitrary(MAX_SPACE_NAME_LENGTH),
    colorHex: colorHexArbitrary,
    icon: fc.constantFrom(...SPACE_ICONS),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  }),
  1,
)
  .filter(
    spaces =>
      new Set(spaces.map(({ name }) => foldCase(name))).size === spaces.length,
  )
  .map(spaces => spaces.map((space, sortOrder) => ({ ...space, sortOrder })));

function createItemsArbitrary(spaceIds: string[]): fc.Arbitrary<Item[]> {
  return createRecordsArbitrary(
    fc.record({
      spaceId: fc.constantFrom(...spaceIds),
      name: createNameArbitrary(MAX_ITEM_NAME_LENGTH),
      hasPhoto: fc.boolean(),
      purchaseDate: fc.option(timestampArbitrary.map(at => at.slice(0, 10))),
      memo: createTextArbitrary(MAX_MEMO_LENGTH),
      status: statusArbitrary,
      containerName: createTextArbitrary(MAX_CONTAINER_NAME_LENGTH),
      quantity: fc.integer({ min: 1, max: MAX_QUANTITY }),
      unitPrice: fc.option(fc.oneof(fc.nat(5_000_000), fc.nat(MAX_UNIT_PRICE))),
      disposalMethod: fc.option(fc.constantFrom(...DISPOSAL_METHODS)),
      lastUsedAt: fc.option(timestampArbitrary),
      lastReviewedAt: fc.option(timestampArbitrary),
      organizedAt: timestampArbitrary,
      createdAt: timestampArbitrary,
      updatedAt: timestampArbitrary,
    }),
  ).map(records =>
    records.map(({ hasPhoto, ...item }) => ({
      ...item,
      photoPath: hasPhoto ? `photos/${item.id}.jpg` : null,
      ...(item.status !== 'organized' && {
        disposalMethod: null,
        organizedAt: null,
      }),
    })),
  );
}

function createStatusChangesArbitrary(itemIds: string[]) {
  return itemIds.length === 0
    ? fc.constant([])
    : createRecordsArbitrary(
        fc.record({
          itemId: fc.constantFrom(...itemIds),
          fromStatus: fc.option(statusArbitrary),
          toStatus: statusArbitrary,
          changedAt: timestampArbitrary,
        }),
      );
}

const disposalCountsArbitrary = fc.uniqueArray(
  fc.record(
    {
      month: timestampArbitrary.map(at => at.slice(0, 7)),
      disposalMethod: fc.constantFrom(...DISPOSAL_METHODS, 'unspecified'),
      itemCount: fc.integer({ min: 1, max: 500 }),
    },
    { noNullPrototype: true },
  ),
  { selector: count => `${count.month} ${count.disposalMethod}` },
);

/** Generates a valid dataset with at least one space. */
export const datasetArbitrary: fc.Arbitrary<Dataset> = spacesArbitrary.chain(
  spaces =>
    createItemsArbitrary(spaces.map(space => space.id)).chain(items =>
      fc
        .tuple(
          createStatusChangesArbitrary(items.map(item => item.id)),
          disposalCountsArbitrary,
        )
        .map(([statusChanges, monthlyDisposalCounts]) => ({
          spaces,
          items,
          statusChanges,
          monthlyDisposalCounts,
        })),
    ),
);

export const settingsArbitrary: fc.Arbitrary<Settings> = fc.record({
  theme: fc.constantFrom(...THEME_PREFERENCES),
  accentHex: colorHexArbitrary,
  remindersEnabled: fc.boolean(),
  reminderTime: timestampArbitrary.map(at => at.slice(11, 16)),
  reviewIntervalDays: fc.integer({ min: 1, max: MAX_DAY_SETTING }),
  unusedThresholdDays: fc.integer({ min: 1, max: MAX_DAY_SETTING }),
  lastNotifiedAt: fc.option(timestampArbitrary),
  currencyCode: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
  lastBackupAt: fc.option(timestampArbitrary),
});

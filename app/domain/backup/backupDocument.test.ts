import { buildBackupDocument, TEAPOT } from '@test/backupFiles';
import { buildItem, buildSpace, KITCHEN, NOW } from '@test/factories';

import { DISPOSAL_METHODS } from '../disposal';
import {
  MAX_CONTAINER_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_QUANTITY,
} from '../item';
import { MAX_UNIT_PRICE } from '../price';
import { DEFAULT_SETTINGS, MAX_DAY_SETTING } from '../settings';
import { MAX_SPACE_NAME_LENGTH, SPACE_ICONS } from '../space';
import { parseBackupDocument } from './backupDocument';

const STATUS_CHANGE = {
  id: 'change',
  itemId: TEAPOT.id,
  fromStatus: null,
  toStatus: 'stored',
  changedAt: NOW,
};
const DISPOSAL_COUNT = {
  month: '2026-05',
  disposalMethod: 'sold',
  itemCount: 1,
};

function parseDocument(overrides) {
  return parseBackupDocument(JSON.stringify(buildBackupDocument(overrides)));
}

function matchErrorCode(code: string) {
  return expect.objectContaining({ code });
}

it.each(
  Object.entries({
    'a duplicate space id': {
      spaces: [KITCHEN, { ...KITCHEN, name: 'Attic' }],
    },
    'a duplicate space name': {
      spaces: [KITCHEN, buildSpace({ name: 'KITCHEN' })],
    },
    'a duplicate item id': { items: [TEAPOT, { ...TEAPOT, photoPath: null }] },
    'a photo that two items share': {
      items: [TEAPOT, { ...TEAPOT, id: 'other' }],
    },
    'a duplicate status change id': {
      statusChanges: [STATUS_CHANGE, STATUS_CHANGE],
    },
    'a duplicate disposal count': {
      monthlyDisposalCounts: [DISPOSAL_COUNT, DISPOSAL_COUNT],
    },
    'an item in an unknown space': { spaces: [] },
    'the history of an unknown item': {
      items: [],
      statusChanges: [STATUS_CHANGE],
    },
    'an unknown status': { items: [{ ...TEAPOT, status: 'lent' }] },
    'an empty name': { items: [{ ...TEAPOT, name: '' }] },
    'a memo above its limit': {
      items: [{ ...TEAPOT, memo: 'a'.repeat(1001) }],
    },
    'NUL in text': { items: [{ ...TEAPOT, memo: 'a\0b' }] },
    'an impossible date': {
      items: [{ ...TEAPOT, purchaseDate: '2021-02-30' }],
    },
    'a timestamp with an offset': {
      items: [{ ...TEAPOT, createdAt: '2026-01-01T00:00:00.000+02:00' }],
    },
    'missing settings': { settings: undefined },
  }),
)('rejects %s', (_description, overrides) => {
  expect(() => parseDocument(overrides)).toThrow(
    matchErrorCode('invalid_document'),
  );
});

it.each([
  '../tuckaway.db',
  'photos/../tuckaway.db',
  'photos/../../a.jpg',
  'photos/..\\a.jpg',
  '/photos/a.jpg',
  'photos/',
  '',
])('rejects the photoPath "%s"', photoPath => {
  expect(() => parseDocument({ items: [{ ...TEAPOT, photoPath }] })).toThrow(
    matchErrorCode('unsafe_path'),
  );
});

it('reports a newer version even if its records have another shape', () => {
  expect(() => parseDocument({ version: 2, items: {} })).toThrow(
    matchErrorCode('newer_format'),
  );
});

it('rejects the JSON of another app', () => {
  expect(() => parseBackupDocument('{"version":1,"notes":[]}')).toThrow(
    matchErrorCode('foreign_archive'),
  );
});

it('rejects truncated JSON', () => {
  expect(() => parseBackupDocument('{"format":"tuck')).toThrow(
    matchErrorCode('invalid_document'),
  );
});

it('ignores a byte order mark', () => {
  const json = `\uFEFF${JSON.stringify(buildBackupDocument())}`;

  expect(parseBackupDocument(json).items).toEqual([TEAPOT]);
});

// A failure here means that the domain allows a value that the format rejects: add a version.
describe('the format covers the domain rules', () => {
  it('accepts an item at every limit', () => {
    const item = buildItem({
      spaceId: KITCHEN.id,
      name: '📦'.repeat(MAX_ITEM_NAME_LENGTH),
      memo: '📦'.repeat(MAX_MEMO_LENGTH),
      containerName: '📦'.repeat(MAX_CONTAINER_NAME_LENGTH),
      quantity: MAX_QUANTITY,
      unitPrice: MAX_UNIT_PRICE,
    });

    expect(parseDocument({ items: [item] }).items).toEqual([item]);
  });

  it('accepts the longest space name', () => {
    const spaces = [{ ...KITCHEN, name: '📦'.repeat(MAX_SPACE_NAME_LENGTH) }];

    expect(parseDocument({ spaces }).spaces).toEqual(spaces);
  });

  it('accepts every space icon', () => {
    const spaces = SPACE_ICONS.map(icon => buildSpace({ name: icon, icon }));

    expect(parseDocument({ spaces, items: [] }).spaces).toEqual(spaces);
  });

  it('accepts every disposal method', () => {
    const items = DISPOSAL_METHODS.map(disposalMethod =>
      buildItem({ spaceId: KITCHEN.id, status: 'organized', disposalMethod }),
    );

    expect(parseDocument({ items }).items).toEqual(items);
  });

  it('holds every setting but lastBackupAt, up to its limit', () => {
    const settings = {
      ...DEFAULT_SETTINGS,
      reviewIntervalDays: MAX_DAY_SETTING,
      unusedThresholdDays: MAX_DAY_SETTING,
    };

    expect(parseDocument({ settings }).settings).toEqual({
      ...settings,
      lastBackupAt: undefined,
    });
  });
});

import {
  MAX_CONTAINER_NAME_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_QUANTITY,
} from '@app/domain/item';
import { MAX_UNIT_PRICE } from '@app/domain/price';
import { TEAPOT } from '@test/backupFiles';
import {
  buildItem,
  buildSpace,
  getTimestampDaysAgo,
  KITCHEN,
} from '@test/factories';

import type { ScreenState } from '../screenState';
import { chooseBackup, openTab } from '../steps';

const SPACE_NAME = 'Grandmother’s summer workshops';
const ITEM_NAME =
  'Hand-embroidered Wedding Tablecloth with 12 Matching Napkins';

const SPACE = buildSpace({ name: SPACE_NAME });

const BACKUP_CONTENTS = {
  spaces: [SPACE, KITCHEN],
  items: [
    TEAPOT,
    buildItem({
      name: ITEM_NAME,
      spaceId: SPACE.id,
      containerName: 'W'.repeat(MAX_CONTAINER_NAME_LENGTH),
      memo: ''.padEnd(MAX_MEMO_LENGTH, 'Wash cold and dry flat. '),
      quantity: MAX_QUANTITY,
      unitPrice: MAX_UNIT_PRICE,
      createdAt: getTimestampDaysAgo(3650),
    }),
  ],
};

/** Restores a dataset whose texts and numbers are as long as validation allows. */
const RESTORE_STEPS = [chooseBackup(BACKUP_CONTENTS), 'Restore', 'Done'];

export const LIMIT_STATES: ScreenState[] = [
  {
    name: 'longest-spaces',
    scenario: 'default',
    steps: RESTORE_STEPS,
    expectedText: SPACE_NAME,
  },
  {
    name: 'longest-space-detail',
    scenario: 'default',
    steps: [...RESTORE_STEPS, /^Grandmother/],
    expectedText: ITEM_NAME,
  },
  {
    name: 'longest-items',
    scenario: 'default',
    steps: [...RESTORE_STEPS, openTab('Items')],
    expectedText: ITEM_NAME,
  },
  {
    name: 'longest-item-detail',
    scenario: 'default',
    steps: [...RESTORE_STEPS, /^Grandmother/, /^Hand-embroidered/],
    expectedText: 'Change status',
  },
  {
    name: 'longest-review',
    scenario: 'default',
    steps: [...RESTORE_STEPS, openTab('Review')],
    expectedText: ITEM_NAME,
  },
  {
    name: 'longest-stats',
    scenario: 'default',
    steps: [...RESTORE_STEPS, openTab('Stats')],
    expectedText: 'By space',
  },
  {
    name: 'large-spaces',
    scenario: 'large',
    steps: [],
    expectedText: 'Closet',
  },
  {
    name: 'large-stats',
    scenario: 'large',
    steps: [openTab('Stats')],
    expectedText: 'By space',
  },
];

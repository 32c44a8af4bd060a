import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '@app/domain/calendarDate';
import { DISPOSAL_METHODS } from '@app/domain/disposal';
import type { SpaceFields } from '@app/domain/space';
import type { ItemStatus } from '@app/domain/status';
import { SWATCHES } from '@app/theme/theme';

import {
  buildDataset,
  type ItemSeed,
  type SampleDataset,
  type SpaceSeed,
} from './buildDataset';
import { DEMO_SEEDS } from './demoDataset';

const SPACES: SpaceFields[] = [
  ...DEMO_SEEDS,
  { name: 'Living room', icon: 'sofa', colorHex: SWATCHES.purple.light },
  { name: 'Bathroom', icon: 'bathtub', colorHex: SWATCHES.teal.light },
  { name: 'Playroom', icon: 'teddy-bear', colorHex: SWATCHES.red.light },
  { name: 'Garden shed', icon: 'flower', colorHex: SWATCHES.olive.light },
  { name: 'Basement', icon: 'tools', colorHex: SWATCHES.slate.light },
  { name: 'Storage unit', icon: 'warehouse', colorHex: SWATCHES.amber.light },
];
const TEMPLATES = DEMO_SEEDS.flatMap(space => space.items);
const NAME_SUFFIXES = [
  'black',
  'blue',
  'gift',
  'green',
  'large',
  'new',
  'old',
  'red',
  'small',
  'spare',
  'vintage',
  'white',
];
const WEIGHTED_STATUSES: ItemStatus[] = [
  ...Array<ItemStatus>(6).fill('stored'),
  'to_organize',
  'to_organize',
  'keepsake',
  'organized',
];

type Random = {
  /** Returns an integer from 0 to `limit` − 1. */
  getInteger(limit: number): number;
  pickValue<Value>(values: readonly Value[]): Value;
};

/** A Park–Miller generator, because `Math.random` takes no seed. */
function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  function getInteger(limit: number): number {
    state = (state * 48_271) % modulus;
    return state % limit;
  }
  return {
    getInteger,
    pickValue: <Value>(values: readonly Value[]) =>
      values[getInteger(values.length)] as Value,
  };
}

function generateItemSeed({ getInteger, pickValue }: Random): ItemSeed {
  const { name, photoName, memo = '' } = pickValue(TEMPLATES);
  const status = pickValue(WEIGHTED_STATUSES);
  const createdDaysAgo = getInteger(1100);
  const isReviewed = status !== 'stored' || getInteger(4) > 0;
  return {
    name: `${name}, ${pickValue(NAME_SUFFIXES)}`,
    photoName,
    memo,
    status,
    createdDaysAgo,
    usedDaysAgo:
      getInteger(4) > 0
        ? getInteger(Math.min(createdDaysAgo + 1, 260))
        : undefined,
    reviewedDaysAgo: isReviewed
      ? getInteger(
          Math.min(createdDaysAgo + 1, status === 'organized' ? 400 : 130),
        )
      : undefined,
    purchaseDate:
      getInteger(2) === 0
        ? toCalendarDate(subDays(new Date(2024, 0, 1), getInteger(4000)))
        : null,
    containerName: getInteger(3) === 0 ? `Box ${getInteger(12) + 1}` : '',
    quantity: getInteger(8) === 0 ? getInteger(6) + 2 : 1,
    unitPrice: getInteger(3) === 0 ? (getInteger(20_000) + 100) * 10 : null,
    disposalMethod: pickValue([...DISPOSAL_METHODS, undefined]),
  };
}

/** Generates a dataset of `itemCount` items. The same `seed` gives the same records, ids and photo paths aside. */
export function generateDataset({
  itemCount,
  seed,
  now,
}: {
  itemCount: number;
  seed: number;
  now: Date;
}): SampleDataset {
  const random = createRandom(seed);
  const spaceSeeds = SPACES.map<SpaceSeed>(fields => ({
    ...fields,
    items: [],
  }));
  for (let index = 0; index < itemCount; index += 1) {
    random.pickValue(spaceSeeds).items.push(generateItemSeed(random));
  }
  return buildDataset(spaceSeeds, now);
}

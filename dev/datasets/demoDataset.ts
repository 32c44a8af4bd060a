import {
  buildDataset,
  type SampleDataset,
  type SpaceSeed,
} from './buildDataset';
import demoSeeds from './demoSeeds.json';

export const DEMO_SEEDS = demoSeeds as SpaceSeed[];

export function createDemoDataset(now: Date): SampleDataset {
  return buildDataset(DEMO_SEEDS, now);
}

import type { MonthlyDisposalCount } from './disposal';
import type { Item, StatusChange } from './item';
import type { Space } from './space';

/** Every inventory record of one installation. */
export type Dataset = {
  spaces: Space[];
  items: Item[];
  statusChanges: StatusChange[];
  monthlyDisposalCounts: MonthlyDisposalCount[];
};

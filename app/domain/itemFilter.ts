import type { ItemStatus } from './status';
import { sanitizeText, toSearchKey } from './text';

/** An item must match every field. A null field matches any item. */
export type ItemFilter = {
  searchText: string;
  status: ItemStatus | null;
  spaceId: string | null;
  containerName: string | null;
};

export const EMPTY_ITEM_FILTER: ItemFilter = {
  searchText: '',
  status: null,
  spaceId: null,
  containerName: null,
};

/** Returns the normalized words that a search key must all contain. */
export function parseSearchTerms(searchText: string): string[] {
  return toSearchKey(sanitizeText(searchText)).split(/\s+/).filter(Boolean);
}

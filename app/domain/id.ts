import { v7 as createUuid } from 'uuid';

/** Version 7 UUIDs increase over time, so `id` breaks ties in creation order. */
export function createId(): string {
  return createUuid();
}

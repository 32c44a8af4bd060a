import type { Space } from '@app/domain/space';
import { spacesApi } from '@app/redux/endpoints/spaces';

/** Returns the spaces in the user's order. Startup loads them before the first screen renders. */
export function useSpaces(): Space[] {
  return spacesApi.endpoints.listSpaces.useQueryState().data ?? [];
}

export function useSpace(
  spaceId: string | null | undefined,
): Space | undefined {
  return useSpaces().find(space => space.id === spaceId);
}

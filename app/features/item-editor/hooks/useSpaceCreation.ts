import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createId } from '@app/domain/id';
import { useSpace } from '@app/hooks/useSpaces';
import type { RootNavigation } from '@app/navigation/routeTypes';

import type { ItemFormState } from './useItemForm';

/** Returns a function that opens Space Editor over the form. A space saved there becomes the item's. */
export function useSpaceCreation({ updateValues }: ItemFormState): () => void {
  const navigation = useNavigation<RootNavigation>();
  const [pendingSpaceId, setPendingSpaceId] = useState<string>();
  const createdSpaceId = useSpace(pendingSpaceId)?.id;

  useEffect(() => {
    if (createdSpaceId) {
      updateValues({ spaceId: createdSpaceId });
    }
  }, [createdSpaceId, updateValues]);

  return () => {
    const spaceId = createId();
    setPendingSpaceId(spaceId);
    navigation.navigate('SpaceEditor', { spaceId });
  };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDeleteDraftsMutation } from '@app/redux/endpoints/drafts';

/** Deletes the draft `itemId` and its photo when the editor closes, by whatever means. */
export function useDraftCleanup(
  itemId: string,
  waitForPhoto: () => Promise<void>,
): void {
  const navigation = useNavigation();
  const [deleteDrafts] = useDeleteDraftsMutation();

  // The parent is the modal's route, which gets the event only once the discard guard allows it.
  useEffect(
    () =>
      navigation.getParent()?.addListener('beforeRemove', async () => {
        await waitForPhoto();
        await deleteDrafts([itemId]);
      }),
    [navigation, itemId, waitForPhoto, deleteDrafts],
  );
}

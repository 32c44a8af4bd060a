import { useNavigation } from '@react-navigation/native';

import { useOverlays } from '@app/components/overlays/OverlayContext';
import { createId } from '@app/domain/id';
import type { RootNavigation } from '@app/navigation/routeTypes';

import { type MoveChoice, MoveSheet } from '../components/MoveSheet';

/** Returns a function that asks where to move `itemIds`. The prompt resumes after Space Editor closes. */
export function useMovePrompt(
  itemIds: string[],
): () => Promise<MoveChoice | undefined> {
  const navigation = useNavigation<RootNavigation>();
  const { showSheet } = useOverlays();

  function waitForFocus(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function promptMove(
    initialSpaceId: string | null,
  ): Promise<MoveChoice | undefined> {
    const result = await showSheet<MoveChoice | 'create_space'>(closeSheet => (
      <MoveSheet
        itemIds={itemIds}
        initialSpaceId={initialSpaceId}
        onSelect={closeSheet}
        onCreateSpace={() => closeSheet('create_space')}
      />
    ));
    if (result !== 'create_space') {
      return result;
    }
    const spaceId = createId();
    navigation.navigate('SpaceEditor', { spaceId });
    await waitForFocus();
    return promptMove(spaceId);
  }

  return () => promptMove(null);
}

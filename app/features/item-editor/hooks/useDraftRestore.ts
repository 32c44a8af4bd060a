import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from '@app/hooks/useAppStore';
import type { RootNavigation } from '@app/navigation/routeTypes';
import { draftsApi } from '@app/redux/endpoints/drafts';

/** Reopens the editor at launch if the process was killed while it had a draft. */
export function useDraftRestore(): void {
  const navigation = useNavigation<RootNavigation>();
  const { dispatch } = useAppStore();

  useEffect(() => {
    dispatch(
      draftsApi.endpoints.listDrafts.initiate(
        { source: 'editor', spaceId: null },
        { subscribe: false, forceRefetch: true },
      ),
    ).then(({ data: drafts }) => {
      const draft = drafts?.at(-1);
      if (draft) {
        navigation.navigate('ItemEditor', { itemId: draft.id });
      }
    });
  }, [dispatch, navigation]);
}

import { useOverlays } from '@app/components/overlays/OverlayContext';
import { itemUpdatesApi } from '@app/redux/endpoints/itemUpdates';
import { selectUndoRecord, setUndoRecord } from '@app/redux/undoSlice';

import { useAppStore } from './useAppStore';
import { useWriteErrorToast } from './useWriteErrorToast';

/** Returns a function that offers Undo for the latest update, until another write replaces it. */
export function useUndoToast(): (message: string) => void {
  const store = useAppStore();
  const { showToast } = useOverlays();
  const showWriteError = useWriteErrorToast();

  async function undoUpdate(): Promise<void> {
    const { error } = await store.dispatch(
      itemUpdatesApi.endpoints.undoLatestUpdate.initiate(undefined, {
        track: false,
      }),
    );
    if (error) {
      showWriteError(error);
    }
  }

  return message => {
    const canUndo = selectUndoRecord(store.getState()) !== null;
    const hideToast = showToast({
      message,
      action: canUndo ? { label: 'Undo', onPress: undoUpdate } : undefined,
    });
    store.startListening({
      actionCreator: setUndoRecord,
      effect: (_action, listener) => {
        listener.unsubscribe();
        hideToast();
      },
    });
  };
}

import { useOverlays } from '@app/components/overlays/OverlayContext';

const STORAGE_FULL_MESSAGE =
  'Your phone is out of storage, so nothing was changed. Free up some room, then try again.';
const FALLBACK_MESSAGE =
  'We couldn’t save that, so nothing was changed. Please try again.';

/** Returns a function that tells the user why a mutation failed. */
export function useWriteErrorToast(): (error: { code?: string }) => void {
  const { showToast } = useOverlays();
  return error => {
    showToast({
      message:
        error.code === 'storage_full' ? STORAGE_FULL_MESSAGE : FALLBACK_MESSAGE,
    });
  };
}

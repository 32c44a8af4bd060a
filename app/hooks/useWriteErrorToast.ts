import { useOverlays } from '@app/components/overlays/OverlayContext';
import type { EndpointError } from '@app/redux/api';

export function describeWriteError(error: EndpointError): string {
  switch (error.code) {
    case 'storage_full':
      return 'Your phone is out of storage, so nothing was changed. Free up some room, then try again.';
    case 'corrupt_database':
      return 'The file that holds your items looks damaged, so nothing was changed. You can restore a backup in Settings.';
    default:
      return 'We couldn’t save that, so nothing was changed. Please try again.';
  }
}

/** Returns a function that tells the user why a mutation failed. */
export function useWriteErrorToast(): (error: EndpointError) => void {
  const { showToast } = useOverlays();
  return error => {
    showToast({ message: describeWriteError(error) });
  };
}

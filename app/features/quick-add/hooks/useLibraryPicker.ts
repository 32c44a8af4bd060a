import { useEffect, useRef, useState } from 'react';

import { useOverlays } from '@app/components/overlays/OverlayContext';
import { tryDeletePath } from '@app/db/writes/photoFiles';
import { useServices } from '@app/services/ServicesContext';

const MAX_PICKED_PHOTO_COUNT = 100;

export type LibraryPicker = {
  isPicking: boolean;
  openLibrary(): Promise<void>;
};

export function useLibraryPicker(
  onPick: (sourcePaths: string[]) => void,
): LibraryPicker {
  const services = useServices();
  const { showToast } = useOverlays();
  const [isPicking, setIsPicking] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function pickPhotos(): Promise<void> {
    const result = await services.photoPicker.pickPhotos(
      MAX_PICKED_PHOTO_COUNT,
    );
    if (result.status === 'denied') {
      showToast({
        message: 'Photo access is off.',
        action: {
          label: 'Settings',
          onPress: services.systemUi.openAppSettings,
        },
      });
    } else if (result.status === 'picked' && isMountedRef.current) {
      onPick(result.paths);
    } else if (result.status === 'picked') {
      // The picker copies the files after it closes, and the screen was closed meanwhile.
      await Promise.all(
        result.paths.map(path => tryDeletePath(services, path)),
      );
    }
  }

  async function openLibrary(): Promise<void> {
    setIsPicking(true);
    try {
      await pickPhotos();
    } catch (error) {
      services.crashReporter.captureException(error);
      showToast({ message: 'We couldn’t open your photos. Please try again.' });
    }
    setIsPicking(false);
  }

  return { isPicking, openLibrary };
}

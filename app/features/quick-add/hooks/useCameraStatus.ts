import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@app/services/ServicesContext';

type CameraStatus =
  'requesting_permission' | 'denied' | 'starting' | 'ready' | 'failed';

type CameraState = {
  status: CameraStatus;
  handleReady(): void;
  handleError(error: unknown): void;
  restartCamera(): void;
  openSettings(): void;
};

/** Requests the camera permission on mount, and tracks whether the camera can capture. */
export function useCameraStatus(): CameraState {
  const { appLifecycle, crashReporter, photoPicker, systemUi } = useServices();
  const [status, setStatus] = useState<CameraStatus>('requesting_permission');
  const [isInSettings, setIsInSettings] = useState(false);

  const handleError = useCallback(
    (error: unknown) => {
      crashReporter.captureException(error);
      setStatus('failed');
    },
    [crashReporter],
  );

  useEffect(() => {
    if (status === 'requesting_permission') {
      photoPicker
        .requestCameraPermission()
        .then(
          permission =>
            setStatus(permission === 'granted' ? 'starting' : 'denied'),
          handleError,
        );
    }
  }, [status, photoPicker, handleError]);

  // Not on every foreground event: Android's permission dialog emits one, which would loop.
  useEffect(() => {
    if (isInSettings) {
      return appLifecycle.onForeground(() => {
        setIsInSettings(false);
        setStatus('requesting_permission');
      });
    }
  }, [isInSettings, appLifecycle]);

  return {
    status,
    handleReady: () => setStatus('ready'),
    handleError,
    restartCamera: () => setStatus('requesting_permission'),
    openSettings() {
      setIsInSettings(true);
      systemUi.openAppSettings();
    },
  };
}

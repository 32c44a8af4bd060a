import { CameraView as ExpoCameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';

import type { CameraViewProps } from '@app/services/photoServices';

import { toFilePath } from './fileUri';

export function CameraView({
  ref,
  flashMode,
  style,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const picture = await cameraRef.current?.takePictureAsync();
        return toFilePath(picture?.uri);
      },
    }),
    [],
  );

  return (
    <ExpoCameraView
      ref={cameraRef}
      mute
      // Keeps a landscape photo upright while the iOS rotation lock is on.
      responsiveOrientationWhenOrientationLocked
      flash={flashMode}
      style={style}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

import pLimit from 'p-limit';
import {
  type Dispatch,
  type ReactElement,
  useCallback,
  useRef,
  useState,
} from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BatchAction, PhotoBatch } from '@app/domain/photoBatch';
import type { CameraHandle } from '@app/services/photoServices';
import { useServices } from '@app/services/ServicesContext';
import { useTheme } from '@app/theme/ThemeProvider';

import { useCameraStatus } from '../hooks/useCameraStatus';
import type { LibraryPicker } from '../hooks/useLibraryPicker';
import type { PhotoImports } from '../hooks/usePhotoImports';
import { CameraHint } from './CameraHint';
import { CameraNotice } from './CameraNotice';
import { ImportStatus } from './ImportStatus';
import { RoundButton } from './RoundButton';
import { ShutterButton } from './ShutterButton';
import { ThumbnailStrip } from './ThumbnailStrip';
import { Viewfinder } from './Viewfinder';

type Props = {
  batch: PhotoBatch;
  imports: PhotoImports;
  libraryPicker: LibraryPicker;
  dispatch: Dispatch<BatchAction>;
};

export function CameraStep({
  batch,
  imports,
  libraryPicker,
  dispatch,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { hapticFeedback } = useServices();
  const camera = useCameraStatus();
  const cameraRef = useRef<CameraHandle>(null);
  const [enqueueCameraTask] = useState(() => pLimit(1));

  function takePhoto(): void {
    const cameraHandle = cameraRef.current;
    if (cameraHandle) {
      hapticFeedback.playImpact();
      imports.addPhoto(enqueueCameraTask(() => cameraHandle.capturePhoto()));
    }
  }

  // Selecting a photo unmounts the camera, which would abort the pending captures.
  const dispatchAfterCaptures = useCallback(
    (action: BatchAction) => enqueueCameraTask(dispatch, action),
    [enqueueCameraTask, dispatch],
  );

  return (
    <View
      style={[
        styles.step,
        { backgroundColor: colors.background, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View style={[styles.frame, { backgroundColor: colors.sheet }]}>
        {(camera.status === 'starting' || camera.status === 'ready') && (
          <Viewfinder
            ref={cameraRef}
            onReady={camera.handleReady}
            onError={camera.handleError}
          />
        )}
        {camera.status === 'denied' && (
          <CameraNotice
            title="Camera access is off"
            message="Allow it in Settings, or use photos you already have."
            action={{ label: 'Open Settings', onPress: camera.openSettings }}
            libraryPicker={libraryPicker}
          />
        )}
        {camera.status === 'failed' && (
          <CameraNotice
            title="The camera won’t start"
            message="You can still use photos you already have."
            action={{ label: 'Try again', onPress: camera.restartCamera }}
            libraryPicker={libraryPicker}
          />
        )}
        <ImportStatus
          photos={batch.photos}
          imports={imports}
          style={styles.importStatus}
        />
      </View>
      {batch.photos.length > 0 ? (
        <ThumbnailStrip batch={batch} dispatch={dispatchAfterCaptures} />
      ) : (
        <CameraHint />
      )}
      <View style={styles.controls}>
        <RoundButton
          label="Choose photos"
          icon="image-multiple-outline"
          isBusy={libraryPicker.isPicking}
          onPress={libraryPicker.openLibrary}
        />
        <ShutterButton
          isDisabled={camera.status !== 'ready'}
          onPress={takePhoto}
        />
        <RoundButton
          label="Name photos"
          icon="arrow-right"
          isPrimary
          isDisabled={batch.photos.length === 0}
          onPress={() => dispatchAfterCaptures({ type: 'naming_started' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, gap: 12 },
  frame: { flex: 1, overflow: 'hidden' },
  importStatus: { position: 'absolute', left: 8, right: 8, bottom: 8 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'space-around',
    width: '100%',
    maxWidth: 440,
    paddingBottom: 16,
  },
});

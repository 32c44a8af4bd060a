import { Image } from 'expo-image';
import {
  type ComponentType,
  type ReactElement,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraViewProps } from '@app/services/photoServices';
import type { MemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';
import { writeTemporaryFile } from '@dev/stand-ins/writeTemporaryFile';

import {
  getSamplePhotoUri,
  loadSamplePhoto,
  SAMPLE_PHOTO_NAMES,
} from '../samplePhotos';

/** A camera whose viewfinder shows a sample picture, and the next one after each capture. */
export function createCameraView(
  fileStorage: MemoryFileStorage,
): ComponentType<CameraViewProps> {
  let captureCount = 0;

  function getCurrentPhotoName(): string {
    const index = captureCount % SAMPLE_PHOTO_NAMES.length;
    return SAMPLE_PHOTO_NAMES[index] as string;
  }

  async function captureCurrentPhoto(): Promise<string> {
    const bytes = await loadSamplePhoto(getCurrentPhotoName());
    captureCount += 1;
    return writeTemporaryFile(fileStorage, bytes);
  }

  return function CameraView({
    ref,
    style,
    onReady,
    onError,
  }: CameraViewProps): ReactElement {
    const [photoName, setPhotoName] = useState(getCurrentPhotoName);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        const path = await captureCurrentPhoto();
        setPhotoName(getCurrentPhotoName());
        return path;
      },
    }));

    return (
      <View style={style}>
        <Image
          accessibilityLabel="Viewfinder"
          source={{ uri: getSamplePhotoUri(photoName) }}
          contentFit="cover"
          onLoad={onReady}
          onError={event => onError(new Error(event.error))}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  };
}

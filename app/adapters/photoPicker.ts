import { Camera } from 'expo-camera';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import type { PhotoPicker, PhotoPickResult } from '@app/services/photoServices';

import { fileStorage } from './fileStorage';
import { toFilePath } from './fileUri';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

function toPickResult({
  didCancel,
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): PhotoPickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode) {
    throw new Error(`Image picker failed with errorCode "${errorCode}"`, {
      cause: errorMessage,
    });
  }
  return { status: 'picked', paths: assets.map(({ uri }) => toFilePath(uri)) };
}

async function requestCameraPermission(): Promise<'granted' | 'denied'> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

async function takePhoto(): Promise<PhotoPickResult> {
  // `launchCamera` ignores a denial on iOS, and reports it as `others` on Android.
  if ((await requestCameraPermission()) === 'denied') {
    return { status: 'denied' };
  }
  return toPickResult(await launchCamera({ mediaType: 'photo' }));
}

async function listCopyPaths(): Promise<string[]> {
  const { cacheDirectory } = fileStorage;
  const fileNames = await fileStorage.listDirectory(cacheDirectory);
  return fileNames
    .filter(fileName => fileName.startsWith(ANDROID_COPY_PREFIX))
    .map(fileName => `${cacheDirectory}/${fileName}`);
}

/** On Android the library caches each original twice, GPS data included, and returns one copy. */
async function deleteUnreturnedCopies(retainedPaths: string[]): Promise<void> {
  const copyPaths = await listCopyPaths();
  await Promise.allSettled(
    copyPaths
      .filter(path => !retainedPaths.includes(path))
      .map(path => fileStorage.deletePath(path)),
  );
}

async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
  // The photos of an earlier pick may still be importing.
  const earlierPaths = await listCopyPaths();
  const result = toPickResult(
    await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount }),
  );
  if (result.status === 'picked') {
    await deleteUnreturnedCopies([...earlierPaths, ...result.paths]);
  }
  return result;
}

export const photoPicker: PhotoPicker = {
  requestCameraPermission,
  takePhoto,
  pickPhotos,
};

/// <reference types="expo/types/metro-require" />
import { Asset } from 'expo-asset';

const photoContext = require.context('../datasets/photos', false, /\.jpg$/);

const photoRequests = new Map<string, Promise<Uint8Array>>();

export const SAMPLE_PHOTO_NAMES = photoContext
  .keys()
  .map(key => key.slice('./'.length, -'.jpg'.length));

export function getSamplePhotoUri(photoName: string): string {
  return Asset.fromModule(photoContext(`./${photoName}.jpg`)).uri;
}

async function fetchSamplePhoto(photoName: string): Promise<Uint8Array> {
  const response = await fetch(getSamplePhotoUri(photoName));
  return new Uint8Array(await response.arrayBuffer());
}

/** Returns the same array for the same `photoName`, so many files can share its memory. */
export function loadSamplePhoto(photoName: string): Promise<Uint8Array> {
  const request = photoRequests.get(photoName) ?? fetchSamplePhoto(photoName);
  photoRequests.set(photoName, request);
  return request;
}

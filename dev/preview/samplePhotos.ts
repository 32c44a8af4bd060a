/// <reference types="expo/types/metro-require" />
import { Asset } from 'expo-asset';

const photoContext = require.context('../datasets/photos', false, /\.jpg$/);

const photoRequests = new Map<string, Promise<Uint8Array>>();

async function fetchSamplePhoto(photoName: string): Promise<Uint8Array> {
  const response = await fetch(
    Asset.fromModule(photoContext(`./${photoName}.jpg`)).uri,
  );
  return new Uint8Array(await response.arrayBuffer());
}

/** Returns the same array for the same `photoName`, so many files can share its memory. */
export function loadSamplePhoto(photoName: string): Promise<Uint8Array> {
  const request = photoRequests.get(photoName) ?? fetchSamplePhoto(photoName);
  photoRequests.set(photoName, request);
  return request;
}

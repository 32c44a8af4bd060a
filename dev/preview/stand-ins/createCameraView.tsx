import type { MemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';

// Not implemented yet.
export const createCameraView: (fileStorage: MemoryFileStorage) => () => null =
  () => () =>
    null;

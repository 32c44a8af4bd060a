import { subscribe, unzip, zip } from 'react-native-zip-archive';

import { zipArchiver } from './zipArchiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: async () => [
    { path: 'photos/', size: 0, compressedSize: 0, isDirectory: true },
    {
      path: 'photos/a.jpg',
      size: 900,
      compressedSize: 880,
      isDirectory: false,
    },
  ],
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const removeSubscription = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(subscribe).mockReturnValue({ remove: removeSubscription });
});

it('archives sourceDirectory at the fastest compression level', async () => {
  await zipArchiver.createArchive('/cache/staging', '/cache/a.zip', jest.fn());

  expect(zip).toHaveBeenCalledWith('/cache/staging', '/cache/a.zip', 1);
});

it('lists only files, with their uncompressed sizes', async () => {
  expect(await zipArchiver.listEntries('/cache/a.zip')).toEqual([
    { path: 'photos/a.jpg', uncompressedByteCount: 900 },
  ]);
});

it('reports a progress event that names no archive', async () => {
  const onProgress = jest.fn();
  jest
    .mocked(unzip)
    .mockImplementationOnce(async (_archivePath, outputDirectory) => {
      const [emitProgress] = jest.mocked(subscribe).mock.calls[0];
      emitProgress({ progress: 0.5, filePath: '' });
      return outputDirectory;
    });

  await zipArchiver.extractArchive('/cache/a.zip', '/cache/output', onProgress);

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

it('unsubscribes from progress when the extraction fails', async () => {
  jest.mocked(unzip).mockRejectedValueOnce(new Error('corrupt archive'));

  await expect(
    zipArchiver.extractArchive('/cache/a.zip', '/cache/output', jest.fn()),
  ).rejects.toThrow('corrupt archive');

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});

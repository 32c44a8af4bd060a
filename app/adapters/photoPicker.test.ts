import { Camera, type PermissionResponse } from 'expo-camera';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { photoPicker } from './photoPicker';

const mockCacheFileNames = new Set<string>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  readDir: async () => [...mockCacheFileNames].map(name => ({ name })),
  unlink: async (path: string) =>
    mockCacheFileNames.delete(path.replace('/cache/', '')),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const RETURNED_COPY = 'rn_image_picker_lib_temp_returned.jpg';

function setCameraPermission(isGranted: boolean) {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: isGranted } as PermissionResponse);
}

function mockPickThatAlsoCreates(fileName: string) {
  jest.mocked(launchImageLibrary).mockImplementation(async () => {
    mockCacheFileNames.add(RETURNED_COPY).add(fileName);
    return { assets: [{ uri: `file:///cache/${RETURNED_COPY}` }] };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockCacheFileNames.clear();
  setCameraPermission(true);
});

describe('takePhoto', () => {
  it('returns the path of the photo', async () => {
    jest
      .mocked(launchCamera)
      .mockResolvedValue({ assets: [{ uri: 'file:///tmp/a%20b.jpg' }] });

    expect(await photoPicker.takePhoto()).toEqual({
      status: 'picked',
      paths: ['/tmp/a b.jpg'],
    });
  });

  it('reports a denied permission without opening the camera', async () => {
    setCameraPermission(false);

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('rejects when the camera is unavailable', async () => {
    jest
      .mocked(launchCamera)
      .mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(photoPicker.takePhoto()).rejects.toThrow('camera_unavailable');
  });
});

describe('pickPhotos', () => {
  it('limits the selection to maxCount', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    await photoPicker.pickPhotos(30);

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 30,
    });
  });

  it('reports a cancelled picker', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await photoPicker.pickPhotos(1)).toEqual({ status: 'cancelled' });
  });

  it('reports the permission error as a denial', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ errorCode: 'permission' });

    expect(await photoPicker.pickPhotos(1)).toEqual({ status: 'denied' });
  });

  it('deletes the copy that the library does not return', async () => {
    mockPickThatAlsoCreates('rn_image_picker_lib_temp_unreturned.jpg');

    await photoPicker.pickPhotos(1);

    expect([...mockCacheFileNames]).toEqual([RETURNED_COPY]);
  });

  it('keeps the copy from an earlier pick', async () => {
    mockCacheFileNames.add('rn_image_picker_lib_temp_earlier.jpg');
    mockPickThatAlsoCreates('rn_image_picker_lib_temp_unreturned.jpg');

    await photoPicker.pickPhotos(1);

    expect(mockCacheFileNames).toContain(
      'rn_image_picker_lib_temp_earlier.jpg',
    );
  });

  it('keeps an unrelated file that appears during the pick', async () => {
    mockPickThatAlsoCreates('backup.zip');

    await photoPicker.pickPhotos(1);

    expect(mockCacheFileNames).toContain('backup.zip');
  });
});

import {
  ImageManipulator,
  type ImageManipulatorContext,
} from 'expo-image-manipulator';

import { imageResizer } from './imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width = 4032, height = 3024) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' })),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReset()
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { context, image };
}

function resizeImage() {
  return imageResizer.resizeImage('/tmp/source.heic', {
    maxLongEdge: 1280,
    jpegQuality: 0.7,
  });
}

it.each([
  [4032, 3024, { width: 1280 }],
  [3024, 4032, { height: 1280 }],
])(
  'passes only the long edge of a %i × %i image',
  async (width, height, expectedSize) => {
    const { context } = mockSourceImage(width, height);

    await resizeImage();

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  },
);

it('does not upscale a small image', async () => {
  const { context } = mockSourceImage(800, 600);

  await resizeImage();

  expect(context.resize).not.toHaveBeenCalled();
});

it('saves a JPEG at jpegQuality', async () => {
  const { image } = mockSourceImage();

  await resizeImage();

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.7,
  });
});

it('converts between paths and file URIs', async () => {
  mockSourceImage();

  expect(await resizeImage()).toBe('/cache/resized.jpg');
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
    'file:///tmp/source.heic',
  );
});

it('releases every native object when saving fails', async () => {
  const { context, image } = mockSourceImage();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(resizeImage()).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalledTimes(
    context.renderAsync.mock.calls.length,
  );
  expect(context.release).toHaveBeenCalledTimes(1);
});

it('releases one image before it decodes the next', async () => {
  const { context } = mockSourceImage();

  await Promise.all([resizeImage(), resizeImage()]);

  const [firstReleaseIndex] = context.release.mock.invocationCallOrder;
  const [, secondDecodeIndex] = jest.mocked(ImageManipulator.manipulate).mock
    .invocationCallOrder;
  expect(firstReleaseIndex).toBeLessThan(secondDecodeIndex);
});

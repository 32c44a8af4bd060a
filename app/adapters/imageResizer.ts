import {
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
} from 'expo-image-manipulator';
import pLimit from 'p-limit';

import type { ImageResizer, ResizeOptions } from '@app/services/photoServices';

import { toFilePath, toFileUri } from './fileUri';

async function limitLongEdge(
  context: ImageManipulatorContext,
  maxLongEdge: number,
): Promise<void> {
  const sourceImage = await context.renderAsync();
  const { width, height } = sourceImage;
  sourceImage.release();
  // `resize` also upscales, and keeps the aspect ratio only when given one dimension.
  if (Math.max(width, height) > maxLongEdge) {
    context.resize(
      width >= height ? { width: maxLongEdge } : { height: maxLongEdge },
    );
  }
}

async function resizeImage(
  sourcePath: string,
  { maxLongEdge, jpegQuality }: ResizeOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(toFileUri(sourcePath));
  try {
    await limitLongEdge(context, maxLongEdge);
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality })
      .finally(() => image.release());
    return toFilePath(uri);
  } finally {
    context.release();
  }
}

// The library decodes at full size, so concurrent photos could exhaust memory.
const enqueueResize = pLimit(1);

export const imageResizer: ImageResizer = {
  resizeImage: (sourcePath, options) =>
    enqueueResize(() => resizeImage(sourcePath, options)),
};

import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type PhotoPickResult =
  /** `paths` are temporary copies, which the caller deletes. */
  | { status: 'picked'; paths: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export type PhotoPicker = {
  requestCameraPermission(): Promise<'granted' | 'denied'>;
  /** Requests the camera permission, then opens the system camera. */
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
};

export type ResizeOptions = {
  /** In pixels. A smaller image is not upscaled. */
  maxLongEdge: number;
  /** From 0 to 1. */
  jpegQuality: number;
};

export type ImageResizer = {
  /** Returns the path of a new temporary JPEG, and leaves `sourcePath` as it is. */
  resizeImage(sourcePath: string, options: ResizeOptions): Promise<string>;
};

export type FlashMode = 'auto' | 'on' | 'off';

export type CameraHandle = {
  /** Returns the path of a temporary file, which the caller deletes. Calls must not overlap. */
  capturePhoto(): Promise<string>;
};

export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  flashMode: FlashMode;
  style: StyleProp<ViewStyle>;
  /** `capturePhoto` may be called only after this. */
  onReady(): void;
  onError(error: Error): void;
};

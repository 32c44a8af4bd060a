import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle } from '@app/services/photoServices';

import { CameraView } from './CameraView';

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  return {
    CameraView: class extends Component {
      takePictureAsync = async () => ({ uri: 'file:///cache/Camera/1.jpg' });
      render = () => null;
    },
  };
});

function renderCamera() {
  const props = {
    ref: createRef<CameraHandle>(),
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  render(<CameraView {...props} flashMode="auto" style={null} />);
  return { ...props, nativeCamera: screen.UNSAFE_getByType(ExpoCameraView) };
}

it('returns the path of a captured photo', async () => {
  const { ref } = renderCamera();

  expect(await ref.current?.capturePhoto()).toBe('/cache/Camera/1.jpg');
});

it('applies flashMode', () => {
  expect(renderCamera().nativeCamera.props.flash).toBe('auto');
});

it('orients photos by the accelerometer', () => {
  const { props } = renderCamera().nativeCamera;

  expect(props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

it('reports that the camera is ready', () => {
  const { nativeCamera, onReady } = renderCamera();

  fireEvent(nativeCamera, 'cameraReady');

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('reports a mount failure as an Error', () => {
  const { nativeCamera, onError } = renderCamera();

  fireEvent(nativeCamera, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});

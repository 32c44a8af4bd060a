import { screen } from '@testing-library/react-native';

import { loadAllItems } from '@app/db/repositories/itemRepository';
import { submitName, takePhotos } from '@test/quickAddActions';
import {
  choosePhotos,
  listItemNames,
  renderCameraStep,
  renderDeniedCamera,
} from '@test/quickAddScreens';
import { suspendNextCall } from '@test/suspendNextCall';
import { failNextCommit, listPhotoFiles } from '@test/testContext';
import { flushUpdates, pressButton } from '@test/userActions';

describe('camera', () => {
  it('stores one photo per tap', async () => {
    const { services } = await renderCameraStep();

    await takePhotos(3);

    expect(await listPhotoFiles(services)).toHaveLength(3);
  });

  it('queues a tap until the previous capture has finished', async () => {
    const { services } = await renderCameraStep();
    const resumeCapture = suspendNextCall(services.capturePhoto);
    await takePhotos(2);
    expect(services.capturePhoto).toHaveBeenCalledTimes(1);

    await resumeCapture();

    expect(services.capturePhoto).toHaveBeenCalledTimes(2);
  });

  it('stays mounted until a pending capture has finished', async () => {
    const { services } = await renderCameraStep();
    const resumeCapture = suspendNextCall(services.capturePhoto);
    await takePhotos(1);
    await pressButton('Name photos');
    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();

    await resumeCapture();

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  it('passes the selected flash mode to the camera', async () => {
    const { services } = await renderCameraStep();

    await pressButton('Flash: automatic');

    expect(screen.UNSAFE_getByType(services.CameraView).props.flashMode).toBe(
      'on',
    );
  });

  it('reports a failed capture', async () => {
    const { services } = await renderCameraStep();
    services.capturePhoto.mockRejectedValueOnce(new Error('Capture failed'));

    await takePhotos(1);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'We couldn’t add 1 photo.',
    );
  });

  it('starts on return from granting the permission in Settings', async () => {
    const { services } = await renderDeniedCamera();

    await pressButton('Open Settings');
    await flushUpdates(() => services.appLifecycle.emitForeground());

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('does not repeat a denied permission request on foreground', async () => {
    const { services } = await renderDeniedCamera();

    await flushUpdates(() => services.appLifecycle.emitForeground());

    expect(services.photoPicker.requestCameraPermission).toHaveBeenCalledTimes(
      1,
    );
  });
});

describe('library', () => {
  it('allows up to 100 photos', async () => {
    const { services } = await renderCameraStep();

    await pressButton('Choose photos');

    expect(services.photoPicker.pickPhotos).toHaveBeenCalledWith(100);
  });

  it('works with the camera permission denied', async () => {
    const { database } = await renderDeniedCamera();

    await pressButton('Choose from library');
    await submitName('Scarf');

    expect(await listItemNames(database)).toEqual(['Scarf']);
  });

  it('works after the camera fails to start', async () => {
    const { services, database } = await renderCameraStep();
    const { onError } = screen.UNSAFE_getByType(services.CameraView).props;
    await flushUpdates(() => onError(new Error('No camera')));

    await pressButton('Choose from library');
    await submitName('Scarf');

    expect(await listItemNames(database)).toEqual(['Scarf']);
  });

  it('explains a denied library permission', async () => {
    const { services } = await renderCameraStep();
    services.photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'denied' });

    await pressButton('Choose photos');

    expect(screen.getByRole('alert')).toHaveTextContent(/Photo access is off/);
  });
});

describe('import', () => {
  it('resizes one photo at a time', async () => {
    const { services } = await renderCameraStep();
    suspendNextCall(services.imageResizer.resizeImage);

    await choosePhotos(services, 3);

    expect(services.imageResizer.resizeImage).toHaveBeenCalledTimes(1);
  });

  it('shows its progress', async () => {
    const { services } = await renderCameraStep();
    const resumeFirstResize = suspendNextCall(
      services.imageResizer.resizeImage,
    );
    suspendNextCall(services.imageResizer.resizeImage);
    await choosePhotos(services, 4);

    await resumeFirstResize();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 25,
    });
  });

  it('continues after a photo that fails to decode', async () => {
    const { services, database } = await renderCameraStep();
    services.imageResizer.resizeImage.mockRejectedValueOnce(
      new Error('Decoding failed'),
    );

    await choosePhotos(services, 3);
    await pressButton('Done');

    expect(await loadAllItems(database)).toHaveLength(2);
  });

  it('explains a photo that fails on a full disk', async () => {
    const { database } = await renderCameraStep();
    failNextCommit(database);

    await takePhotos(1);

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  });

  it('does not delay a save until the remaining photos are imported', async () => {
    const { services, database } = await renderCameraStep();
    const resumeFirstResize = suspendNextCall(
      services.imageResizer.resizeImage,
    );
    const resumeSecondResize = suspendNextCall(
      services.imageResizer.resizeImage,
    );
    suspendNextCall(services.imageResizer.resizeImage);
    await choosePhotos(services, 3);
    await resumeFirstResize();

    await submitName('Scarf');
    await resumeSecondResize();

    expect(await listItemNames(database)).toEqual(['Scarf']);
  });
});

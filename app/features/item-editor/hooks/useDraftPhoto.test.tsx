import { screen } from '@testing-library/react-native';

import { loadAllItems } from '@app/db/repositories/itemRepository';
import { createPhotoPath } from '@app/domain/photoPath';
import { createPendingPromise } from '@test/createPendingPromise';
import {
  getPhotoUri,
  renderItemEditor,
  renderNewItemEditor,
} from '@test/itemScreens';
import { restartApp } from '@test/renderApp';
import { suspendNextCall } from '@test/suspendNextCall';
import { listPhotoFiles } from '@test/testContext';
import { discardChanges, fillField, pressButton } from '@test/userActions';

describe('a denied permission', () => {
  it.each([
    ['Take photo', 'takePhoto', /^Camera access is off/],
    ['Choose photo', 'pickPhotos', /^Photo access is off/],
  ])(
    'is explained after %s',
    async (buttonName, methodName, expectedMessage) => {
      const { services } = await renderNewItemEditor();
      services.photoPicker[methodName].mockResolvedValue({ status: 'denied' });

      await pressButton(buttonName);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    },
  );

  it('offers the system settings', async () => {
    const { services } = await renderNewItemEditor();
    services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Take photo');
    await pressButton('Settings');

    expect(services.systemUi.openAppSettings).toHaveBeenCalled();
  });

  it('still lets the item be saved', async () => {
    const { services, database } = await renderNewItemEditor();
    services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });
    await pressButton('Take photo');

    await fillField('Name', 'Wool coat');
    await pressButton('Save');

    expect(await loadAllItems(database)).toMatchObject([{ photoPath: null }]);
  });
});

describe('a failed photo', () => {
  it.each([
    ['photoPicker', 'takePhoto'],
    ['imageResizer', 'resizeImage'],
  ])(
    'keeps the previous photo when %s.%s rejects',
    async (serviceName, methodName) => {
      const { services, item } = await renderItemEditor({
        photoPath: createPhotoPath(),
      });
      services[serviceName][methodName].mockRejectedValue(new Error('Failed'));

      await pressButton('Take photo');

      expect(screen.getByRole('alert')).toHaveTextContent(
        /^We couldn’t save that photo/,
      );
      expect(getPhotoUri()).toContain(item.photoPath);
    },
  );
});

describe('a slow photo', () => {
  it('makes one item, with the photo, from two taps on Save', async () => {
    const { services, database } = await renderNewItemEditor();
    await fillField('Name', 'Wool coat');
    const resumeResize = suspendNextCall(services.imageResizer.resizeImage);
    await pressButton('Take photo');

    await pressButton('Save');
    await pressButton('Save');
    await resumeResize();

    const [photoPath] = await listPhotoFiles(services);
    expect(await loadAllItems(database)).toMatchObject([{ photoPath }]);
  });

  it('makes no item when the form is discarded after Save', async () => {
    const { services, database } = await renderNewItemEditor();
    await fillField('Name', 'Wool coat');
    const resumeResize = suspendNextCall(services.imageResizer.resizeImage);
    await pressButton('Take photo');
    await pressButton('Save');

    await discardChanges();
    await resumeResize();

    expect(await loadAllItems(database)).toEqual([]);
  });

  it('leaves no file when it arrives after the editor has closed', async () => {
    const { services } = await renderNewItemEditor();
    const resumePicker = suspendNextCall(services.photoPicker.pickPhotos);
    await pressButton('Choose photo');

    await discardChanges();
    await resumePicker();

    expect(await listPhotoFiles(services)).toEqual([]);
  });
});

describe('photo files', () => {
  it('keeps only the latest after replacing a photo twice', async () => {
    const { services, database, item } = await renderItemEditor({
      photoPath: createPhotoPath(),
    });

    await pressButton('Take photo');
    await pressButton('Choose photo');
    await pressButton('Save');

    const [{ photoPath }] = await loadAllItems(database);
    expect(photoPath).not.toBe(item.photoPath);
    expect(await listPhotoFiles(services)).toEqual([photoPath]);
  });

  it('keeps none after removing the photo', async () => {
    const { services } = await renderItemEditor({
      photoPath: createPhotoPath(),
    });

    await pressButton('Remove photo');
    await pressButton('Save');

    expect(await listPhotoFiles(services)).toEqual([]);
  });

  it('keeps only the original after cancelling a replacement', async () => {
    const { services, item } = await renderItemEditor({
      photoPath: createPhotoPath(),
    });
    await pressButton('Take photo');

    await discardChanges();

    expect(await listPhotoFiles(services)).toEqual([item.photoPath]);
  });

  it('keeps the new one when the user declines to discard it', async () => {
    const { services } = await renderNewItemEditor();
    await pressButton('Take photo');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(await listPhotoFiles(services)).toHaveLength(1);
  });
});

describe('after the process is killed', () => {
  it('restores the form that opened the camera', async () => {
    const { services } = await renderNewItemEditor();
    await fillField('Name', 'Wool coat');
    services.photoPicker.takePhoto.mockReturnValue(createPendingPromise());
    await pressButton('Take photo');

    await restartApp(services);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wool coat');
  });

  it('saves a restored edit and its photo to the same item', async () => {
    const { services, item } = await renderItemEditor();
    await pressButton('Take photo');
    const [photoPath] = await listPhotoFiles(services);

    const { database } = await restartApp(services);
    await pressButton('Save');

    expect(await loadAllItems(database)).toMatchObject([
      { id: item.id, photoPath },
    ]);
  });

  it.each(['Save', 'Cancel'])(
    'restores nothing if the editor was closed with %s',
    async buttonName => {
      const { services } = await renderItemEditor();
      services.photoPicker.takePhoto.mockResolvedValue({ status: 'cancelled' });
      await pressButton('Take photo');
      await pressButton(buttonName);

      await restartApp(services);

      expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
    },
  );
});

import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@app/constants/gestures';
import { loadAllItems } from '@app/db/repositories/itemRepository';
import { resolvePhotoPath } from '@app/domain/photoPath';
import { CLOSET } from '@test/factories';
import { openQuickAdd, submitName, takePhotos } from '@test/quickAddActions';
import {
  choosePhotos,
  listImageFiles,
  listItemNames,
  renderCameraStep,
  renderNamingStep,
} from '@test/quickAddScreens';
import { restartApp } from '@test/renderApp';
import { suspendNextCall } from '@test/suspendNextCall';
import { failNextCommit, listPhotoFiles } from '@test/testContext';
import {
  advanceTimers,
  discardChanges,
  fillField,
  pressButton,
  pressRadio,
} from '@test/userActions';

describe('naming', () => {
  it('saves an item as soon as it is named', async () => {
    const { database } = await renderNamingStep(2);

    await fillField('Name', 'Scarf');
    await pressButton('Next');

    expect(await loadAllItems(database)).toMatchObject([
      { name: 'Scarf', spaceId: CLOSET.id, status: 'stored' },
    ]);
  });

  it('saves the name with the selected photo', async () => {
    const { services, database } = await renderNamingStep(3);
    const { readText, documentDirectory } = services.fileStorage;

    await pressRadio('Photo 2, unnamed');
    await submitName('Scarf');

    const [{ photoPath }] = await loadAllItems(database);
    expect(await readText(resolvePhotoPath(documentDirectory, photoPath))).toBe(
      'image 2',
    );
  });

  it('applies a status to one item only', async () => {
    const { database } = await renderNamingStep(2);

    await pressRadio('Keepsake');
    await submitName('Scarf');
    await submitName('Hat');

    expect(await loadAllItems(database)).toMatchObject([
      { status: 'keepsake' },
      { status: 'stored' },
    ]);
  });

  it('keeps the keyboard open by reusing an input that does not blur', async () => {
    await renderNamingStep(2);
    const input = screen.getByLabelText('Name');

    await submitName('Scarf');

    expect(input).toBeOnTheScreen();
    expect(input).toHaveProp('submitBehavior', 'submit');
  });

  it('accepts the next name while the previous save is pending', async () => {
    const { services } = await renderCameraStep();
    const resumeResize = suspendNextCall(services.imageResizer.resizeImage);
    await choosePhotos(services, 2);

    await submitName('Scarf');
    await fillField('Name', 'Hat');
    await resumeResize();

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hat');
  });

  it('closes with a summary after the last name', async () => {
    await renderNamingStep(1);

    await submitName('Scarf');

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Added 1 item to Closet.',
    );
  });

  it.each([
    ['a blank name', '  ', /Type a name/],
    ['a name of 61 characters', 'x'.repeat(61), /60 characters or fewer/],
  ])('rejects %s', async (_description, name, expectedMessage) => {
    const { database } = await renderNamingStep(2);

    await submitName(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await loadAllItems(database)).toEqual([]);
  });

  it('returns to the typed name after a failed save', async () => {
    const { database } = await renderNamingStep(2);
    failNextCommit(database);

    await submitName('Scarf');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Scarf');
  });

  it('renames a saved item from its thumbnail', async () => {
    const { database } = await renderNamingStep(2);
    await submitName('Scraf');

    await pressRadio('Photo 1, Scraf');
    await submitName('Scarf');

    expect(await listItemNames(database)).toEqual(['Scarf']);
  });

  it('deletes the file of a removed photo', async () => {
    const { services } = await renderNamingStep(2);

    await pressButton('Remove photo');

    expect(listImageFiles(services)).toHaveLength(1);
  });

  it('removes one photo on a double tap', async () => {
    const { services } = await renderNamingStep(3);

    await pressButton('Remove photo');
    await pressButton('Remove photo');

    expect(listImageFiles(services)).toHaveLength(2);
  });

  it('removes another photo after the double-tap timeout', async () => {
    const { services } = await renderNamingStep(3);
    await pressButton('Remove photo');
    await advanceTimers(DOUBLE_TAP_TIMEOUT_MS);

    await pressButton('Remove photo');

    expect(listImageFiles(services)).toHaveLength(1);
  });

  it('returns to the camera when the only photo is removed', async () => {
    await renderNamingStep(1);

    await pressButton('Remove photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('keeps the photos while more are taken', async () => {
    await renderNamingStep(2);

    await pressButton('Add more photos');
    await takePhotos(1);
    await pressButton('Name photos');

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });
});

describe('Done', () => {
  it('saves the typed name, and default names for the rest', async () => {
    const { database } = await renderNamingStep(3);
    await fillField('Name', 'Scarf');

    await pressButton('Done');

    expect(await listItemNames(database)).toEqual([
      'Scarf',
      'Unnamed item 2',
      'Unnamed item 3',
    ]);
  });

  it('waits for the photos that are being imported', async () => {
    const { services, database } = await renderCameraStep();
    const resumeResize = suspendNextCall(services.imageResizer.resizeImage);
    await choosePhotos(services, 2);

    await pressButton('Done');
    await resumeResize();

    expect(await loadAllItems(database)).toMatchObject([
      { photoPath: expect.any(String) },
      { photoPath: expect.any(String) },
    ]);
  });

  it('can be repeated after a failed save', async () => {
    const { database } = await renderNamingStep(2);
    failNextCommit(database);
    await pressButton('Done');

    await pressButton('Done');

    expect(await loadAllItems(database)).toHaveLength(2);
  });
});

describe('Cancel', () => {
  it('closes without asking if there are no photos', async () => {
    await renderCameraStep();

    await pressButton('Cancel');

    expect(screen.getByText('No items here yet.')).toBeOnTheScreen();
  });

  it('keeps the photos if the user declines', async () => {
    const { services } = await renderNamingStep(2);

    await pressButton('Cancel');
    await pressButton('Keep going');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(await listPhotoFiles(services)).toHaveLength(2);
  });

  it('deletes only the unnamed photos', async () => {
    const { services, database } = await renderNamingStep(3);
    await submitName('Scarf');

    await discardChanges();

    const [{ photoPath }] = await loadAllItems(database);
    expect(await listPhotoFiles(services)).toEqual([photoPath]);
  });

  it('leaves no file of the photos that are being imported', async () => {
    const { services } = await renderCameraStep();
    const resumeResize = suspendNextCall(services.imageResizer.resizeImage);
    await choosePhotos(services, 3);

    await discardChanges();
    await resumeResize();

    expect(listImageFiles(services)).toEqual([]);
  });

  it('leaves no file of a pending capture', async () => {
    const { services } = await renderCameraStep();
    const resumeCapture = suspendNextCall(services.capturePhoto);
    await takePhotos(1);

    await discardChanges();
    await resumeCapture();

    expect(listImageFiles(services)).toEqual([]);
  });

  it('leaves no file of a pending library selection', async () => {
    const { services } = await renderCameraStep();
    const resumePicker = suspendNextCall(services.photoPicker.pickPhotos);
    await pressButton('Choose photos');

    await pressButton('Cancel');
    await resumePicker();

    expect(listImageFiles(services)).toEqual([]);
  });

  it('stops a Done that is waiting for imports', async () => {
    const { services, database } = await renderCameraStep();
    const resumeResize = suspendNextCall(services.imageResizer.resizeImage);
    await choosePhotos(services, 2);
    await pressButton('Done');

    await discardChanges();
    await resumeResize();

    expect(await loadAllItems(database)).toEqual([]);
  });
});

describe('after the app is killed', () => {
  async function killAppWithTwoUnnamedPhotos() {
    const { services } = await renderNamingStep(3);
    await submitName('Scarf');
    return restartApp(services);
  }

  it('offers the unnamed photos on Space Detail', async () => {
    await killAppWithTwoUnnamedPhotos();

    await pressButton(/^Closet/);
    await pressButton(/^2 photos need names/);

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('resumes with the same photo files when Quick Add is reopened', async () => {
    const { services, database } = await killAppWithTwoUnnamedPhotos();

    await openQuickAdd();
    await pressButton('Done');

    const photoPaths = (await loadAllItems(database)).map(
      item => item.photoPath,
    );
    expect(photoPaths).toHaveLength(3);
    expect(photoPaths).toEqual(await listPhotoFiles(services));
  });
});

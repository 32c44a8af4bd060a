import { addDraftPhoto } from '@test/addDraftPhoto';
import { listPhotoFiles, openTestContext } from '@test/testContext';

it('resizes a photo to a long edge of 1280 at quality 0.7', async () => {
  const context = await openTestContext();

  await addDraftPhoto(context);

  expect(context.imageResizer.resizeImage).toHaveBeenCalledWith(
    expect.any(String),
    { maxLongEdge: 1280, jpegQuality: 0.7 },
  );
});

it('leaves no temporary file in the cache', async () => {
  const context = await openTestContext();

  await addDraftPhoto(context);

  expect(
    await context.fileStorage.listDirectory(context.fileStorage.cacheDirectory),
  ).toEqual([]);
});

it('deletes the photo that a newer one replaces', async () => {
  const context = await openTestContext();
  await addDraftPhoto(context);

  const photoPath = await addDraftPhoto(context);

  expect(await listPhotoFiles(context)).toEqual([photoPath]);
});

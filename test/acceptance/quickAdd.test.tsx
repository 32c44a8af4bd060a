import { loadAllItems } from '@app/db/repositories/itemRepository';
import { CLOSET } from '@test/factories';
import { openQuickAdd, submitName, takePhotos } from '@test/quickAddActions';
import { renderApp } from '@test/renderApp';
import { countTaps } from '@test/tapCounter';
import { pressButton } from '@test/userActions';

it('logs 60 items with photos and names in at most 2 taps an item, plus 4', async () => {
  const { database } = await renderApp({ spaces: [CLOSET] });
  const names = Array.from({ length: 60 }, (_, index) => `Shirt ${index}`);

  const tapCount = await countTaps(async () => {
    await openQuickAdd();
    await takePhotos(names.length);
    await pressButton('Name photos');
    for (const name of names) {
      await submitName(name);
    }
  });

  expect(tapCount).toBeLessThanOrEqual(2 * names.length + 4);
  expect(await loadAllItems(database)).toMatchObject(
    names.map(name => ({ name, photoPath: expect.any(String) })),
  );
});

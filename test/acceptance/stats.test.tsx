import { screen } from '@testing-library/react-native';

import { buildItem } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { openTab } from '@test/userActions';

it('check 10: Stats shows the bar of a space and the donut by status', async () => {
  await renderApp({
    items: [buildItem(), buildItem(), buildItem({ status: 'to_organize' })],
  });

  await openTab('Stats');

  expect(
    screen.getByRole('button', {
      name: 'Closet, 3 items, 2 Stored, 1 To organize',
    }),
  ).toHaveTextContent('Closet3');
  expect(
    screen.getByRole('img', {
      name: 'By status: 3 items, 2 Stored, 1 To organize',
    }),
  ).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildItem } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { openTab, pressButton } from '@test/userActions';

it('hides the root toast when a modal opens', async () => {
  await renderApp({ items: [buildItem()] });
  await openTab('Items');
  await pressButton(/^Wool coat/);
  await pressButton('Used today');
  const toast = screen.getByText(/marked used today/);

  await pressButton('Edit');

  expect(toast).not.toBeOnTheScreen();
});

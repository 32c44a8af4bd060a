import { buildItem, CLOSET, DESK, KITCHEN } from '@test/factories';

import { formatSharedList } from './formatSharedList';

it('lists items by name under the spaces that hold them', () => {
  const items = [
    buildItem({ name: 'Pan', spaceId: KITCHEN.id }),
    buildItem({ name: 'Scarf' }),
    buildItem({ name: 'hat' }),
  ];

  expect(formatSharedList(items, [CLOSET, DESK, KITCHEN])).toBe(
    'Closet\n• hat\n• Scarf\n\nKitchen\n• Pan',
  );
});

it('includes the quantity and the container', () => {
  const item = buildItem({
    name: 'Socks',
    quantity: 6,
    containerName: 'Box 2',
  });

  expect(formatSharedList([item], [CLOSET])).toBe(
    'Closet\n• Socks × 6 (Box 2)',
  );
});

it('omits the memo and the price', () => {
  const item = buildItem({
    name: 'Safe',
    memo: 'Code 1234',
    unitPrice: 90_000,
  });

  expect(formatSharedList([item], [CLOSET])).toBe('Closet\n• Safe');
});

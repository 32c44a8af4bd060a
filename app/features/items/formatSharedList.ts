import { formatCount } from '@app/domain/formatting';
import type { Item } from '@app/domain/item';
import type { Space } from '@app/domain/space';
import { compareNames } from '@app/domain/text';

function formatItemLine({ name, quantity, containerName }: Item): string {
  const quantityText = quantity > 1 ? ` × ${formatCount(quantity)}` : '';
  const containerText = containerName === '' ? '' : ` (${containerName})`;
  return `• ${name}${quantityText}${containerText}`;
}

/** Lists `items` by name under their spaces. Memos and prices stay private. */
export function formatSharedList(items: Item[], spaces: Space[]): string {
  return spaces
    .flatMap(space => {
      const lines = items
        .filter(item => item.spaceId === space.id)
        .sort((left, right) => compareNames(left.name, right.name))
        .map(formatItemLine);
      return lines.length > 0 ? [space.name, ...lines].join('\n') : [];
    })
    .join('\n\n');
}

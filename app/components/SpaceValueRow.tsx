import type { ReactElement } from 'react';

import type { Space } from '@app/domain/space';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

type Props = { space: Space; isExpanded?: boolean; onPress(): void };

/** Shows the space of an item. */
export function SpaceValueRow({
  space,
  isExpanded,
  onPress,
}: Props): ReactElement {
  return (
    <ListRow
      title="Space"
      value={space.name}
      valueIcon={
        <IconTile icon={space.icon} colorHex={space.colorHex} size={24} />
      }
      hasChevron
      isExpanded={isExpanded}
      onPress={onPress}
    />
  );
}

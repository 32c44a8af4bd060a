import type { ReactElement } from 'react';

import type { Space } from '@app/domain/space';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

type Props = {
  space: Space;
  isSelected?: boolean;
  onSelect(spaceId: string): void;
};

export function SpaceOptionRow({
  space,
  isSelected,
  onSelect,
}: Props): ReactElement {
  return (
    <ListRow
      title={space.name}
      leading={<IconTile icon={space.icon} colorHex={space.colorHex} />}
      isSelected={isSelected}
      onPress={() => onSelect(space.id)}
    />
  );
}

import type { ReactElement } from 'react';

import type { Space } from '@app/domain/space';

import { DropdownButton } from './DropdownButton';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { useOverlays } from './overlays/OverlayContext';
import { SheetLayout } from './overlays/SheetLayout';
import { SpaceOptionRow } from './SpaceOptionRow';

const ALL_SPACES_LABEL = 'All spaces';

type Props = {
  spaces: Space[];
  /** Null means every space. */
  spaceId: string | null;
  hasBackground?: boolean;
  onChange(spaceId: string | null): void;
};

export function SpaceFilterButton({
  spaces,
  spaceId,
  hasBackground,
  onChange,
}: Props): ReactElement {
  const { showSheet } = useOverlays();
  const selectedSpace = spaces.find(space => space.id === spaceId);

  async function selectSpace(): Promise<void> {
    const nextSpaceId = await showSheet<string | null>(closeSheet => (
      <SheetLayout title="Show items from">
        <ListSection separatorInset="icon">
          <ListRow
            title={ALL_SPACES_LABEL}
            leading={<IconTile icon="view-grid" />}
            isSelected={!selectedSpace}
            onPress={() => closeSheet(null)}
          />
          {spaces.map(space => (
            <SpaceOptionRow
              key={space.id}
              space={space}
              isSelected={space === selectedSpace}
              onSelect={closeSheet}
            />
          ))}
        </ListSection>
      </SheetLayout>
    ));
    if (nextSpaceId !== undefined) {
      onChange(nextSpaceId);
    }
  }

  return (
    <DropdownButton
      label="Space"
      value={selectedSpace?.name ?? ALL_SPACES_LABEL}
      hasBackground={hasBackground}
      onPress={selectSpace}
    />
  );
}

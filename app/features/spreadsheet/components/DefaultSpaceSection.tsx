import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useOverlays } from '@app/components/overlays/OverlayContext';
import { SheetLayout } from '@app/components/overlays/SheetLayout';
import { SpaceOptionRow } from '@app/components/SpaceOptionRow';
import { pluralize } from '@app/domain/formatting';
import type { Space } from '@app/domain/space';
import { foldCase } from '@app/domain/text';

const NEW_SPACE_NAME = 'Imported';

type Props = {
  spaces: Space[];
  /** How many items name no space. */
  itemCount: number;
  spaceName: string | null;
  onChange(spaceName: string): void;
};

export function DefaultSpaceSection({
  spaces,
  itemCount,
  spaceName,
  onChange,
}: Props): ReactElement {
  const { showSheet } = useOverlays();
  const canCreateSpace = spaces.every(
    ({ name }) => foldCase(name) !== foldCase(NEW_SPACE_NAME),
  );

  async function selectSpace(): Promise<void> {
    const selectedName = await showSheet<string>(closeSheet => (
      <SheetLayout title={`Put ${pluralize(itemCount, 'item')} in`}>
        <ListSection separatorInset="icon">
          {spaces.map(space => (
            <SpaceOptionRow
              key={space.id}
              space={space}
              isSelected={space.name === spaceName}
              onSelect={() => closeSheet(space.name)}
            />
          ))}
          {canCreateSpace && (
            <ListRow
              title={NEW_SPACE_NAME}
              subtitle="A new space, which you can rename"
              leading={<IconTile icon="plus" />}
              isSelected={spaceName === NEW_SPACE_NAME}
              onPress={() => closeSheet(NEW_SPACE_NAME)}
            />
          )}
        </ListSection>
      </SheetLayout>
    ));
    if (selectedName !== undefined) {
      onChange(selectedName);
    }
  }

  return (
    <ListSection title="Which space?">
      <ListRow
        title={`Put ${pluralize(itemCount, 'item')} in`}
        value={spaceName ?? 'Choose a space'}
        valueTone={spaceName === null ? 'accent' : 'textSecondary'}
        hasChevron
        onPress={selectSpace}
      />
    </ListSection>
  );
}

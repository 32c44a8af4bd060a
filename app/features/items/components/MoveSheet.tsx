import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@app/components/Button';
import { ListSection } from '@app/components/ListSection';
import { SheetLayout } from '@app/components/overlays/SheetLayout';
import { SpaceOptionRow } from '@app/components/SpaceOptionRow';
import { pluralize } from '@app/domain/formatting';
import type { Space } from '@app/domain/space';
import { useSpace, useSpaces } from '@app/hooks/useSpaces';
import { useHasItemsInContainersQuery } from '@app/redux/endpoints/itemLists';

import { ContainerPicker } from './ContainerPicker';

/** Without `containerName`, each item keeps its own. */
export type MoveChoice = { space: Space; containerName?: string };

type Props = {
  itemIds: string[];
  /** Skips the first step if this space exists. */
  initialSpaceId: string | null;
  onSelect(choice: MoveChoice): void;
  onCreateSpace(): void;
};

/** Asks for a space, then for a container: a box moves with its items, but a shelf does not. */
export function MoveSheet({
  itemIds,
  initialSpaceId,
  onSelect,
  onCreateSpace,
}: Props): ReactElement {
  const spaces = useSpaces();
  const [spaceId, setSpaceId] = useState(initialSpaceId);
  const onlySpace = spaces.length === 1 ? spaces[0] : undefined;
  const space = useSpace(spaceId) ?? onlySpace;
  const { data: canKeepContainers = true } =
    useHasItemsInContainersQuery(itemIds);
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const title = `Move ${pluralize(itemIds.length, 'item')}`;
  const newSpaceButton = (
    <Button
      label="New space"
      icon="plus"
      variant="plain"
      onPress={onCreateSpace}
    />
  );

  if (!space) {
    return (
      <SheetLayout title={title} message="To which space?">
        <ListSection separatorInset="icon">
          {spaces.map(option => (
            <SpaceOptionRow
              key={option.id}
              space={option}
              onSelect={setSpaceId}
            />
          ))}
        </ListSection>
        {newSpaceButton}
      </SheetLayout>
    );
  }
  return (
    // The sheet fits its content, so the padding lifts the field above the keyboard.
    <View style={{ paddingBottom: keyboardHeight }}>
      <SheetLayout title={title} message={`Where in ${space.name}?`}>
        <ContainerPicker
          spaceId={space.id}
          canKeepContainers={canKeepContainers}
          onSelect={containerName => onSelect({ space, containerName })}
        />
        {onlySpace ? (
          newSpaceButton
        ) : (
          <Button
            label="Choose another space"
            variant="plain"
            onPress={() => setSpaceId(null)}
          />
        )}
      </SheetLayout>
    </View>
  );
}

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@app/components/Button';
import { ListSection } from '@app/components/ListSection';
import { SheetLayout } from '@app/components/overlays/SheetLayout';
import { SpaceOptionRow } from '@app/components/SpaceOptionRow';
import { pluralize } from '@app/domain/formatting';
import type { Space } from '@app/domain/space';

export type DeleteSpaceChoice =
  { type: 'move_items'; targetSpaceId: string } | { type: 'delete_items' };

type Props = {
  space: Space;
  itemCount: number;
  otherSpaces: Space[];
  onSelect(choice: DeleteSpaceChoice): void;
};

export function DeleteSpaceSheet({
  space,
  itemCount,
  otherSpaces,
  onSelect,
}: Props): ReactElement {
  const [targetSpaceId, setTargetSpaceId] = useState(otherSpaces[0]?.id);
  const itemsText = pluralize(itemCount, 'item');
  const pronoun = itemCount === 1 ? 'it' : 'them';
  return (
    <SheetLayout
      title={`Delete “${space.name}”?`}
      message={`It still holds ${itemsText}. Choose what happens to ${pronoun}.`}
    >
      <ListSection title={`Move ${pronoun} to`} separatorInset="icon">
        {otherSpaces.map(otherSpace => (
          <SpaceOptionRow
            key={otherSpace.id}
            space={otherSpace}
            isSelected={otherSpace.id === targetSpaceId}
            onSelect={setTargetSpaceId}
          />
        ))}
      </ListSection>
      <View style={styles.buttons}>
        {targetSpaceId !== undefined && (
          <Button
            label={`Move ${itemsText} and delete ${space.name}`}
            onPress={() => onSelect({ type: 'move_items', targetSpaceId })}
          />
        )}
        <Button
          label={`Delete ${space.name} and its ${itemsText}`}
          variant="destructive"
          onPress={() => onSelect({ type: 'delete_items' })}
        />
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 4, marginTop: 4 },
});

import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@app/components/Button';
import { ListRow } from '@app/components/ListRow';
import { SpaceValueRow } from '@app/components/SpaceValueRow';
import { useSpace } from '@app/hooks/useSpaces';

import type { ItemFormState } from '../hooks/useItemForm';
import { FormError } from './FormError';
import { SpacePicker } from './SpacePicker';

type Props = { form: ItemFormState; onCreateSpace(): void };

export function SpaceField({ form, onCreateSpace }: Props): ReactElement {
  const space = useSpace(form.values.spaceId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  if (!space) {
    return (
      <>
        <ListRow
          title="Space"
          value="Create a space"
          valueTone="accent"
          onPress={onCreateSpace}
        />
        <FormError fieldName="spaceId" errors={form.errors} />
      </>
    );
  }
  return (
    <>
      <SpaceValueRow
        space={space}
        isExpanded={isPickerOpen}
        onPress={togglePicker}
      />
      {isPickerOpen && (
        <>
          <SpacePicker spaceId={space.id} onChange={form.updateValues} />
          <Button
            label="New space"
            icon="plus"
            variant="plain"
            onPress={onCreateSpace}
          />
        </>
      )}
    </>
  );
}

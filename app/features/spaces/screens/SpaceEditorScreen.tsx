import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { HeaderButton } from '@app/components/HeaderButton';
import { ListSection } from '@app/components/ListSection';
import { ScreenHeader } from '@app/components/ScreenHeader';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { SwatchPicker } from '@app/components/SwatchPicker';
import { getFieldErrors } from '@app/domain/operationError';
import type { Space, SpaceFields } from '@app/domain/space';
import type { ValidationCode } from '@app/domain/validation';
import { useDiscardGuard } from '@app/hooks/useDiscardGuard';
import { useSpaces } from '@app/hooks/useSpaces';
import { useWriteErrorToast } from '@app/hooks/useWriteErrorToast';
import type { RootScreenProps } from '@app/navigation/routeTypes';
import { useSaveSpaceMutation } from '@app/redux/endpoints/spaces';
import { getDefaultSpaceColor } from '@app/theme/theme';

import { DeleteSpaceButton } from '../components/DeleteSpaceButton';
import { SpaceIconPicker } from '../components/SpaceIconPicker';
import { SpaceNameField } from '../components/SpaceNameField';

function getInitialFields(
  space: Space | undefined,
  spaceCount: number,
): SpaceFields {
  return space
    ? { name: space.name, colorHex: space.colorHex, icon: space.icon }
    : { name: '', colorHex: getDefaultSpaceColor(spaceCount), icon: 'hanger' };
}

export function SpaceEditorScreen({
  navigation,
  route,
}: RootScreenProps<'SpaceEditor'>): ReactElement {
  const { spaceId } = route.params;
  const spaces = useSpaces();
  // Snapshots, so that a save or a delete does not change the screen while it closes.
  const [storedSpace] = useState(spaces.find(space => space.id === spaceId));
  const [initialFields] = useState(
    getInitialFields(storedSpace, spaces.length),
  );
  const [fields, setFields] = useState(initialFields);
  const [nameError, setNameError] = useState<ValidationCode>();
  const [saveSpace] = useSaveSpaceMutation();
  const showWriteError = useWriteErrorToast();
  const closeScreen = useDiscardGuard(!shallowEqual(fields, initialFields));

  function changeName(name: string): void {
    setFields({ ...fields, name });
    setNameError(undefined);
  }

  async function submitForm(): Promise<void> {
    const { error } = await saveSpace({ spaceId, fields });
    const fieldErrors = getFieldErrors(error);
    if (fieldErrors) {
      setNameError(fieldErrors.name);
    } else if (error) {
      showWriteError(error);
    } else {
      closeScreen();
    }
  }

  return (
    <ScreenScrollView>
      <ScreenHeader
        title={storedSpace ? 'Edit Space' : 'New Space'}
        left={<HeaderButton label="Cancel" onPress={navigation.goBack} />}
        right={<HeaderButton label="Save" isPrimary onPress={submitForm} />}
      />
      <SpaceNameField
        fields={fields}
        errorCode={nameError}
        hasAutoFocus={!storedSpace}
        onChangeName={changeName}
      />
      <ListSection title="Color">
        <SwatchPicker
          label="Color"
          value={fields.colorHex}
          onChange={colorHex => setFields({ ...fields, colorHex })}
        />
      </ListSection>
      <ListSection title="Icon">
        <SpaceIconPicker
          value={fields.icon}
          colorHex={fields.colorHex}
          onChange={icon => setFields({ ...fields, icon })}
        />
      </ListSection>
      {storedSpace && (
        <DeleteSpaceButton space={storedSpace} onDeleted={closeScreen} />
      )}
    </ScreenScrollView>
  );
}

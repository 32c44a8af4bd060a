import { type ReactElement, useState } from 'react';

import { Icon, type IconName } from '@app/components/Icon';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { TextFieldRow } from '@app/components/TextFieldRow';
import { filterContainerNames } from '@app/domain/containerSuggestions';
import { itemFieldsSchema, MAX_CONTAINER_NAME_LENGTH } from '@app/domain/item';
import { describeLengthLimit } from '@app/domain/validationMessages';
import { useListContainerNamesQuery } from '@app/redux/endpoints/items';
import { useTheme } from '@app/theme/ThemeProvider';

import { CONTAINER_ICON } from '../containerIcon';

const MAX_SUGGESTION_COUNT = 50;
const TOO_LONG_MESSAGE = describeLengthLimit('this', MAX_CONTAINER_NAME_LENGTH);

type Props = {
  spaceId: string;
  canKeepContainers: boolean;
  /** Receives no name when each item keeps its container. */
  onSelect(containerName?: string): void;
};

export function ContainerPicker({
  spaceId,
  canKeepContainers,
  onSelect,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const { data: containerNames = [] } = useListContainerNamesQuery(spaceId);
  const { data: typedName, error } =
    itemFieldsSchema.shape.containerName.safeParse(text);
  const suggestions = filterContainerNames(containerNames, text).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
  const isNewName =
    !error && typedName !== '' && !suggestions.includes(typedName);

  function submitTypedName(): void {
    if (typedName) {
      onSelect(typedName);
    }
  }

  function renderIcon(name: IconName): ReactElement {
    return <Icon name={name} size={24} color={colors.accent} />;
  }

  return (
    <>
      <ListSection>
        <TextFieldRow
          label="Box or shelf"
          placeholder="Find one or name a new one"
          value={text}
          errorMessage={error && TOO_LONG_MESSAGE}
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={submitTypedName}
        />
      </ListSection>
      <ListSection separatorInset="icon">
        {isNewName && (
          <ListRow
            title={`Move to “${typedName}”`}
            leading={renderIcon('plus')}
            onPress={submitTypedName}
          />
        )}
        {typedName === '' && canKeepContainers && (
          <ListRow
            title="Keep the current box or shelf"
            leading={renderIcon('dolly')}
            onPress={() => onSelect()}
          />
        )}
        {typedName === '' && (
          <ListRow
            title="No box or shelf"
            leading={renderIcon('tray-arrow-down')}
            onPress={() => onSelect('')}
          />
        )}
        {suggestions.map(name => (
          <ListRow
            key={name}
            title={name}
            leading={renderIcon(CONTAINER_ICON)}
            onPress={() => onSelect(name)}
          />
        ))}
      </ListSection>
    </>
  );
}

import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@app/components/Chip';
import { filterContainerNames } from '@app/domain/containerSuggestions';
import { useListContainerNamesQuery } from '@app/redux/endpoints/items';

const MAX_SUGGESTION_COUNT = 12;

type Props = {
  spaceId: string;
  typedName: string;
  onSelect(patch: { containerName: string }): void;
};

export const ContainerSuggestions = memo(function ContainerSuggestions({
  spaceId,
  typedName,
  onSelect,
}: Props): ReactElement | null {
  const { currentData: containerNames = [] } =
    useListContainerNamesQuery(spaceId);
  const suggestions = filterContainerNames(containerNames, typedName)
    .filter(name => name !== typedName)
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(containerName => (
        <Chip
          key={containerName}
          label={containerName}
          background="fill"
          onPress={() => onSelect({ containerName })}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: 14, paddingBottom: 6 },
});

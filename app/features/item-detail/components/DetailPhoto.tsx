import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { ItemPhoto } from '@app/components/ItemPhoto';
import { Touchable } from '@app/components/Touchable';
import type { Item } from '@app/domain/item';
import type { RootNavigation } from '@app/navigation/routeTypes';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

const ADD_LABEL = 'Add a photo';
const MISSING_MESSAGE = 'We can’t find this photo.';

type Props = { item: Item };

/** Opens the viewer. Without a photo or its file, it is a placeholder that opens the editor. */
export function DetailPhoto({ item }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { colors } = useTheme();
  const [isFileMissing, setIsFileMissing] = useState(false);

  if (item.photoPath !== null && !isFileMissing) {
    return (
      <Touchable
        label="View photo"
        onPress={() => navigation.navigate('PhotoViewer', { itemId: item.id })}
      >
        <ItemPhoto
          photoPath={item.photoPath}
          onError={() => setIsFileMissing(true)}
          style={styles.photo}
        />
      </Touchable>
    );
  }
  return (
    <Touchable
      label={isFileMissing ? `${MISSING_MESSAGE} ${ADD_LABEL}` : ADD_LABEL}
      onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
      style={[styles.placeholder, { backgroundColor: colors.surface }]}
    >
      <Icon
        name={isFileMissing ? 'image-off-outline' : 'image-outline'}
        size={40}
        color={colors.textSecondary}
      />
      {isFileMissing && (
        <AppText variant="callout" tone="textSecondary">
          {MISSING_MESSAGE}
        </AppText>
      )}
      <AppText variant="callout" weight="semibold" tone="accent">
        {ADD_LABEL}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.45, borderRadius: RADIUS.card },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 140,
    padding: 16,
    borderRadius: RADIUS.card,
  },
});

import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { ItemPhoto } from '@app/components/ItemPhoto';
import { Touchable } from '@app/components/Touchable';
import { type BatchPhoto, resolveItemName } from '@app/domain/photoBatch';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

/** Includes the selection ring. */
export const THUMBNAIL_SIZE = 60;

type Props = {
  photo: BatchPhoto;
  index: number;
  isSelected: boolean;
  onSelect(photoId: string): void;
};

/** Memoized, because each keystroke in the name field rerenders the strip. */
export const Thumbnail = memo(function Thumbnail({
  photo,
  index,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const { colors } = useTheme();
  const name = photo.isNamed ? resolveItemName(photo, index) : 'unnamed';
  return (
    <Touchable
      role="radio"
      label={`Photo ${index + 1}, ${name}`}
      aria-checked={isSelected}
      aria-busy={photo.photoPath === null}
      onPress={() => onSelect(photo.id)}
      style={[styles.ring, isSelected && { borderColor: colors.accent }]}
    >
      {photo.photoPath === null ? (
        <ActivityIndicator
          aria-hidden
          color={colors.textSecondary}
          style={[styles.photo, { backgroundColor: colors.fill }]}
        />
      ) : (
        <ItemPhoto photoPath={photo.photoPath} style={styles.photo} />
      )}
      {photo.isNamed && (
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Icon name="check" size={14} color={colors.onAccent} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  ring: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.photo + 3,
  },
  photo: { flex: 1, borderRadius: RADIUS.photo - 1 },
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    padding: 2,
    borderRadius: RADIUS.pill,
  },
});

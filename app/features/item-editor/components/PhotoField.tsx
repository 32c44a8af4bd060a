import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@app/components/Button';
import { IconButton } from '@app/components/IconButton';
import { ItemPhoto } from '@app/components/ItemPhoto';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import type { PhotoSource } from '../hooks/useDraftPhoto';

type Props = {
  photoPath: string | null;
  isAdding: boolean;
  onAdd(source: PhotoSource): void;
  onRemove(): void;
};

export function PhotoField({
  photoPath,
  isAdding,
  onAdd,
  onRemove,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isEmpty = photoPath === null && !isAdding;
  const buttonStyle = [styles.button, isEmpty && styles.tallButton];
  return (
    <View style={styles.field}>
      {isAdding && (
        <View
          accessible
          role="progressbar"
          aria-label="Adding photo"
          style={[styles.frame, { backgroundColor: colors.fill }]}
        >
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        </View>
      )}
      {!isAdding && photoPath !== null && (
        <View>
          <ItemPhoto
            photoPath={photoPath}
            label="Photo of this item"
            placeholderSize={44}
            style={styles.frame}
          />
          <View style={styles.removeButton}>
            <IconButton label="Remove photo" icon="close" onPress={onRemove} />
          </View>
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          label="Take photo"
          icon="camera-outline"
          variant="secondary"
          isDisabled={isAdding}
          onPress={() => onAdd('camera')}
          style={buttonStyle}
        />
        <Button
          label="Choose photo"
          icon="image-outline"
          variant="secondary"
          isDisabled={isAdding}
          onPress={() => onAdd('library')}
          style={buttonStyle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  frame: {
    justifyContent: 'center',
    aspectRatio: 2.1,
    borderRadius: RADIUS.card,
  },
  removeButton: { position: 'absolute', top: 5, right: 5 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '46%' },
  tallButton: { flexDirection: 'column', gap: 4, minHeight: 84 },
});

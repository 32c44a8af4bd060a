import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@app/components/AppText';
import { FieldError } from '@app/components/FieldError';
import { IconButton } from '@app/components/IconButton';
import { ProgressBar } from '@app/components/ProgressBar';
import type { BatchPhoto } from '@app/domain/photoBatch';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import type { PhotoImports } from '../hooks/usePhotoImports';
import { describeFailedPhotos } from '../messages';

function describeErrors(errors: PhotoImports['errors']): string {
  const message = describeFailedPhotos(errors.length);
  return errors.some(error => error.code === 'storage_full')
    ? `${message} Your phone is out of storage.`
    : message;
}

type Props = {
  photos: BatchPhoto[];
  imports: PhotoImports;
  style: StyleProp<ViewStyle>;
};

/** Shows failures here, because a toast would cover the shutter or the name field. */
export function ImportStatus({
  photos,
  imports,
  style,
}: Props): ReactElement | null {
  const { colors } = useTheme();
  const importedCount = photos.filter(photo => photo.photoPath !== null).length;
  const isImporting = importedCount < photos.length;
  const hasErrors = imports.errors.length > 0;
  if (!isImporting && !hasErrors) {
    return null;
  }
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }, style]}>
      {hasErrors && (
        <View style={styles.errorRow}>
          <View style={styles.flexible}>
            <FieldError message={describeErrors(imports.errors)} />
          </View>
          <IconButton
            label="Dismiss"
            icon="close"
            onPress={imports.clearErrors}
          />
        </View>
      )}
      {isImporting && (
        <View style={styles.progressRow}>
          <AppText variant="footnote" weight="medium">
            Preparing {importedCount + 1} of {photos.length}
          </AppText>
          <View style={styles.flexible}>
            <ProgressBar
              label="Preparing photos"
              fraction={importedCount / photos.length}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 12, borderRadius: RADIUS.control },
  errorRow: { flexDirection: 'row', alignItems: 'center' },
  progressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
    paddingRight: 12,
  },
  flexible: { flex: 1 },
});

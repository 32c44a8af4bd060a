import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { IconButton } from '@app/components/IconButton';
import { ItemPhoto } from '@app/components/ItemPhoto';
import { useAnnouncement } from '@app/components/useAnnouncement';
import type { BatchPhoto } from '@app/domain/photoBatch';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE } from '@app/theme/typography';

type Props = {
  photo: BatchPhoto;
  /** As in "3 of 12". */
  positionText: string;
  /** Fits the whole photo into the frame, because a low frame would crop most of it. */
  isCompact: boolean;
  onOpenCamera(): void;
  onRemove(): void;
};

export function PhotoPreview({
  photo,
  positionText,
  isCompact,
  onOpenCamera,
  onRemove,
}: Props): ReactElement {
  const { colors } = useTheme();
  const label = `Photo ${positionText}`;
  useAnnouncement(label);
  return (
    <View style={[styles.frame, { backgroundColor: colors.fill }]}>
      {photo.photoPath === null ? (
        <ActivityIndicator
          aria-hidden
          color={colors.textSecondary}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ItemPhoto
          label={label}
          photoPath={photo.photoPath}
          contentFit={isCompact ? 'contain' : 'cover'}
          placeholderSize={48}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.toolbar}>
        <View style={[styles.position, { backgroundColor: colors.surface }]}>
          <AppText
            variant="footnote"
            weight="semibold"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {positionText}
          </AppText>
        </View>
        {!photo.isNamed && (
          <IconButton
            label="Remove photo"
            icon="trash-can-outline"
            onPress={onRemove}
          />
        )}
        <IconButton
          label="Add more photos"
          icon="camera-plus-outline"
          onPress={onOpenCamera}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 96,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  position: {
    marginLeft: 5,
    marginRight: 'auto',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});

import {
  Image,
  type ImageContentFit,
  type ImageLoadEventData,
} from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { resolvePhotoPath } from '@app/domain/photoPath';
import { useServices } from '@app/services/ServicesContext';
import { useTheme } from '@app/theme/ThemeProvider';

import { Icon } from './Icon';

type Props = {
  photoPath: string | null;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  /** The accessible name. Omit it for a decorative photo. */
  label?: string;
  placeholderSize?: number;
  contentFit?: ImageContentFit;
  onLoad?(event: ImageLoadEventData): void;
  onError?(): void;
};

/** Shows a placeholder icon if `photoPath` is null or its file fails to load. */
export function ItemPhoto({
  photoPath,
  style,
  label,
  placeholderSize = 26,
  contentFit = 'cover',
  onLoad,
  onError,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fileStorage } = useServices();
  // A path instead of a flag, because lists recycle this component for other photos.
  const [failedPhotoPath, setFailedPhotoPath] = useState<string | null>(null);
  const hasPhoto = photoPath !== null && photoPath !== failedPhotoPath;
  return (
    <View style={[styles.frame, { backgroundColor: colors.fill }, style]}>
      {hasPhoto ? (
        <Image
          testID="item-photo"
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          source={{
            uri: fileStorage.getFileUri(
              resolvePhotoPath(fileStorage.documentDirectory, photoPath),
            ),
          }}
          // The disk cache would retain deleted photos.
          cachePolicy="memory"
          contentFit={contentFit}
          recyclingKey={photoPath}
          onLoad={onLoad}
          onError={() => {
            setFailedPhotoPath(photoPath);
            onError?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name="image-outline"
          size={placeholderSize}
          color={colors.textSecondary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { SPACING } from '@app/theme/theme';

import { THUMBNAIL_SIZE } from './Thumbnail';

/** Has the height of the thumbnails that replace it, so the viewfinder does not resize. */
export function CameraHint(): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="callout" tone="textSecondary" style={styles.text}>
        One photo for each item.{'\n'}You’ll name them next.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    minHeight: THUMBNAIL_SIZE,
    paddingHorizontal: SPACING.screenMargin,
  },
  text: { textAlign: 'center' },
});

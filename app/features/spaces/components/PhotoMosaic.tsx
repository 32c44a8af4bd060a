import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { ItemPhoto } from '@app/components/ItemPhoto';
import type { SpaceSummary } from '@app/domain/space';
import { useTheme } from '@app/theme/ThemeProvider';

type Props = { space: SpaceSummary };

/** Shows the cover photos of `space`, or its icon if it has none. */
export function PhotoMosaic({ space }: Props): ReactElement {
  const { getSwatchColor, getTint } = useTheme();
  const [mainPhotoPath, ...sidePhotoPaths] = space.coverPhotoPaths;

  if (!mainPhotoPath) {
    const color = getSwatchColor(space.colorHex);
    return (
      <View
        style={[
          styles.mosaic,
          styles.placeholder,
          { backgroundColor: getTint(color) },
        ]}
      >
        <Icon name={space.icon} size={44} color={color} />
      </View>
    );
  }
  return (
    <View style={styles.mosaic}>
      <ItemPhoto photoPath={mainPhotoPath} style={styles.mainPhoto} />
      {sidePhotoPaths.length > 0 && (
        <View style={styles.sideColumn}>
          {sidePhotoPaths.map(photoPath => (
            <ItemPhoto
              key={photoPath}
              photoPath={photoPath}
              placeholderSize={18}
              style={styles.sidePhoto}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: 2, width: '100%', aspectRatio: 5 / 3 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
  mainPhoto: { flex: 2 },
  sideColumn: { flex: 1, gap: 2 },
  sidePhoto: { flex: 1 },
});

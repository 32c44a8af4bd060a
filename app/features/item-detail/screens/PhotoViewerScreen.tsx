import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '@app/components/ErrorState';
import { IconButton } from '@app/components/IconButton';
import { useSettings } from '@app/hooks/useSettings';
import type { RootScreenProps } from '@app/navigation/routeTypes';
import { useFindItemQuery } from '@app/redux/endpoints/items';
import { ThemeProvider } from '@app/theme/ThemeProvider';

import { ZoomablePhoto } from '../components/ZoomablePhoto';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const {
    data: item,
    isError,
    refetch,
  } = useFindItemQuery(route.params.itemId);
  const { accentHex } = useSettings();
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider theme="dark" accentHex={accentHex}>
      <View style={styles.screen}>
        <StatusBar barStyle="light-content" />
        {item && <ZoomablePhoto item={item} onSwipeDown={navigation.goBack} />}
        {!item && isError && (
          <ErrorState title="We couldn’t open this photo" onRetry={refetch} />
        )}
        <View
          style={[styles.closeButton, { top: insets.top, right: insets.right }]}
        >
          <IconButton
            label="Close photo"
            icon="close"
            onPress={navigation.goBack}
          />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
  closeButton: { position: 'absolute', marginTop: 6, marginRight: 13 },
});

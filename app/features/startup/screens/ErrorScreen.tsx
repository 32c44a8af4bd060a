import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorState } from '@app/components/ErrorState';

/** An error state outside the navigator. */
export function ErrorScreen(
  props: ComponentProps<typeof ErrorState>,
): ReactElement {
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ErrorState {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

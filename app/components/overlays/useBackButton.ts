import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onPress` is not null, Android's back button calls it instead of navigating. */
export function useBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (!onPress || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}

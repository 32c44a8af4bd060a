import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

type Props = {
  /** Also the back button's label on the next screen. */
  title: string;
  isTitleHidden?: boolean;
  /** Replaces the back button. */
  left?: ReactNode;
  right?: ReactNode;
};

/** Configures the native stack header of the enclosing screen. */
export function ScreenHeader({
  title,
  isTitleHidden,
  left,
  right,
}: Props): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitle: isTitleHidden ? '' : title,
      headerLeft: left
        ? () => <View style={styles.buttons}>{left}</View>
        : undefined,
      headerRight: right
        ? () => <View style={styles.buttons}>{right}</View>
        : undefined,
    });
  }, [navigation, title, isTitleHidden, left, right]);
  return null;
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    // The iOS and Android bars inset their items themselves.
    marginHorizontal: Platform.select({ native: 0, default: 13 }),
  },
});

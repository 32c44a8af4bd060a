import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { Theme } from '@app/theme/theme';
import { FONT_FAMILIES, TEXT_STYLES } from '@app/theme/typography';

export function createStackOptions({
  colors,
}: Theme): NativeStackNavigationOptions {
  return {
    headerBackButtonDisplayMode: 'default',
    // iOS 26 would draw a glass capsule around buttons that have their own background.
    headerLeftBackgroundVisible: false,
    headerRightBackgroundVisible: false,
    headerShadowVisible: false,
    headerTintColor: colors.accent,
    headerTitleAlign: 'center',
    headerTitleStyle: {
      color: colors.text,
      fontFamily: FONT_FAMILIES.semibold,
      fontSize: TEXT_STYLES.body.fontSize,
    },
  };
}

export function createNavigationTheme({
  scheme,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.accent,
    },
    // Each weight is its own family, so no fontWeight is applied on top.
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
    },
  };
}

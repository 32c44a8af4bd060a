import {
  ActionSheetProvider,
  type ActionSheetProviderRef,
} from '@expo/react-native-action-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MenuAction, MenuOptions } from '@app/services/DialogPresenter';
import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';
import { TEXT_STYLES } from '@app/theme/typography';

const MAX_HEIGHT_RATIO = 0.8;

export type MenuHandle = { showMenu(options: MenuOptions): void };

function getActionLabel({ label, isSelected }: MenuAction): string {
  // The iOS action sheet accepts only text.
  return isSelected ? `${label} ✓` : label;
}

type Props = PropsWithChildren<{ ref: Ref<MenuHandle> }>;

/** Shows the system action sheet on iOS, centered on iPad. The style options apply to Android. */
export function MenuHost({ ref, children }: Props): ReactElement {
  const providerRef = useRef<ActionSheetProviderRef>(null);
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();

  function showMenu({ title, actions }: MenuOptions): void {
    const cancelButtonIndex = actions.length;
    providerRef.current?.showActionSheetWithOptions(
      {
        title,
        options: [...actions.map(getActionLabel), 'Cancel'],
        cancelButtonIndex,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? [index] : [],
        ),
        tintColor: colors.accent,
        userInterfaceStyle: scheme,
        useModal: true,
        destructiveColor: colors.danger,
        textStyle: TEXT_STYLES.body,
        titleTextStyle: { ...TEXT_STYLES.callout, color: colors.textSecondary },
        containerStyle: {
          ...styles.sheet,
          maxHeight: windowHeight * MAX_HEIGHT_RATIO,
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
        },
      },
      (index = cancelButtonIndex) => actions[index]?.onSelect(),
    );
  }

  useImperativeHandle(ref, () => ({ showMenu }));

  return (
    <>
      {children}
      {/* Not around `children`: on Android, each menu would reparent them and detach every screen. */}
      <View style={styles.provider}>
        <ActionSheetProvider ref={providerRef}>
          <></>
        </ActionSheetProvider>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  provider: { position: 'absolute' },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SPACING.maxContentWidth,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
});

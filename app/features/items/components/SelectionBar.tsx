import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, type TextTone } from '@app/components/AppText';
import { Icon, type IconName } from '@app/components/Icon';
import { Separator } from '@app/components/Separator';
import { useHiddenTabBar } from '@app/components/TabBarVisibility';
import { Touchable } from '@app/components/Touchable';
import { SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE } from '@app/theme/typography';

import { type BulkActionName, useBulkActions } from '../hooks/useBulkActions';

const BUTTONS: {
  name: BulkActionName;
  label: string;
  icon: IconName;
  tone?: TextTone;
}[] = [
  { name: 'moveItems', label: 'Move', icon: 'folder-move-outline' },
  { name: 'changeStatus', label: 'Status', icon: 'swap-horizontal' },
  { name: 'markUsed', label: 'Used today', icon: 'check' },
  { name: 'shareItems', label: 'Share', icon: 'export-variant' },
  {
    name: 'deleteItems',
    label: 'Delete',
    icon: 'delete-outline',
    tone: 'danger',
  },
];

type Props = {
  itemIds: string[];
  /** An action has saved a change. */
  onComplete(): void;
};

/** Replaces the tab bar with the actions for `itemIds`. */
export function SelectionBar({ itemIds, onComplete }: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const actions = useBulkActions(itemIds);
  const [pendingName, setPendingName] = useState<BulkActionName | null>(null);
  useHiddenTabBar();

  async function runAction(name: BulkActionName): Promise<void> {
    setPendingName(name);
    const isSaved = await actions[name]();
    setPendingName(null);
    if (isSaved) {
      onComplete();
    }
  }

  return (
    <View
      style={{ paddingBottom: insets.bottom, backgroundColor: colors.surface }}
    >
      <Separator />
      <View role="toolbar" aria-label="Selected items" style={styles.buttons}>
        {BUTTONS.map(({ name, label, icon, tone = 'accent' }) => (
          <Touchable
            key={name}
            label={label}
            aria-busy={name === pendingName}
            disabled={itemIds.length === 0 || pendingName !== null}
            onPress={() => runAction(name)}
            style={styles.button}
          >
            <View style={styles.icon}>
              {name === pendingName ? (
                <ActivityIndicator aria-hidden color={colors[tone]} />
              ) : (
                <Icon name={icon} size={26} color={colors[tone]} />
              )}
            </View>
            <AppText
              variant="caption"
              tone={tone}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', minHeight: SPACING.tabBarHeight },
  button: { flex: 1, alignItems: 'center', paddingTop: 5 },
  icon: { justifyContent: 'center', height: 28 },
  label: { textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@app/components/AppText';
import { Button } from '@app/components/Button';
import { ListSection } from '@app/components/ListSection';
import { useContentMargin } from '@app/components/useContentMargin';
import type { MenuOptions } from '@app/services/DialogPresenter';
import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

type Props = MenuOptions & { onClose(): void };

export function ActionMenu({ title, actions, onClose }: Props): ReactElement {
  const marginHorizontal = useContentMargin() - 6;
  const marginBottom = Math.max(useSafeAreaInsets().bottom, 10);
  const groupStyle = [
    styles.group,
    { borderColor: useTheme().colors.overlayOutline },
  ];
  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.backdrop}
      />
      <View
        role="dialog"
        aria-label={title ?? 'Menu'}
        style={[styles.menu, { marginHorizontal, marginBottom }]}
      >
        <ScrollView style={groupStyle}>
          <ListSection separatorInset="none">
            {title !== undefined && (
              <AppText
                variant="footnote"
                weight="medium"
                tone="textSecondary"
                style={styles.title}
              >
                {title}
              </AppText>
            )}
            {actions.map(action => (
              <Button
                key={action.label}
                label={action.label}
                icon={action.isSelected ? 'check' : undefined}
                variant={action.isDestructive ? 'destructive' : 'plain'}
                onPress={() => {
                  onClose();
                  action.onSelect();
                }}
                style={styles.button}
              />
            ))}
          </ListSection>
        </ScrollView>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={onClose}
          style={[styles.button, groupStyle]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, minHeight: 80 },
  menu: { flexShrink: 1, gap: 8 },
  group: { borderWidth: 1, borderRadius: RADIUS.section },
  title: { padding: 14, textAlign: 'center' },
  button: { minHeight: 56 },
});

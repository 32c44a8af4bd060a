import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@app/theme/theme';

import { AppText } from '../AppText';

type Props = PropsWithChildren<{ title: string; message?: string }>;

export function SheetLayout({ title, message, children }: Props): ReactElement {
  return (
    <View role="dialog" aria-label={title} style={styles.layout}>
      <View style={styles.header}>
        <AppText role="heading" variant="sectionTitle" style={styles.title}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="callout" tone="textSecondary">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { gap: 16, paddingTop: 16, paddingHorizontal: SPACING.screenMargin },
  header: { gap: 5, paddingHorizontal: 4 },
  title: { fontSize: 22, lineHeight: 28 },
});

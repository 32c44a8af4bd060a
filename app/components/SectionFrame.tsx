import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

type Props = PropsWithChildren<{ title?: string; footer?: string }>;

/** Puts a section's heading above `children` and its note below. */
export function SectionFrame({ title, footer, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="footnote"
          weight="medium"
          tone="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
      {footer !== undefined && (
        <AppText variant="footnote" tone="textSecondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 7 },
  title: {
    paddingHorizontal: 16,
    letterSpacing: 0.1,
    textTransform: 'uppercase',
  },
  footer: { paddingHorizontal: 16 },
});

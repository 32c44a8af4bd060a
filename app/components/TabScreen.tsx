import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE } from '@app/theme/typography';

import { AppText } from './AppText';
import { useContentMargin } from './useContentMargin';

type Props = PropsWithChildren<{
  title: string;
  actions?: ReactNode;
  /** Replaces the large title and `actions`. */
  header?: ReactNode;
  /** Aligns the title with a grid that fills a tablet's width. */
  isFullWidth?: boolean;
}>;

/** The frame of a tab root: the top safe area and the large title. */
export function TabScreen({
  title,
  actions,
  header,
  isFullWidth,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const margin = useContentMargin(isFullWidth);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header ?? (
        <View style={[styles.header, { paddingHorizontal: margin }]}>
          <AppText
            role="heading"
            variant="largeTitle"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          <View style={styles.actions}>{actions}</View>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
  },
  actions: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginRight: -3,
  },
});

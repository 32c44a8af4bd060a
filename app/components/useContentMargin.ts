import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SPACING } from '@app/theme/theme';

/** Returns the horizontal margin that centers content at a readable width. */
export function useContentMargin(isFullWidth = false): number {
  const { width } = useSafeAreaFrame();
  const centeringMargin = isFullWidth
    ? 0
    : (width - SPACING.maxContentWidth) / 2;
  return Math.max(SPACING.screenMargin, centeringMargin);
}

import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 370;

/** Whether the screen is too narrow, at the user's text size, for four decision buttons in a row. */
export function useIsCompact(): boolean {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

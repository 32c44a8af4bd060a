import { renderHook } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SafeAreaProvider } from './SafeAreaProvider';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

it('provides the insets on the first render', () => {
  const { result } = renderHook(useSafeAreaInsets, {
    wrapper: SafeAreaProvider,
  });

  expect(result.current).toMatchObject({ top: 47, bottom: 34 });
});

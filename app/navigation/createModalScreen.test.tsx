import { screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SPACING } from '@app/theme/theme';
import { renderApp } from '@test/renderApp';
import { fireAndFlush, pressButton } from '@test/userActions';

/** Resizes the innermost safe area: the modal if one is open, or else the window. */
function resizeFrame(width: number) {
  const provider = screen.UNSAFE_getAllByType(SafeAreaProvider).at(-1);
  return fireAndFlush(provider?.children[0], 'insetsChange', {
    nativeEvent: {
      frame: { x: 0, y: 0, width, height: 820 },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    },
  });
}

it('fits the content to a modal that is narrower than the window', async () => {
  await renderApp();
  await resizeFrame(1180);
  await pressButton('Add space');

  await resizeFrame(580);

  const margins = screen
    .UNSAFE_getAllByType(ScrollView)
    .map(
      ({ props }) =>
        StyleSheet.flatten(props.contentContainerStyle).paddingHorizontal,
    );
  expect(margins).toEqual([
    (1180 - SPACING.maxContentWidth) / 2,
    SPACING.screenMargin,
  ]);
});

import Color from 'color';

import { ITEM_STATUSES } from '@app/domain/status';

import { createTheme, SWATCHES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

function expectTextContrast(textColor: string, backgroundColor: string) {
  expect(
    Color(textColor).contrast(Color(backgroundColor)),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
}

it('has 12 accents', () => {
  expect(Object.keys(SWATCHES)).toHaveLength(12);
});

describe.each(['light', 'dark'] as const)('%s text contrast', scheme => {
  describe.each(Object.entries(SWATCHES))(
    'with the %s accent',
    (_name, swatch) => {
      const { colors, toastColors, getTint } = createTheme(
        scheme,
        swatch.light,
      );

      it.each(['background', 'surface', 'sheet'])(
        'accent on %s',
        backgroundName => {
          expectTextContrast(colors.accent, colors[backgroundName]);
        },
      );

      it('accent on its tint', () => {
        expectTextContrast(colors.accent, getTint(colors.accent));
      });

      it('onAccent on accent', () => {
        expectTextContrast(colors.onAccent, colors.accent);
      });

      it('the action on a toast', () => {
        expectTextContrast(toastColors.accent, toastColors.background);
      });
    },
  );

  const { colors, toastColors, getStatusColors } = createTheme(
    scheme,
    SWATCHES.teal.light,
  );

  describe.each(['text', 'textSecondary', 'danger'])('%s', textName => {
    it.each(['background', 'surface', 'sheet'])('on %s', backgroundName => {
      expectTextContrast(colors[textName], colors[backgroundName]);
    });
  });

  it.each([
    ['text', 'fill'],
    ['textSecondary', 'fill'],
    ['text', 'selectedSegment'],
  ])('%s on %s', (textName, backgroundName) => {
    expectTextContrast(colors[textName], colors[backgroundName]);
  });

  it.each(ITEM_STATUSES)('the %s status on its tint', status => {
    const { text, tint } = getStatusColors(status);

    expectTextContrast(text, tint);
  });

  it('the message on a toast', () => {
    expectTextContrast(toastColors.text, toastColors.background);
  });
});

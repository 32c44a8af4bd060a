import Color from 'color';

import type { ItemStatus } from '@app/domain/status';

import tokens from './tokens.json';

export type ColorScheme = 'light' | 'dark';

export type Theme = {
  scheme: ColorScheme;
  colors: Omit<typeof tokens.theme.light, 'tintRatio'> & { accent: string };
  /** A toast is dark in both schemes. */
  toastColors: { background: string; text: string; accent: string };
  /** Returns this scheme's variant of the swatch that is stored as `lightHex`. */
  getSwatchColor(lightHex: string): string;
  /** Returns `color` mixed into the surface color, as a background for `color`. */
  getTint(color: string): string;
  getStatusColors(status: ItemStatus): {
    graphic: string;
    text: string;
    tint: string;
  };
};

export const RADIUS = { ...tokens.radius, pill: 999 };

export const SPACING = {
  ...tokens.spacing,
  minTouchTarget: 44,
  maxContentWidth: 640,
  tabBarHeight: 54,
};

export const SWATCHES = tokens.swatches;

function getSwatch(lightHex: string): Record<ColorScheme, string> {
  return (
    Object.values(SWATCHES).find(({ light }) => light === lightHex) ??
    SWATCHES.teal
  );
}

const DEFAULT_SPACE_COLOR_ORDER = [
  'indigo',
  'blue',
  'orange',
  'pink',
  'green',
  'brown',
  'purple',
  'teal',
  'red',
  'olive',
  'slate',
  'amber',
] as const;

/** Returns a `colorHex` that differs from those of the neighboring indexes. */
export function getDefaultSpaceColor(spaceIndex: number): string {
  const swatchName =
    DEFAULT_SPACE_COLOR_ORDER[spaceIndex % DEFAULT_SPACE_COLOR_ORDER.length];
  return SWATCHES[swatchName ?? 'indigo'].light;
}

export function createTheme(scheme: ColorScheme, accentHex: string): Theme {
  const { tintRatio, ...colors } = tokens.theme[scheme];
  // List rows ask for the same few tints on every render.
  const tintCache = new Map<string, string>();

  function getTint(color: string): string {
    let tint = tintCache.get(color);
    if (!tint) {
      tint = Color(colors.surface).mix(Color(color), tintRatio).hex();
      tintCache.set(color, tint);
    }
    return tint;
  }

  return {
    scheme,
    colors: { ...colors, accent: getSwatch(accentHex)[scheme] },
    toastColors: {
      background: tokens.theme.dark.fill,
      text: tokens.theme.dark.text,
      accent: getSwatch(accentHex).dark,
    },
    getSwatchColor: lightHex => getSwatch(lightHex)[scheme],
    getTint,
    getStatusColors: status => {
      const { graphic, text } = tokens.status[status];
      return {
        graphic: graphic[scheme],
        text: text[scheme],
        tint: getTint(graphic[scheme]),
      };
    },
  };
}

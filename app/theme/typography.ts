import interRegular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import interMedium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import interSemiBold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import type { TextStyle } from 'react-native';

import tokens from './tokens.json';

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: interRegular,
  [FONT_FAMILIES.medium]: interMedium,
  [FONT_FAMILIES.semibold]: interSemiBold,
  [FONT_FAMILIES.bold]: interBold,
};

/** The text scale limit inside bars of fixed height, such as a navigation header. */
export const MAX_BAR_FONT_SCALE = 1.3;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
): TextStyle {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight,
    letterSpacing: fontSize * (fontSize > 20 ? -0.03 : -0.02),
  };
}

const { fontSize } = tokens;

export const TEXT_STYLES = {
  largeTitle: createTextStyle(fontSize.largeTitle, 41, 'bold'),
  title: createTextStyle(fontSize.title, 32, 'bold'),
  sectionTitle: createTextStyle(fontSize.sectionTitle, 25, 'bold'),
  body: createTextStyle(fontSize.body, 22, 'regular'),
  callout: createTextStyle(fontSize.callout, 20, 'regular'),
  footnote: createTextStyle(fontSize.footnote, 18, 'regular'),
  caption: createTextStyle(11, 14, 'medium'),
};

export type TextVariant = keyof typeof TEXT_STYLES;

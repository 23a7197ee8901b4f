export { clothColors, colors, moodColors, moodTints, tones, type ColorName, type Tone } from './colors';
export { fontAssets } from './fonts';
export {
  layout,
  radius,
  spacing,
  surfaces,
  useHasLargeText,
  useIsCompact,
  useIsLandscape,
  LARGE_FONT_SCALE,
  useIsRowStacked,
  useIsSmallPhone,
  useIsWide,
  useSizeClassValue,
} from './layout';
export { SeniorMode, TextSizeContext, textSizes, useSizeMode, type TextSize } from './sizeMode';
export { useTextStyle, type TextVariant } from './typography';

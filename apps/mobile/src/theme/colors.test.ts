import { clothColors, colors, moodTints, tones } from './colors';

const WCAG_AA_RATIO = 4.5;

function getRelativeLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [first, second].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(textColors: string[], backgroundColors: readonly string[]): [string, string][] {
  return textColors.flatMap((text) => backgroundColors.map((background): [string, string] => [text, background]));
}

const paperColors = [colors.background, colors.surface, colors.mutedFill];
const toneColors = Object.values(tones).map((tone) => colors[tone.background]);

const colorPairs = [
  ...combineColors([colors.text, colors.textMuted], [...paperColors, colors.primaryTint, ...Object.values(moodTints)]),
  ...combineColors([colors.link, colors.success, colors.warning, colors.danger], paperColors),
  ...combineColors([colors.link], [colors.primaryTint, ...toneColors]),
  ...Object.values(tones).flatMap((tone) => combineColors([colors[tone.text]], [colors[tone.background]])),
  ...combineColors([colors.onPrimary], [colors.primary, colors.danger, colors.text]),
  ...combineColors([colors.nightText, colors.nightTextMuted, colors.highlight], [colors.night, colors.nightSurface]),
  ...combineColors([colors.nightText], clothColors),
  ...combineColors([colors.night], [colors.highlight]),
];

test.each(colorPairs)('%s text on %s meets WCAG AA', (text, background) => {
  expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
});

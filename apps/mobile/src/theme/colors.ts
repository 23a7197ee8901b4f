export const colors = {
  background: '#FAF7EF',
  surface: '#FFFDF7',
  mutedFill: '#EFE9DA',
  hairline: '#E0D8C6',
  outline: '#3D3229',
  shadow: 'rgba(61, 50, 41, 0.16)',
  scrim: 'rgba(41, 32, 25, 0.55)',

  text: '#3D3229',
  textMuted: '#6E655A',
  link: '#A1502F',
  primary: '#B4532F',
  onPrimary: '#FFFDF7',
  primaryTint: '#F6E3D7',
  accent: '#D97757',

  success: '#46603A',
  successTint: '#EEF1E6',
  warning: '#7A5200',
  warningTint: '#FBF0D6',
  danger: '#A8321F',
  dangerTint: '#FBE6E1',

  night: '#1F2547',
  nightSurface: '#343D6E',
  nightText: '#FFF8EA',
  nightTextMuted: '#B9BFDD',
  highlight: '#F7C948',
} as const;

export type ColorName = keyof typeof colors;

export const moodColors = {
  happy: '#F7C948',
  calm: '#9CC5A1',
  sad: '#93B4DC',
  angry: '#EA8467',
  excited: '#F5A3B8',
  scared: '#BBA5D6',
} as const;

export const moodTints: Record<keyof typeof moodColors, string> = {
  happy: '#FDF1C7',
  calm: '#E4F0E2',
  sad: '#E3ECF7',
  angry: '#FBE5DD',
  excited: '#FDE8EE',
  scared: '#EFE9F6',
};

/** The bindings of essays and life books. Their titles are stamped in `colors.nightText`. */
export const clothColors = ['#587140', '#566A94', '#8C4A3C', '#6B5685', '#3F6B6B', '#805F2E'] as const;

export const tones = {
  info: { text: 'text', background: 'mutedFill' },
  success: { text: 'success', background: 'successTint' },
  warning: { text: 'warning', background: 'warningTint' },
  danger: { text: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

import { outlineGrid, overlayGrid, type Sprite } from './grid';
import { AVATAR_BODY, AVATAR_GLASSES, AVATAR_HAIR } from './grids/avatarParts';

export const SKIN_TONE_COLORS = {
  light: '#FCE8D5',
  fair: '#F7D3B0',
  medium: '#D9A878',
  tan: '#B97F50',
  dark: '#8D5B3A',
};

export const HAIR_COLORS = {
  black: { base: '#4A382F', highlight: '#6A5548' },
  brown: { base: '#7A4A2B', highlight: '#9C6A44' },
  blond: { base: '#E8BC5E', highlight: '#F8DE9A' },
  red: { base: '#C65F33', highlight: '#E58A57' },
};

export interface AvatarAppearance {
  skinTone: keyof typeof SKIN_TONE_COLORS;
  hairColor: keyof typeof HAIR_COLORS;
  hairStyle: keyof typeof AVATAR_HAIR;
  hasGlasses: boolean;
}

/** Siblings usually share skin and hair color, so the shirt follows the hair style to tell them apart. */
const SHIRT_COLORS: Record<AvatarAppearance['hairStyle'], string> = {
  short: '#67A99B',
  curly: '#EA8467',
  bob: '#93B4DC',
  long: '#BBA5D6',
  pigtails: '#F7C948',
};

export function buildAvatar({ skinTone, hairColor, hairStyle, hasGlasses }: AvatarAppearance): Sprite {
  const head = overlayGrid(AVATAR_BODY, AVATAR_HAIR[hairStyle]);
  return {
    grid: outlineGrid(hasGlasses ? overlayGrid(head, AVATAR_GLASSES) : head),
    palette: {
      s: SKIN_TONE_COLORS[skinTone],
      h: HAIR_COLORS[hairColor].base,
      H: HAIR_COLORS[hairColor].highlight,
      t: SHIRT_COLORS[hairStyle],
      p: '#E8837E',
      m: skinTone === 'dark' ? '#5A2A1C' : '#A1502F',
      r: '#E8635E',
      g: '#3F6FA8',
      l: '#F4F8FC',
    },
  };
}

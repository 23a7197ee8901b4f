import type { hats } from './headwear';

export interface Appearance {
  garment: 'trousers' | 'skirt' | 'robe';
  topColor: string;
  bottomColor: string;
  trimColor: string;
  hairStyle: 'short' | 'topknot' | 'bun' | 'pigtails' | 'bald';
  hairColor: string;
  /** Buttons in place of the crossed collar. */
  hasButtons?: boolean;
  beard?: 'long' | 'short' | 'moustache';
  hat?: keyof typeof hats;
}

const black = '#3A2C26';
const white = '#ECE7DF';

const hatWeaver: Appearance = {
  garment: 'trousers',
  topColor: '#4F6D9A',
  bottomColor: '#6B5B4E',
  trimColor: '#E2BC6B',
  hairStyle: 'bald',
  hairColor: white,
  beard: 'short',
};

export const cast = {
  mother: {
    garment: 'skirt',
    topColor: '#F8DF9A',
    bottomColor: '#C9566A',
    trimColor: '#B4532F',
    hairStyle: 'bun',
    hairColor: black,
  },
  thief: {
    garment: 'trousers',
    topColor: '#7F8794',
    bottomColor: '#5C6370',
    trimColor: '#D8D2C4',
    hairStyle: 'short',
    hairColor: black,
    beard: 'moustache',
    hat: 'headscarf',
  },
  heungbu: {
    garment: 'trousers',
    topColor: '#6FA8CC',
    bottomColor: '#EFE3C8',
    trimColor: '#46607F',
    hairStyle: 'topknot',
    hairColor: black,
    hat: 'headband',
  },
  nolbu: {
    garment: 'robe',
    topColor: '#8A5BA6',
    bottomColor: '#744A90',
    trimColor: '#F7C948',
    hairStyle: 'short',
    hairColor: black,
    beard: 'moustache',
    hat: 'gat',
  },
  girl: {
    garment: 'skirt',
    topColor: '#F7C948',
    bottomColor: '#D0432F',
    trimColor: '#D0432F',
    hairStyle: 'pigtails',
    hairColor: black,
  },
  villager: {
    garment: 'robe',
    topColor: '#E08A6D',
    bottomColor: '#D0775B',
    trimColor: '#5FA391',
    hairStyle: 'topknot',
    hairColor: black,
  },
  villageGirl: {
    garment: 'trousers',
    topColor: '#DB4A34',
    bottomColor: '#B93626',
    trimColor: '#F7C948',
    hairStyle: 'pigtails',
    hairColor: black,
  },
  boy: {
    garment: 'trousers',
    topColor: '#5FA391',
    bottomColor: '#46607F',
    trimColor: '#FFF8EA',
    hairStyle: 'short',
    hairColor: black,
  },
  traveler: {
    garment: 'robe',
    topColor: '#A39078',
    bottomColor: '#8D7B65',
    trimColor: '#6B5B4E',
    hairStyle: 'bald',
    hairColor: white,
    beard: 'long',
  },
  redRobedTraveler: {
    garment: 'robe',
    topColor: '#DB4A34',
    bottomColor: '#C23A2A',
    trimColor: '#F7C948',
    hairStyle: 'bald',
    hairColor: white,
    beard: 'long',
  },
  moonSpirit: {
    garment: 'robe',
    topColor: '#A9B8F0',
    bottomColor: '#8FA0E2',
    trimColor: '#F7C948',
    hairStyle: 'bald',
    hairColor: '#FFFFFF',
    beard: 'long',
  },
  grandmother: {
    garment: 'robe',
    topColor: '#9672A8',
    bottomColor: '#84619A',
    trimColor: '#F5D9A0',
    hairStyle: 'topknot',
    hairColor: white,
  },
  hatWeaver,
  hatWeaverInScarf: { ...hatWeaver, hat: 'headscarf' },
  tallRobber: {
    garment: 'trousers',
    topColor: '#9A4B3C',
    bottomColor: '#4A3F52',
    trimColor: '#3A3142',
    hairStyle: 'short',
    hairColor: black,
    beard: 'short',
    hat: 'banditHat',
    hasButtons: true,
  },
  shortRobber: {
    garment: 'trousers',
    topColor: '#66794A',
    bottomColor: '#5A4030',
    trimColor: '#3A3142',
    hairStyle: 'short',
    hairColor: '#A85A2C',
    beard: 'moustache',
    hat: 'banditHat',
    hasButtons: true,
  },
  farmer: {
    garment: 'trousers',
    topColor: '#5F8763',
    bottomColor: '#6B4832',
    trimColor: '#D0432F',
    hairStyle: 'short',
    hairColor: '#A8703C',
    beard: 'short',
    hat: 'woolCap',
    hasButtons: true,
  },
} satisfies Record<string, Appearance>;

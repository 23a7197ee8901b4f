export { Avatar, DEFAULT_APPEARANCE } from './Avatar';
export { HAIR_COLORS, SKIN_TONE_COLORS } from './buildAvatar';
export { buildSpritePaths, getGridSize } from './grid';
export { MASCOT, MASCOT_PALETTE } from './grids/mascot';
export { Mascot } from './Mascot';
export { MoodFace } from './MoodFace';
export { TabIcon } from './TabIcon';

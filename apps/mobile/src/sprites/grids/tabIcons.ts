import type { Grid, Palette } from '../grid';

export const ACTIVE_TAB_PALETTE: Palette = {
  r: '#C15F3C', // red
  c: '#F2E3C8', // cream
  d: '#8C5A3C', // door
  w: '#FFFDF7', // white
  t: '#B5AC9C', // text lines
  y: '#F7C948', // yellow
  g: '#9CC5A1', // green
  b: '#93B4DC', // blue
};

export const INACTIVE_TAB_PALETTE: Palette = {
  '#': '#857C70',
  r: '#B5AC9C',
  c: '#E9E3D6',
  d: '#9C9385',
  w: '#FFFDF7',
  t: '#B5AC9C',
  y: '#D9D2C4',
  g: '#C6BFB3',
  b: '#C6BFB3',
};

export const TAB_ICONS = {
  home: [
    '........##........',
    '.......#rr#.......',
    '......#rrrr#......',
    '.....#rrrrrr#.....',
    '....#rrrrrrrr#....',
    '...#rrrrrrrrrr#...',
    '..#rrrrrrrrrrrr#..',
    '.#rrrrrrrrrrrrrr#.',
    '#rrrrrrrrrrrrrrrr#',
    '.##cccccccccccc##.',
    '..#cccccccccccc#..',
    '..#ccccddddcccc#..',
    '..#ccccddddcccc#..',
    '..#ccccddddcccc#..',
    '..#ccccddddcccc#..',
    '..#ccccddddcccc#..',
    '...############...',
    '..................',
  ],
  library: [
    '..................',
    '..................',
    '..##############..',
    '.#wwwwwwwccccccc#.',
    '.#wwwwwwwccccccc#.',
    '#rwwwwwwwcccccccr#',
    '#rwwtttwwcctttccr#',
    '#rwwwwwwwcccccccr#',
    '#rwwtttwwcctttccr#',
    '#rwwwwwwwcccccccr#',
    '#rwwttwwwcccttccr#',
    '#rwwwwwwwcccccccr#',
    '#rwwwwwwwcccccccr#',
    '#rrrrrrrrrrrrrrrr#',
    '#rrrrrrrrrrrrrrrr#',
    '.################.',
    '..................',
    '..................',
  ],
  moods: [
    '..................',
    '.......####.......',
    '......#yyyy#......',
    '......#yyyy#......',
    '......#yyyy#......',
    '......#yyyy#####..',
    '......#yyyy#gggg#.',
    '......#yyyy#gggg#.',
    '..#####yyyy#gggg#.',
    '.#bbbb#yyyy#gggg#.',
    '.#bbbb#yyyy#gggg#.',
    '.#bbbb#yyyy#gggg#.',
    '.#bbbb#yyyy#gggg#.',
    '.#bbbb#yyyy#gggg#.',
    '.#bbbb#yyyy#gggg#.',
    '.#bbbb#yyyy#gggg#.',
    '..####.####.####..',
    '..................',
  ],
  settings: [
    '.......####.......',
    '......#yyyy#......',
    '...##.#yyyy#.##...',
    '..#yy##yyyy##yy#..',
    '..#yyyyyyyyyyyy#..',
    '...#yyyyyyyyyy#...',
    '.###yyyyyyyyyy###.',
    '#yyyyyy####yyyyyy#',
    '#yyyyyy####yyyyyy#',
    '#yyyyyy####yyyyyy#',
    '#yyyyyy####yyyyyy#',
    '.###yyyyyyyyyy###.',
    '...#yyyyyyyyyy#...',
    '..#yyyyyyyyyyyy#..',
    '..#yy##yyyy##yy#..',
    '...##.#yyyy#.##...',
    '......#yyyy#......',
    '.......####.......',
  ],
} satisfies Record<string, Grid>;

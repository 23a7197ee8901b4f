import type { Grid, Palette } from '../grid';

export const MASCOT_PALETTE: Palette = {
  l: '#8AA36B', // leaf
  L: '#5A7340', // leaf shade
  b: '#6B4129', // stem and brim
  c: '#8C5A3C', // cap
  d: '#B98A64', // cap dots
  n: '#EDB877', // nut
  s: '#C98A4B', // nut shade
  p: '#E8837E', // cheeks
  w: '#8FB8E0', // sweat drop
};

export const MASCOT: Grid = [
  '............####......',
  '..........##llll#.....',
  '.........#bbLLll#.....',
  '.......###bb####......',
  '....###dcccdccc###....',
  '...#cccccccccccccc#...',
  '..#dcccdcccdcccdccc#..',
  '.#cccccccccccccccccc#.',
  '#ccdcccdcccdcccdcccdc#',
  '#cccccccccccccccccccc#',
  '.#bbbbbbbbbbbbbbbbbb#.',
  '..#nnnnnnnnnnnnnnss#..',
  '..#nnnnnnnnnnnnnnns#..',
  '..#nnnn#nnnnnn#nnns#..',
  '..#nnnn#nnnnnn#nnss#..',
  '..#snppnnnnnnnnppss#..',
  '..#snppnn#nn#nnppss#..',
  '...#snnnnn##nnnnss#...',
  '...#snnnnnnnnnnsss#...',
  '....#ssnnnnnnnsss#....',
  '.....#ssssssssss#.....',
  '......##ssssss##......',
  '........##ss##........',
  '..........##..........',
];

/** Drawn over `MASCOT` during a blink. */
export const MASCOT_CLOSED_EYES: Grid = [
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '.......n......n.......',
  '......###....###......',
];

/** Drawn over `MASCOT` when something has failed. */
export const MASCOT_WORRIED_FACE: Grid = [
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '......................',
  '.................w....',
  '.................w....',
  '................www...',
  '................www...',
  '......................',
  '.........n##n.........',
  '.........#nn#.........',
];

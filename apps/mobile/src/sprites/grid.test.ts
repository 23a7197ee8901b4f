import { buildSpritePaths, outlineGrid, overlayGrid } from './grid';
import { AVATAR_BODY, AVATAR_GLASSES, AVATAR_HAIR } from './grids/avatarParts';
import { MASCOT, MASCOT_CLOSED_EYES } from './grids/mascot';
import { MOOD_FACES } from './grids/moodFaces';
import { TAB_ICONS } from './grids/tabIcons';

test('overlayGrid keeps the base where the layer is transparent or absent', () => {
  expect(overlayGrid(['aa', 'aa'], ['.b'])).toEqual(['ab', 'aa']);
});

test('outlineGrid inks edge neighbors and leaves corners transparent', () => {
  expect(outlineGrid(['...', '.a.', '...'])).toEqual(['.#.', '#a#', '.#.']);
});

test('buildSpritePaths merges the runs of one color into one path', () => {
  const paths = buildSpritePaths({ grid: ['aa.', '..a'], palette: { a: 'red' } });

  expect(paths).toEqual([{ color: 'red', pathData: 'M0 0h2v1h-2zM2 1h1v1h-1z' }]);
});

test('buildSpritePaths names a character that the palette lacks', () => {
  expect(() => buildSpritePaths({ grid: ['.x'], palette: {} })).toThrow('palette has no color for "x" at x=1, y=0');
});

test.each([
  ['mascot', [MASCOT, MASCOT_CLOSED_EYES]],
  ['avatar', [AVATAR_BODY, AVATAR_GLASSES, ...Object.values(AVATAR_HAIR)]],
  ['mood face', Object.values(MOOD_FACES).map((face) => face.grid)],
  ['tab icon', Object.values(TAB_ICONS)],
])('all %s rows have the same width', (_name, grids) => {
  expect(new Set(grids.flat().map((row) => row.length)).size).toBe(1);
});

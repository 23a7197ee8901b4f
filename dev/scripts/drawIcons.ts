// Draws the app icon, the Android adaptive icons and the splash image from the mascot sprite.
import path from 'node:path';

import sharp from 'sharp';

import { buildSpritePaths, getGridSize, type Grid } from '../../apps/mobile/src/sprites/grid.ts';
import { MASCOT, MASCOT_PALETTE } from '../../apps/mobile/src/sprites/grids/mascot.ts';
import { mobileDirectory } from '../paths.ts';

const SIZE = 1024;
const MOON_COLOR = '#FDF0C4';
const STARS = [
  [120, 150, 14],
  [890, 120, 10],
  [930, 850, 14],
  [100, 880, 10],
] as const;

/** Centers `grid` at a whole `scale`, so that every pixel stays square. */
function drawSprite(grid: Grid, scale: number): string {
  const { width, height } = getGridSize(grid);
  const paths = buildSpritePaths({ grid, palette: MASCOT_PALETTE }).map(
    ({ color, pathData }) => `<path fill="${color}" d="${pathData}"/>`,
  );
  const transform = `translate(${(SIZE - width * scale) / 2} ${(SIZE - height * scale) / 2}) scale(${scale})`;
  return `<g transform="${transform}" shape-rendering="crispEdges">${paths.join('')}</g>`;
}

function drawMoon(radius: number): string {
  const circle = `cx="${SIZE / 2}" cy="${SIZE / 2}" fill="${MOON_COLOR}"`;
  return `<circle ${circle} r="${radius * 1.13}" opacity="0.14"/><circle ${circle} r="${radius}"/>`;
}

function drawNightSky(): string {
  const stars = STARS.map(
    ([x, y, pixel]) =>
      `<path fill="#F7C948" d="M${x} ${y - pixel}h${pixel}v${3 * pixel}h${-pixel}zM${x - pixel} ${y}h${3 * pixel}v${pixel}h${-3 * pixel}z"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#2E3466"/><stop offset="1" stop-color="#5A5192"/></linearGradient>
    <rect width="${SIZE}" height="${SIZE}" fill="url(#sky)"/>${stars.join('')}`;
}

function createImage(markup: string) {
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${markup}</svg>`));
}

// Android tints the monochrome icon by its alpha alone, so the nut and cheeks are cut out to leave a face.
const silhouette = MASCOT.map((row) => row.replace(/[nspd]/g, '.').replace(/[^.]/g, '#'));

const images = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': createImage(drawNightSky() + drawMoon(400) + drawSprite(MASCOT, 26)).removeAlpha(),
  // A launcher may crop an adaptive icon to a circle of 61% of its width.
  'adaptive-icon.png': createImage(drawMoon(280) + drawSprite(MASCOT, 18)),
  'monochrome-icon.png': createImage(drawSprite(silhouette, 20)),
  'splash-icon.png': createImage(drawSprite(MASCOT, 28)),
};
for (const [name, image] of Object.entries(images)) await image.toFile(path.join(mobileDirectory, 'assets', name));

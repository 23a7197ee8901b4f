/** Rows of equal length with one character per pixel: `.` is transparent, `#` is ink, and the rest are palette keys. */
export type Grid = readonly string[];

/** Colors by grid character. */
export type Palette = Readonly<Record<string, string>>;

export interface Sprite {
  grid: Grid;
  palette: Palette;
}

export interface SpritePath {
  color: string;
  pathData: string;
}

const TRANSPARENT = '.';
const INK = '#';
const INK_COLOR = '#3D3229';

function getPixel(grid: Grid, x: number, y: number): string {
  return grid[y]?.[x] ?? TRANSPARENT;
}

function mapPixels(grid: Grid, getNextPixel: (pixel: string, x: number, y: number) => string): Grid {
  return grid.map((row, y) => Array.from(row, (pixel, x) => getNextPixel(pixel, x, y)).join(''));
}

export function getGridSize(grid: Grid): { width: number; height: number } {
  return { width: grid[0]?.length ?? 0, height: grid.length };
}

/** Draws `layer` over `base`, aligned at the top left. The result has the size of `base`. */
export function overlayGrid(base: Grid, layer: Grid): Grid {
  return mapPixels(base, (pixel, x, y) => (getPixel(layer, x, y) === TRANSPARENT ? pixel : getPixel(layer, x, y)));
}

/** Inks every transparent pixel that shares an edge with a filled one. */
export function outlineGrid(grid: Grid): Grid {
  return mapPixels(grid, (pixel, x, y) => {
    const neighbors = [
      getPixel(grid, x - 1, y),
      getPixel(grid, x + 1, y),
      getPixel(grid, x, y - 1),
      getPixel(grid, x, y + 1),
    ];
    return pixel === TRANSPARENT && neighbors.some((neighbor) => neighbor !== TRANSPARENT) ? INK : pixel;
  });
}

/** Returns one SVG path per color, made of a rectangle per horizontal run, to keep the native view count low. */
export function buildSpritePaths({ grid, palette }: Sprite): SpritePath[] {
  const colors: Palette = { [INK]: INK_COLOR, ...palette };
  const pathDataByColor = new Map<string, string>();
  grid.forEach((row, y) => {
    for (const { 0: run, index: x } of row.matchAll(/([^.])\1*/g)) {
      const key = run.charAt(0);
      const color = colors[key];
      if (color === undefined) throw new Error(`palette has no color for "${key}" at x=${x}, y=${y}`);
      pathDataByColor.set(color, `${pathDataByColor.get(color) ?? ''}M${x} ${y}h${run.length}v1h-${run.length}z`);
    }
  });
  return Array.from(pathDataByColor, ([color, pathData]) => ({ color, pathData }));
}

/** Scales `part`, which is SVG markup drawn around its own origin, and moves that origin to (`x`, `y`). */
export function transformPart(part: string, x: number, y: number, scale = 1): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${part}</g>`;
}

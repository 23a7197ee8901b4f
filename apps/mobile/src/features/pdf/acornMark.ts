import { buildSpritePaths, getGridSize, MASCOT, MASCOT_PALETTE } from '../../sprites';
import { html } from './html';

const { width, height } = getGridSize(MASCOT);
const paths = buildSpritePaths({ grid: MASCOT, palette: MASCOT_PALETTE });

/** The mascot as inline SVG. Set its size through the class `acorn`. */
export const acornMarkHtml = html`<svg
  class="acorn"
  width="${width * 2}"
  height="${height * 2}"
  viewBox="0 0 ${width} ${height}"
  shape-rendering="crispEdges"
>
  ${paths.map(({ color, pathData }) => html`<path fill="${color}" d="${pathData}" />`)}
</svg>`;

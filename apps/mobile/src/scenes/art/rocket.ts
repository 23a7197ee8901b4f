import { transformPart } from './parts/transformPart';
import { drawCloud, drawRocket, drawSky, drawStars } from './parts/sky';

export const rocket = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400">
  ${drawSky('#232A52', '#474680', '#8B78A8')}
  ${drawStars(66, 400)}
  <circle cx="84" cy="96" r="34" fill="#E79A84"/>
  <ellipse cx="84" cy="96" rx="58" ry="11" fill="none" stroke="#F7CE9A" stroke-width="5" transform="rotate(-18 84 96)"/>
  ${transformPart(drawRocket(28), 226, 196, 2.1)}
  ${transformPart(drawCloud('#B9A6CC'), 80, 404, 3)}
  ${transformPart(drawCloud('#D7C4DA'), 310, 410, 3.2)}
</svg>`;

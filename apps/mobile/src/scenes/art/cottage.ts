import { child } from './parts/characters';
import { drawFlower, drawFruitTree, drawPine, house } from './parts/landscape';
import { transformPart } from './parts/transformPart';
import { drawCloud, drawSky } from './parts/sky';

export const cottage = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400">
  ${drawSky('#BFD9E8', '#EAF1E2', '#FCEFD2')}
  ${transformPart(drawCloud('#fff'), 96, 96, 1.3)}
  ${transformPart(drawCloud('#fff'), 318, 66, 0.9)}
  <path d="M0 262C90 206 160 206 230 262S350 284 400 252V400H0z" fill="#B9CD95"/>
  ${transformPart(drawPine('#5F8763'), 340, 272, 0.9)}
  <path d="M0 312C90 290 160 290 230 312S350 324 400 302V400H0z" fill="#96B57C"/>
  ${transformPart(house, 236, 312, 1.5)}
  ${transformPart(drawFruitTree('#F5B8C4', '#FFF8EA'), 70, 326, 1.1)}
  <path d="M0 366C90 356 160 356 230 366S350 374 400 356V400H0z" fill="#7C9F68"/>
  ${transformPart(child, 150, 376, 0.95)}
  ${transformPart(drawFlower('#fff'), 250, 358)}
  ${transformPart(drawFlower('#F5A3B8'), 300, 372)}
  ${transformPart(drawFlower('#fff'), 346, 356)}
</svg>`;

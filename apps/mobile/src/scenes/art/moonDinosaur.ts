import { child, dinosaur } from './parts/characters';
import { drawFlower, drawPine, fern } from './parts/landscape';
import { transformPart } from './parts/transformPart';
import { drawCloud, drawRocket, drawSky, drawStars, moon } from './parts/sky';

export const moonDinosaur = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400">
  ${drawSky('#2E3563', '#5A5490', '#E79A84', '#F7CE9A')}
  ${drawStars(46, 205)}
  ${transformPart(moon, 78, 92, 0.32)}
  ${transformPart(drawRocket(32), 330, 86, 0.62)}
  ${transformPart(drawCloud('#8B78A8'), 215, 150, 0.9)}
  <path d="M0 282C90 230 160 230 230 282S350 304 400 272V400H0z" fill="#6E6A98"/>
  ${transformPart(drawPine('#4C5580'), 36, 282, 0.7)}
  ${transformPart(drawPine('#4C5580'), 74, 266, 0.5)}
  <path d="M0 322C90 298 160 298 230 322S350 338 400 312V400H0z" fill="#55806A"/>
  <path d="M0 356C90 342 160 342 230 356S350 364 400 346V400H0z" fill="#436B55"/>
  ${transformPart(dinosaur, 262, 346, 1.1)}
  ${transformPart(child, 120, 356, 1.08)}
  ${transformPart(fern, 14, 404, 1.3)}
  ${transformPart(fern, 388, 408, 1.2)}
  ${transformPart(drawFlower('#FFF8EA'), 60, 368)}
  ${transformPart(drawFlower('#F5A3B8'), 186, 376)}
  ${transformPart(drawFlower('#FFF8EA'), 326, 378)}
</svg>`;

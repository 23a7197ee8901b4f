import { rabbit } from './parts/characters';
import { reeds } from './parts/landscape';
import { transformPart } from './parts/transformPart';
import { drawCloud, drawSky, drawStars, moon } from './parts/sky';

export const moonRabbit = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400">
  ${drawSky('#1F2547', '#39447A', '#5F6BA0')}
  ${drawStars(52, 270)}
  ${transformPart(moon, 212, 170, 0.92)}
  ${transformPart(drawCloud('#59639B'), 84, 214, 1.3)}
  ${transformPart(drawCloud('#4A5590'), 340, 110)}
  <path d="M0 322C90 296 160 296 230 322S350 336 400 312V400H0z" fill="#35486A"/>
  <path d="M0 356C90 330 160 330 230 356S350 362 400 346V400H0z" fill="#283A55"/>
  ${transformPart(rabbit, 196, 346, 1.55)}
  ${transformPart(reeds, 44, 396, 1.4)}
  ${transformPart(reeds, 332, 398, 1.5)}
  ${transformPart(reeds, 86, 404)}
</svg>`;

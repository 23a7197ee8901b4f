import { child, dinosaur } from './parts/characters';
import { drawFlower } from './parts/landscape';
import { transformPart } from './parts/transformPart';
import { drawCloud, drawSky } from './parts/sky';

export const kidsTile = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 135 400 200">
  ${drawSky('#FBE3B0', '#FCEFD2', '#FCEFD2')}
  <circle cx="300" cy="215" r="74" fill="#F9D27A"/>
  ${transformPart(drawCloud('#fff'), 196, 178, 0.6)}
  ${transformPart(drawCloud('#fff'), 372, 160, 0.5)}
  <path d="M0 300C90 290 160 290 230 300S350 290 400 290V400H0z" fill="#B9CD95"/>
  <path d="M0 316C90 312 160 312 230 316S350 320 400 306V400H0z" fill="#96B57C"/>
  ${transformPart(dinosaur, 318, 316, 0.8)}
  ${transformPart(child, 228, 320, 0.8)}
  ${transformPart(drawFlower('#fff'), 186, 316)}
  ${transformPart(drawFlower('#F5A3B8'), 372, 322)}
</svg>`;

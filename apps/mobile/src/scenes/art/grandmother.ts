import { elderlyWoman } from './parts/characters';
import { drawFruitTree, house } from './parts/landscape';
import { transformPart } from './parts/transformPart';
import { drawCloud, drawSky } from './parts/sky';

export const grandmother = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400">
  ${drawSky('#F6D9BE', '#FAEBD4', '#FAEBD4')}
  ${transformPart(drawCloud('#FFF8EA'), 310, 96)}
  <path d="M0 270C90 230 160 230 230 270S350 290 400 260V400H0z" fill="#DDBF8B"/>
  ${transformPart(house, 318, 288)}
  <path d="M0 312C90 294 160 294 230 312S350 322 400 302V400H0z" fill="#C3A866"/>
  ${transformPart(drawFruitTree('#8AA36B', '#EE8B3E'), 76, 316, 1.35)}
  ${transformPart(elderlyWoman, 206, 404, 1.95)}
</svg>`;

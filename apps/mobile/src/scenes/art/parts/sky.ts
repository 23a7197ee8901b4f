import { scatterPoints, SCENE_SIZE } from '../../scatterPoints';
import { transformPart } from './transformPart';

export const moon = `
  <circle r="190" fill="#FCEFC0" opacity=".08"/>
  <circle r="140" fill="#FCEFC0" opacity=".14"/>
  <circle r="100" fill="#FCEFC0"/>
  <g fill="#E9CF8F" opacity=".55">
    <circle cx="-35" cy="-25" r="20"/>
    <circle cx="30" cy="35" r="14"/>
    <circle cx="40" cy="-35" r="9"/>
  </g>`;

const dot = '<circle r="1.4" fill="#FFF6D9" opacity=".75"/>';
const sparkle = '<path d="M0-7Q0 0 7 0Q0 0 0 7Q0 0-7 0Q0 0 0-7" fill="#FCE9A8"/>';

/** Fills the scene with a vertical gradient through `colors`, which are evenly spaced. */
export function drawSky(...colors: string[]): string {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  return `
    <defs><linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient></defs>
    <rect width="${SCENE_SIZE}" height="${SCENE_SIZE}" fill="url(#sky)"/>`;
}

/** Scatters `count` stars over the top `height` units of the scene. Every fifth is a sparkle. */
export function drawStars(count: number, height: number): string {
  return scatterPoints(count, height)
    .map(({ x, y }, index) => transformPart(index % 5 === 0 ? sparkle : dot, x, y, 0.7 + (index % 3) * 0.2))
    .join('');
}

export function drawCloud(color: string): string {
  return `<path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a9 9 0 0 1 5 12z" fill="${color}"/>`;
}

export function drawRocket(angle: number): string {
  return `
    <g transform="rotate(${angle})">
      <path d="M-9 40Q0 84 9 40z" fill="#F7C948"/>
      <path d="M-14 16-32 46-10 38zM14 16 32 46 10 38z" fill="#C15F3C"/>
      <path d="M0-52C24-28 22 16 12 42H-12C-22 16-24-28 0-52" fill="#FFF8EA"/>
      <path d="M0-52Q12-40 15-26H-15Q-12-40 0-52" fill="#D97757"/>
      <circle cy="-4" r="10" fill="#93B4DC" stroke="#C15F3C" stroke-width="3.5"/>
    </g>`;
}

export const house = `
  <rect x="-36" y="-44" width="72" height="44" fill="#F2E3C8"/>
  <rect x="16" y="-80" width="11" height="24" fill="#8C5A3C"/>
  <path d="M-46-42 0-80 46-42z" fill="#B3542F" stroke="#B3542F" stroke-width="5" stroke-linejoin="round"/>
  <path d="M-24 0v-20a9 9 0 0 1 18 0v20z" fill="#8C5A3C"/>
  <rect x="6" y="-31" width="19" height="17" rx="2" fill="#F7C948"/>
  <path d="M15.5-31v17M6-22.50h19" stroke="#8C5A3C" stroke-width="1.6"/>`;

export const reeds = `
  <g transform="rotate(-14)">
    <path d="M0 0q2-40 10-64" stroke="#9DA67F" stroke-width="1.6" fill="none"/>
    <path d="M9-60q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
  </g>
  <g transform="rotate(0)">
    <path d="M0 0q2-40 10-70" stroke="#9DA67F" stroke-width="1.6" fill="none"/>
    <path d="M9-66q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
  </g>
  <g transform="rotate(13)">
    <path d="M0 0q2-40 10-76" stroke="#9DA67F" stroke-width="1.6" fill="none"/>
    <path d="M9-72q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
  </g>`;

export const fern = [-55, -28, 0, 28, 55]
  .map((angle) => `<path transform="rotate(${angle})" d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill="#2F5244"/>`)
  .join('');

export function drawPine(color: string): string {
  return `
    <rect x="-3" y="-14" width="6" height="16" fill="#5A4030"/>
    <path d="M0-92 17-62H9L25-36H15L32-10H-32L-15-36H-25L-9-62H-17z" fill="${color}" stroke="${color}" stroke-width="4" stroke-linejoin="round"/>`;
}

export function drawFruitTree(crownColor: string, fruitColor: string): string {
  return `
    <path d="M-7 0q4-40-2-70h18q-6 30-2 70z" fill="#7A5238"/>
    <g fill="${crownColor}">
      <circle cy="-104" r="42"/>
      <circle cx="-38" cy="-82" r="28"/>
      <circle cx="38" cy="-82" r="28"/>
    </g>
    <g fill="${fruitColor}">
      <circle cx="-34" cy="-84" r="5.5"/>
      <circle cx="-12" cy="-116" r="5.5"/>
      <circle cx="20" cy="-100" r="5.5"/>
      <circle cx="42" cy="-76" r="5.5"/>
      <circle cx="-2" cy="-80" r="5.5"/>
      <circle cx="16" cy="-128" r="5.5"/>
    </g>`;
}

export function drawFlower(color: string): string {
  const petals = [0, 72, 144, 216, 288].map((angle) => `<circle transform="rotate(${angle})" cy="-3.4" r="2.7"/>`);
  return `
    <path d="M0 0v12" stroke="#46603A" stroke-width="1.6"/>
    <g fill="${color}">${petals.join('')}</g>
    <circle r="2" fill="#F7C948"/>`;
}

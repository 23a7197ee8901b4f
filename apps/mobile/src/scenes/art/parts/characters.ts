const face = `
  <ellipse cx="-8" cy="2" rx="2" ry="2.7" fill="#3D3229"/>
  <ellipse cx="8" cy="2" rx="2" ry="2.7" fill="#3D3229"/>
  <circle cx="-14" cy="9" r="4" fill="#EE8F7B" opacity=".6"/>
  <circle cx="14" cy="9" r="4" fill="#EE8F7B" opacity=".6"/>
  <path d="M-4 9q4 5 8 0" fill="none" stroke="#A1502F" stroke-width="1.9" stroke-linecap="round"/>`;

export const child = `
  <ellipse cy="1" rx="22" ry="4" opacity=".14"/>
  <path d="M-7-20v17M7-20v17" stroke="#F2D0AE" stroke-width="7" stroke-linecap="round"/>
  <path d="M-13 0v-8h10v8zM3 0v-8h10v8z" fill="#C15F3C" stroke="#C15F3C" stroke-width="3" stroke-linejoin="round"/>
  <path d="M-11-50-24-32M11-50 30-66" stroke="#E9B33B" stroke-width="9" stroke-linecap="round"/>
  <circle cx="-26" cy="-29" r="4.5" fill="#F2D0AE"/>
  <circle cx="33" cy="-69" r="4.5" fill="#F2D0AE"/>
  <path d="M-11-56h22l11 36q-22 7-44 0z" fill="#F7C948"/>
  <circle cy="-44" r="1.7" fill="#A1502F"/>
  <circle cy="-34" r="1.7" fill="#A1502F"/>
  <g transform="translate(0 -76)">
    <circle cx="-21" cy="-18" r="10" fill="#3A2C26"/>
    <circle cx="21" cy="-18" r="10" fill="#3A2C26"/>
    <circle cy="-2" r="24" fill="#3A2C26"/>
    <path d="M-21-3q12-1 18-10q9 10 24 10v5a21 20 0 0 1-42 0z" fill="#F7DBBE"/>
    <g transform="translate(0 2)">
      ${face}
    </g>
  </g>`;

export const dinosaur = `
  <ellipse cx="10" cy="1" rx="70" ry="6" opacity=".14"/>
  <g fill="#F0A35E">
    <path transform="rotate(30 -32 -128)" d="M-41 -122q9-26 18 0z"/>
    <path transform="rotate(50 -22 -104)" d="M-31 -98q9-26 18 0z"/>
    <path transform="rotate(25 -6 -82)" d="M-15 -76q9-26 18 0z"/>
    <path transform="rotate(0 20 -80)" d="M11 -74q9-26 18 0z"/>
    <path transform="rotate(22 46 -72)" d="M37 -66q9-26 18 0z"/>
    <path transform="rotate(35 68 -54)" d="M59 -48q9-26 18 0z"/>
  </g>
  <rect x="-8" y="-26" width="17" height="27" rx="7" fill="#5C9A80"/>
  <rect x="44" y="-26" width="17" height="27" rx="7" fill="#5C9A80"/>
  <path d="M-56-126C-58-90-52-16 4-14H48C80-14 108-34 116-66C98-48 82-46 70-54C52-80 14-84-8-76C-22-78-28-104-30-132z" fill="#79B89A"/>
  <path d="M-55-100C-52-60-40-16 4-14H40C-10-22-36-50-46-104z" fill="#D9EBC8"/>
  <rect x="-24" y="-30" width="19" height="32" rx="8" fill="#79B89A"/>
  <rect x="26" y="-30" width="19" height="32" rx="8" fill="#79B89A"/>
  <ellipse cx="-56" cy="-134" rx="29" ry="21" fill="#79B89A"/>
  <g fill="#5C9A80">
    <circle cx="18" cy="-60" r="6"/>
    <circle cx="38" cy="-50" r="4.5"/>
    <circle cx="4" cy="-48" r="3.5"/>
  </g>
  <ellipse cx="-56" cy="-140" rx="2.6" ry="3.4" fill="#3D3229"/>
  <circle cx="-47" cy="-129" r="5" fill="#EE8F7B" opacity=".7"/>
  <path d="M-78-128q10 8 21 2" fill="none" stroke="#3D3229" stroke-width="2" stroke-linecap="round"/>`;

export const elderlyWoman = `
  <path d="M-40 0q-2-62 40-66q42 4 40 66z" fill="#8B6B9C"/>
  <path d="M-13-64 0-42 13-64z" fill="#FFF8EA"/>
  <path d="M-32-40q2 22 22 22M32-40q-2 22-22 22" stroke="#745685" stroke-width="13" fill="none" stroke-linecap="round"/>
  <rect x="-10" y="-32" width="20" height="18" rx="5" fill="#FFF8EA"/>
  <circle cx="-11" cy="-20" r="5.5" fill="#F2D0AE"/>
  <circle cx="11" cy="-20" r="5.5" fill="#F2D0AE"/>
  <g transform="translate(0 -86)">
    <circle cy="-28" r="12" fill="#DCD6CE"/>
    <circle cy="-3" r="26" fill="#ECE7DF"/>
    <path d="M-22 0q16-2 22-16q6 14 22 16v2a22 22 0 0 1-44 0z" fill="#F7DBBE"/>
    <g transform="translate(0 3)">
      ${face}
    </g>
    <g fill="none" stroke="#8C5A3C" stroke-width="1.5">
      <circle cx="-8.5" cy="5" r="7"/>
      <circle cx="8.5" cy="5" r="7"/>
    </g>
  </g>`;

export const rabbit = `
  <ellipse cy="1" rx="30" ry="4" opacity=".15"/>
  <circle cx="26" cy="-12" r="8" fill="#fff"/>
  <ellipse cx="2" cy="-22" rx="24" ry="23" fill="#F6EFE4"/>
  <g transform="translate(-6 -54)">
    <ellipse cx="-8" cy="-34" rx="7" ry="23" fill="#FFFBF3" transform="rotate(-8)"/>
    <ellipse cx="8" cy="-34" rx="7" ry="23" fill="#FFFBF3" transform="rotate(12)"/>
    <ellipse cx="-8" cy="-33" rx="3" ry="15" fill="#F5B8B8" transform="rotate(-8)"/>
    <ellipse cx="8" cy="-33" rx="3" ry="15" fill="#F5B8B8" transform="rotate(12)"/>
    <ellipse rx="23" ry="20" fill="#FFFBF3"/>
    <g transform="translate(0 -2)">
      ${face}
    </g>
  </g>
  <ellipse cx="-12" cy="-2" rx="10" ry="5" fill="#FFFBF3"/>
  <ellipse cx="12" cy="-2" rx="10" ry="5" fill="#FFFBF3"/>`;

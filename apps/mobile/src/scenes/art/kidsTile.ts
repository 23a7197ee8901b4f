export const kidsTile = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 135 400 200">
  <defs>
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0" stop-color="#FBE3B0"/>
      <stop offset="0.5" stop-color="#FCEFD2"/>
      <stop offset="1" stop-color="#FCEFD2"/>
    </linearGradient>
  </defs>
  <rect width="400" height="400" fill="url(#sky)"/>
  <circle cx="300" cy="215" r="74" fill="#F9D27A"/>
  <g transform="translate(196 178) scale(0.6 0.6)">
    <path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a9 9 0 0 1 5 12z" fill="#fff"/>
  </g>
  <g transform="translate(372 160) scale(0.5 0.5)">
    <path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a9 9 0 0 1 5 12z" fill="#fff"/>
  </g>
  <path d="M0 300C90 290 160 290 230 300S350 290 400 290V400H0z" fill="#B9CD95"/>
  <path d="M0 316C90 312 160 312 230 316S350 320 400 306V400H0z" fill="#96B57C"/>
  <g transform="translate(318 316) scale(0.8 0.8)">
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
    <path d="M-78-128q10 8 21 2" fill="none" stroke="#3D3229" stroke-width="2" stroke-linecap="round"/>
  </g>
  <g transform="translate(228 320) scale(0.8 0.8)">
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
        <ellipse cx="-8" cy="2" rx="2" ry="2.7" fill="#3D3229"/>
        <ellipse cx="8" cy="2" rx="2" ry="2.7" fill="#3D3229"/>
        <circle cx="-14" cy="9" r="4" fill="#EE8F7B" opacity=".6"/>
        <circle cx="14" cy="9" r="4" fill="#EE8F7B" opacity=".6"/>
        <path d="M-4 9q4 5 8 0" fill="none" stroke="#A1502F" stroke-width="1.9" stroke-linecap="round"/>
      </g>
    </g>
  </g>
  <path d="M186 316v12" stroke="#46603A" stroke-width="1.6"/>
  <circle transform="rotate(0 186 316)" cx="186" cy="312.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(72 186 316)" cx="186" cy="312.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(144 186 316)" cx="186" cy="312.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(216 186 316)" cx="186" cy="312.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(288 186 316)" cx="186" cy="312.6" r="2.7" fill="#fff"/>
  <circle cx="186" cy="316" r="2" fill="#F7C948"/>
  <path d="M372 322v12" stroke="#46603A" stroke-width="1.6"/>
  <circle transform="rotate(0 372 322)" cx="372" cy="318.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(72 372 322)" cx="372" cy="318.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(144 372 322)" cx="372" cy="318.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(216 372 322)" cx="372" cy="318.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(288 372 322)" cx="372" cy="318.6" r="2.7" fill="#F5A3B8"/>
  <circle cx="372" cy="322" r="2" fill="#F7C948"/>
</svg>`;

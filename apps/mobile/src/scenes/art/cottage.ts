export const cottage = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400">
  <defs>
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0" stop-color="#BFD9E8"/>
      <stop offset="0.5" stop-color="#EAF1E2"/>
      <stop offset="1" stop-color="#FCEFD2"/>
    </linearGradient>
  </defs>
  <rect width="400" height="400" fill="url(#sky)"/>
  <g transform="translate(96 96) scale(1.3 1.3)">
    <path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a9 9 0 0 1 5 12z" fill="#fff"/>
  </g>
  <g transform="translate(318 66) scale(0.9 0.9)">
    <path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a9 9 0 0 1 5 12z" fill="#fff"/>
  </g>
  <path d="M0 262C90 206 160 206 230 262S350 284 400 252V400H0z" fill="#B9CD95"/>
  <g transform="translate(340 272) scale(0.9 0.9)">
    <rect x="-3" y="-14" width="6" height="16" fill="#5A4030"/>
    <path d="M0-92 17-62H9L25-36H15L32-10H-32L-15-36H-25L-9-62H-17z" fill="#5F8763" stroke="#5F8763" stroke-width="4" stroke-linejoin="round"/>
  </g>
  <path d="M0 312C90 290 160 290 230 312S350 324 400 302V400H0z" fill="#96B57C"/>
  <g transform="translate(236 312) scale(1.5 1.5)">
    <rect x="-36" y="-44" width="72" height="44" fill="#F2E3C8"/>
    <rect x="16" y="-80" width="11" height="24" fill="#8C5A3C"/>
    <path d="M-46-42 0-80 46-42z" fill="#B3542F" stroke="#B3542F" stroke-width="5" stroke-linejoin="round"/>
    <path d="M-24 0v-20a9 9 0 0 1 18 0v20z" fill="#8C5A3C"/>
    <rect x="6" y="-31" width="19" height="17" rx="2" fill="#F7C948"/>
    <path d="M15.50-31v17M6-22.50h19" stroke="#8C5A3C" stroke-width="1.60"/>
  </g>
  <g transform="translate(70 326) scale(1.1 1.1)">
    <path d="M-7 0q4-40-2-70h18q-6 30-2 70z" fill="#7A5238"/>
    <g fill="#F5B8C4">
      <circle cy="-104" r="42"/>
      <circle cx="-38" cy="-82" r="28"/>
      <circle cx="38" cy="-82" r="28"/>
    </g>
    <circle cx="-34" cy="-84" r="5.50" fill="#FFF8EA"/>
    <circle cx="-12" cy="-116" r="5.50" fill="#FFF8EA"/>
    <circle cx="20" cy="-100" r="5.50" fill="#FFF8EA"/>
    <circle cx="42" cy="-76" r="5.50" fill="#FFF8EA"/>
    <circle cx="-2" cy="-80" r="5.50" fill="#FFF8EA"/>
    <circle cx="16" cy="-128" r="5.50" fill="#FFF8EA"/>
  </g>
  <path d="M0 366C90 356 160 356 230 366S350 374 400 356V400H0z" fill="#7C9F68"/>
  <g transform="translate(150 376) scale(0.95 0.95)">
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
  <path d="M250 358v12" stroke="#46603A" stroke-width="1.6"/>
  <circle transform="rotate(0 250 358)" cx="250" cy="354.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(72 250 358)" cx="250" cy="354.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(144 250 358)" cx="250" cy="354.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(216 250 358)" cx="250" cy="354.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(288 250 358)" cx="250" cy="354.6" r="2.7" fill="#fff"/>
  <circle cx="250" cy="358" r="2" fill="#F7C948"/>
  <path d="M300 372v12" stroke="#46603A" stroke-width="1.6"/>
  <circle transform="rotate(0 300 372)" cx="300" cy="368.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(72 300 372)" cx="300" cy="368.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(144 300 372)" cx="300" cy="368.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(216 300 372)" cx="300" cy="368.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(288 300 372)" cx="300" cy="368.6" r="2.7" fill="#F5A3B8"/>
  <circle cx="300" cy="372" r="2" fill="#F7C948"/>
  <path d="M346 356v12" stroke="#46603A" stroke-width="1.6"/>
  <circle transform="rotate(0 346 356)" cx="346" cy="352.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(72 346 356)" cx="346" cy="352.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(144 346 356)" cx="346" cy="352.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(216 346 356)" cx="346" cy="352.6" r="2.7" fill="#fff"/>
  <circle transform="rotate(288 346 356)" cx="346" cy="352.6" r="2.7" fill="#fff"/>
  <circle cx="346" cy="356" r="2" fill="#F7C948"/>
</svg>`;

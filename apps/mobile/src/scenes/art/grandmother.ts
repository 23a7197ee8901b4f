export const grandmother = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400">
  <defs>
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0" stop-color="#F6D9BE"/>
      <stop offset="0.5" stop-color="#FAEBD4"/>
      <stop offset="1" stop-color="#FAEBD4"/>
    </linearGradient>
  </defs>
  <rect width="400" height="400" fill="url(#sky)"/>
  <g transform="translate(310 96) scale(1 1)">
    <path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a9 9 0 0 1 5 12z" fill="#FFF8EA"/>
  </g>
  <path d="M0 270C90 230 160 230 230 270S350 290 400 260V400H0z" fill="#DDBF8B"/>
  <g transform="translate(318 288) scale(1 1)">
    <rect x="-36" y="-44" width="72" height="44" fill="#F2E3C8"/>
    <rect x="16" y="-80" width="11" height="24" fill="#8C5A3C"/>
    <path d="M-46-42 0-80 46-42z" fill="#B3542F" stroke="#B3542F" stroke-width="5" stroke-linejoin="round"/>
    <path d="M-24 0v-20a9 9 0 0 1 18 0v20z" fill="#8C5A3C"/>
    <rect x="6" y="-31" width="19" height="17" rx="2" fill="#F7C948"/>
    <path d="M15.50-31v17M6-22.50h19" stroke="#8C5A3C" stroke-width="1.60"/>
  </g>
  <path d="M0 312C90 294 160 294 230 312S350 322 400 302V400H0z" fill="#C3A866"/>
  <g transform="translate(76 316) scale(1.35 1.35)">
    <path d="M-7 0q4-40-2-70h18q-6 30-2 70z" fill="#7A5238"/>
    <g fill="#8AA36B">
      <circle cy="-104" r="42"/>
      <circle cx="-38" cy="-82" r="28"/>
      <circle cx="38" cy="-82" r="28"/>
    </g>
    <circle cx="-34" cy="-84" r="5.50" fill="#EE8B3E"/>
    <circle cx="-12" cy="-116" r="5.50" fill="#EE8B3E"/>
    <circle cx="20" cy="-100" r="5.50" fill="#EE8B3E"/>
    <circle cx="42" cy="-76" r="5.50" fill="#EE8B3E"/>
    <circle cx="-2" cy="-80" r="5.50" fill="#EE8B3E"/>
    <circle cx="16" cy="-128" r="5.50" fill="#EE8B3E"/>
  </g>
  <g transform="translate(206 404) scale(1.95 1.95)">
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
        <ellipse cx="-8" cy="2" rx="2" ry="2.7" fill="#3D3229"/>
        <ellipse cx="8" cy="2" rx="2" ry="2.7" fill="#3D3229"/>
        <circle cx="-14" cy="9" r="4" fill="#EE8F7B" opacity=".6"/>
        <circle cx="14" cy="9" r="4" fill="#EE8F7B" opacity=".6"/>
        <path d="M-4 9q4 5 8 0" fill="none" stroke="#A1502F" stroke-width="1.9" stroke-linecap="round"/>
      </g>
      <g fill="none" stroke="#8C5A3C" stroke-width="1.5">
        <circle cx="-8.50" cy="5" r="7"/>
        <circle cx="8.50" cy="5" r="7"/>
      </g>
    </g>
  </g>
</svg>`;

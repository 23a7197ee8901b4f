export const moonDinosaur = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400">
  <defs>
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0" stop-color="#2E3563"/>
      <stop offset="0.33" stop-color="#5A5490"/>
      <stop offset="0.66" stop-color="#E79A84"/>
      <stop offset="1" stop-color="#F7CE9A"/>
    </linearGradient>
  </defs>
  <rect width="400" height="400" fill="url(#sky)"/>
  <circle cx="368.30" cy="60.73" r="1.09" fill="#FFF6D9" opacity="0.62"/>
  <circle cx="291.74" cy="111.87" r="1.26" fill="#FFF6D9" opacity="0.69"/>
  <circle cx="300.82" cy="158.56" r="1.55" fill="#FFF6D9" opacity="0.82"/>
  <path d="M273.80 126.45Q273.80 133.54 280.88 133.54Q273.80 133.54 273.80 140.62Q273.80 133.54 266.72 133.54Q273.80 133.54 273.80 126.45" fill="#FCE9A8"/>
  <path d="M96.80 72.04Q96.80 78.58 103.34 78.58Q96.80 78.58 96.80 85.12Q96.80 78.58 90.26 78.58Q96.80 78.58 96.80 72.04" fill="#FCE9A8"/>
  <circle cx="279.21" cy="11.31" r="1.75" fill="#FFF6D9" opacity="0.91"/>
  <path d="M187.15 186.66Q187.15 193.70 194.19 193.70Q187.15 193.70 187.15 200.74Q187.15 193.70 180.12 193.70Q187.15 193.70 187.15 186.66" fill="#FCE9A8"/>
  <path d="M49.13 100.12Q49.13 107.74 56.75 107.74Q49.13 107.74 49.13 115.35Q49.13 107.74 41.51 107.74Q49.13 107.74 49.13 100.12" fill="#FCE9A8"/>
  <circle cx="275.40" cy="135.18" r="1.60" fill="#FFF6D9" opacity="0.84"/>
  <circle cx="364.79" cy="190.75" r="1.32" fill="#FFF6D9" opacity="0.72"/>
  <circle cx="134.15" cy="175.80" r="1.26" fill="#FFF6D9" opacity="0.69"/>
  <circle cx="61.02" cy="62.50" r="1.39" fill="#FFF6D9" opacity="0.75"/>
  <circle cx="117.94" cy="196.82" r="1.58" fill="#FFF6D9" opacity="0.83"/>
  <circle cx="291.70" cy="184.34" r="0.88" fill="#FFF6D9" opacity="0.53"/>
  <circle cx="109.39" cy="117.73" r="1.51" fill="#FFF6D9" opacity="0.80"/>
  <path d="M168.57 32.97Q168.57 40.51 176.12 40.51Q168.57 40.51 168.57 48.06Q168.57 40.51 161.03 40.51Q168.57 40.51 168.57 32.97" fill="#FCE9A8"/>
  <circle cx="21.95" cy="76.74" r="1.28" fill="#FFF6D9" opacity="0.70"/>
  <circle cx="265.76" cy="194.11" r="1.52" fill="#FFF6D9" opacity="0.80"/>
  <circle cx="66.22" cy="85.18" r="1.19" fill="#FFF6D9" opacity="0.67"/>
  <circle cx="145.78" cy="89.02" r="1.26" fill="#FFF6D9" opacity="0.69"/>
  <circle cx="212.66" cy="128.94" r="1.12" fill="#FFF6D9" opacity="0.63"/>
  <path d="M362.59 88.83Q362.59 96.14 369.91 96.14Q362.59 96.14 362.59 103.46Q362.59 96.14 355.28 96.14Q362.59 96.14 362.59 88.83" fill="#FCE9A8"/>
  <circle cx="254.05" cy="133.21" r="1.52" fill="#FFF6D9" opacity="0.80"/>
  <path d="M201.97 136.99Q201.97 144.68 209.67 144.68Q201.97 144.68 201.97 152.38Q201.97 144.68 194.28 144.68Q201.97 144.68 201.97 136.99" fill="#FCE9A8"/>
  <circle cx="158.68" cy="148.72" r="1.15" fill="#FFF6D9" opacity="0.65"/>
  <circle cx="234.74" cy="73.62" r="1.26" fill="#FFF6D9" opacity="0.69"/>
  <path d="M156.57 159.50Q156.57 166.89 163.96 166.89Q156.57 166.89 156.57 174.27Q156.57 166.89 149.18 166.89Q156.57 166.89 156.57 159.50" fill="#FCE9A8"/>
  <circle cx="44.42" cy="172.02" r="0.90" fill="#FFF6D9" opacity="0.54"/>
  <circle cx="162.72" cy="32.25" r="0.90" fill="#FFF6D9" opacity="0.54"/>
  <circle cx="398.48" cy="46.20" r="1.68" fill="#FFF6D9" opacity="0.87"/>
  <circle cx="57.70" cy="95.99" r="1.63" fill="#FFF6D9" opacity="0.85"/>
  <path d="M55.11 186.17Q55.11 193.59 62.54 193.59Q55.11 193.59 55.11 201.01Q55.11 193.59 47.69 193.59Q55.11 193.59 55.11 186.17" fill="#FCE9A8"/>
  <path d="M356.22 178.35Q356.22 185.89 363.76 185.89Q356.22 185.89 356.22 193.43Q356.22 185.89 348.69 185.89Q356.22 185.89 356.22 178.35" fill="#FCE9A8"/>
  <circle cx="304.45" cy="57.83" r="0.81" fill="#FFF6D9" opacity="0.50"/>
  <circle cx="99.31" cy="15.96" r="0.80" fill="#FFF6D9" opacity="0.50"/>
  <path d="M246.73 41.88Q246.73 48.58 253.44 48.58Q246.73 48.58 246.73 55.29Q246.73 48.58 240.03 48.58Q246.73 48.58 246.73 41.88" fill="#FCE9A8"/>
  <circle cx="195.74" cy="144.38" r="1.13" fill="#FFF6D9" opacity="0.64"/>
  <circle cx="352.83" cy="49.38" r="1.32" fill="#FFF6D9" opacity="0.72"/>
  <circle cx="357.71" cy="24.85" r="1.48" fill="#FFF6D9" opacity="0.79"/>
  <circle cx="1.18" cy="191.72" r="1.69" fill="#FFF6D9" opacity="0.88"/>
  <path d="M368.84 -3.09Q368.84 4.40 376.34 4.40Q368.84 4.40 368.84 11.90Q368.84 4.40 361.34 4.40Q368.84 4.40 368.84 -3.09" fill="#FCE9A8"/>
  <circle cx="75.25" cy="203.43" r="1.59" fill="#FFF6D9" opacity="0.83"/>
  <circle cx="271.75" cy="55.91" r="1.11" fill="#FFF6D9" opacity="0.63"/>
  <circle cx="83.57" cy="118.52" r="0.87" fill="#FFF6D9" opacity="0.53"/>
  <path d="M307.76 140.57Q307.76 147.14 314.33 147.14Q307.76 147.14 307.76 153.71Q307.76 147.14 301.19 147.14Q307.76 147.14 307.76 140.57" fill="#FCE9A8"/>
  <circle cx="199.27" cy="6.87" r="0.95" fill="#FFF6D9" opacity="0.56"/>
  <circle cx="78" cy="92" r="60.8" fill="#FCEFC0" opacity=".08"/>
  <circle cx="78" cy="92" r="44.8" fill="#FCEFC0" opacity=".14"/>
  <circle cx="78" cy="92" r="32" fill="#FCEFC0"/>
  <g fill="#E9CF8F" opacity=".55">
    <circle cx="66.8" cy="84" r="6.4"/>
    <circle cx="87.6" cy="103.2" r="4.48"/>
    <circle cx="90.8" cy="80.8" r="2.88"/>
  </g>
  <g transform="translate(330 86) scale(0.62 0.62)">
    <g transform="rotate(32)">
      <path d="M-9 40Q0 84 9 40z" fill="#F7C948"/>
      <path d="M-14 16-32 46-10 38zM14 16 32 46 10 38z" fill="#C15F3C"/>
      <path d="M0-52C24-28 22 16 12 42H-12C-22 16-24-28 0-52" fill="#FFF8EA"/>
      <path d="M0-52Q12-40 15-26H-15Q-12-40 0-52" fill="#D97757"/>
      <circle cy="-4" r="10" fill="#93B4DC" stroke="#C15F3C" stroke-width="3.5"/>
    </g>
  </g>
  <g transform="translate(215 150) scale(0.9 0.9)">
    <path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a9 9 0 0 1 5 12z" fill="#8B78A8"/>
  </g>
  <path d="M0 282C90 230 160 230 230 282S350 304 400 272V400H0z" fill="#6E6A98"/>
  <g transform="translate(36 282) scale(0.7 0.7)">
    <rect x="-3" y="-14" width="6" height="16" fill="#5A4030"/>
    <path d="M0-92 17-62H9L25-36H15L32-10H-32L-15-36H-25L-9-62H-17z" fill="#4C5580" stroke="#4C5580" stroke-width="4" stroke-linejoin="round"/>
  </g>
  <g transform="translate(74 266) scale(0.5 0.5)">
    <rect x="-3" y="-14" width="6" height="16" fill="#5A4030"/>
    <path d="M0-92 17-62H9L25-36H15L32-10H-32L-15-36H-25L-9-62H-17z" fill="#4C5580" stroke="#4C5580" stroke-width="4" stroke-linejoin="round"/>
  </g>
  <path d="M0 322C90 298 160 298 230 322S350 338 400 312V400H0z" fill="#55806A"/>
  <path d="M0 356C90 342 160 342 230 356S350 364 400 346V400H0z" fill="#436B55"/>
  <g transform="translate(262 346) scale(1.1 1.1)">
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
  <g transform="translate(120 356) scale(1.08 1.08)">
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
  <g transform="translate(14 404) scale(1.3 1.3)">
    <path transform="rotate(-55)" d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill="#2F5244"/>
    <path transform="rotate(-28)" d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill="#2F5244"/>
    <path transform="rotate(0)" d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill="#2F5244"/>
    <path transform="rotate(28)" d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill="#2F5244"/>
    <path transform="rotate(55)" d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill="#2F5244"/>
  </g>
  <g transform="translate(388 408) scale(1.2 1.2)">
    <path transform="rotate(-55)" d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill="#2F5244"/>
    <path transform="rotate(-28)" d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill="#2F5244"/>
    <path transform="rotate(0)" d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill="#2F5244"/>
    <path transform="rotate(28)" d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill="#2F5244"/>
    <path transform="rotate(55)" d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill="#2F5244"/>
  </g>
  <path d="M60 368v12" stroke="#46603A" stroke-width="1.6"/>
  <circle transform="rotate(0 60 368)" cx="60" cy="364.6" r="2.7" fill="#FFF8EA"/>
  <circle transform="rotate(72 60 368)" cx="60" cy="364.6" r="2.7" fill="#FFF8EA"/>
  <circle transform="rotate(144 60 368)" cx="60" cy="364.6" r="2.7" fill="#FFF8EA"/>
  <circle transform="rotate(216 60 368)" cx="60" cy="364.6" r="2.7" fill="#FFF8EA"/>
  <circle transform="rotate(288 60 368)" cx="60" cy="364.6" r="2.7" fill="#FFF8EA"/>
  <circle cx="60" cy="368" r="2" fill="#F7C948"/>
  <path d="M186 376v12" stroke="#46603A" stroke-width="1.6"/>
  <circle transform="rotate(0 186 376)" cx="186" cy="372.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(72 186 376)" cx="186" cy="372.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(144 186 376)" cx="186" cy="372.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(216 186 376)" cx="186" cy="372.6" r="2.7" fill="#F5A3B8"/>
  <circle transform="rotate(288 186 376)" cx="186" cy="372.6" r="2.7" fill="#F5A3B8"/>
  <circle cx="186" cy="376" r="2" fill="#F7C948"/>
  <path d="M326 378v12" stroke="#46603A" stroke-width="1.6"/>
  <circle transform="rotate(0 326 378)" cx="326" cy="374.6" r="2.7" fill="#FFF8EA"/>
  <circle transform="rotate(72 326 378)" cx="326" cy="374.6" r="2.7" fill="#FFF8EA"/>
  <circle transform="rotate(144 326 378)" cx="326" cy="374.6" r="2.7" fill="#FFF8EA"/>
  <circle transform="rotate(216 326 378)" cx="326" cy="374.6" r="2.7" fill="#FFF8EA"/>
  <circle transform="rotate(288 326 378)" cx="326" cy="374.6" r="2.7" fill="#FFF8EA"/>
  <circle cx="326" cy="378" r="2" fill="#F7C948"/>
</svg>`;

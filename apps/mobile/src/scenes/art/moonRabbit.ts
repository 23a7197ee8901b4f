export const moonRabbit = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400">
  <defs>
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0" stop-color="#1F2547"/>
      <stop offset="0.5" stop-color="#39447A"/>
      <stop offset="1" stop-color="#5F6BA0"/>
    </linearGradient>
  </defs>
  <rect width="400" height="400" fill="url(#sky)"/>
  <circle cx="178.76" cy="84.14" r="0.86" fill="#FFF6D9" opacity="0.52"/>
  <circle cx="344.17" cy="110.30" r="1.52" fill="#FFF6D9" opacity="0.81"/>
  <circle cx="187.00" cy="127.51" r="1.19" fill="#FFF6D9" opacity="0.66"/>
  <circle cx="87.40" cy="192.66" r="0.99" fill="#FFF6D9" opacity="0.58"/>
  <path d="M152.11 151.64Q152.11 158.78 159.25 158.78Q152.11 158.78 152.11 165.91Q152.11 158.78 144.98 158.78Q152.11 158.78 152.11 151.64" fill="#FCE9A8"/>
  <circle cx="153.05" cy="22.86" r="1.10" fill="#FFF6D9" opacity="0.63"/>
  <circle cx="294.10" cy="159.93" r="1.57" fill="#FFF6D9" opacity="0.83"/>
  <circle cx="191.49" cy="63.39" r="1.23" fill="#FFF6D9" opacity="0.68"/>
  <circle cx="318.48" cy="3.13" r="1.07" fill="#FFF6D9" opacity="0.61"/>
  <circle cx="230.39" cy="192.53" r="0.81" fill="#FFF6D9" opacity="0.50"/>
  <circle cx="153.67" cy="239.48" r="1.53" fill="#FFF6D9" opacity="0.81"/>
  <path d="M38.76 157.06Q38.76 164.85 46.55 164.85Q38.76 164.85 38.76 172.65Q38.76 164.85 30.96 164.85Q38.76 164.85 38.76 157.06" fill="#FCE9A8"/>
  <circle cx="128.20" cy="243.38" r="0.82" fill="#FFF6D9" opacity="0.51"/>
  <path d="M286.97 210.42Q286.97 218.17 294.71 218.17Q286.97 218.17 286.97 225.92Q286.97 218.17 279.22 218.17Q286.97 218.17 286.97 210.42" fill="#FCE9A8"/>
  <path d="M114.76 38.01Q114.76 45.01 121.76 45.01Q114.76 45.01 114.76 52.00Q114.76 45.01 107.76 45.01Q114.76 45.01 114.76 38.01" fill="#FCE9A8"/>
  <path d="M379.19 189.58Q379.19 197.58 387.19 197.58Q379.19 197.58 379.19 205.57Q379.19 197.58 371.19 197.58Q379.19 197.58 379.19 189.58" fill="#FCE9A8"/>
  <circle cx="320.21" cy="116.48" r="1.15" fill="#FFF6D9" opacity="0.65"/>
  <path d="M246.20 -1.28Q246.20 6.47 253.96 6.47Q246.20 6.47 246.20 14.23Q246.20 6.47 238.44 6.47Q246.20 6.47 246.20 -1.28" fill="#FCE9A8"/>
  <path d="M332.63 87.58Q332.63 94.95 340.00 94.95Q332.63 94.95 332.63 102.32Q332.63 94.95 325.26 94.95Q332.63 94.95 332.63 87.58" fill="#FCE9A8"/>
  <path d="M0.51 172.12Q0.51 179.87 8.27 179.87Q0.51 179.87 0.51 187.63Q0.51 179.87 -7.24 179.87Q0.51 179.87 0.51 172.12" fill="#FCE9A8"/>
  <circle cx="219.90" cy="183.38" r="1.51" fill="#FFF6D9" opacity="0.80"/>
  <path d="M341.22 109.47Q341.22 117.11 348.86 117.11Q341.22 117.11 341.22 124.74Q341.22 117.11 333.58 117.11Q341.22 117.11 341.22 109.47" fill="#FCE9A8"/>
  <path d="M399.22 107.80Q399.22 114.85 406.28 114.85Q399.22 114.85 399.22 121.91Q399.22 114.85 392.16 114.85Q399.22 114.85 399.22 107.80" fill="#FCE9A8"/>
  <circle cx="203.11" cy="60.90" r="0.86" fill="#FFF6D9" opacity="0.52"/>
  <circle cx="20.79" cy="223.34" r="0.95" fill="#FFF6D9" opacity="0.56"/>
  <circle cx="140.31" cy="148.74" r="1.32" fill="#FFF6D9" opacity="0.72"/>
  <circle cx="188.90" cy="28.61" r="1.33" fill="#FFF6D9" opacity="0.72"/>
  <circle cx="69.81" cy="154.71" r="1.57" fill="#FFF6D9" opacity="0.83"/>
  <path d="M369.99 18.68Q369.99 26.58 377.88 26.58Q369.99 26.58 369.99 34.48Q369.99 26.58 362.09 26.58Q369.99 26.58 369.99 18.68" fill="#FCE9A8"/>
  <circle cx="397.61" cy="209.05" r="1.59" fill="#FFF6D9" opacity="0.83"/>
  <circle cx="147.81" cy="232.51" r="1.70" fill="#FFF6D9" opacity="0.88"/>
  <circle cx="200.89" cy="82.56" r="1.54" fill="#FFF6D9" opacity="0.81"/>
  <circle cx="102.64" cy="259.87" r="1.59" fill="#FFF6D9" opacity="0.84"/>
  <circle cx="364.13" cy="39.71" r="1.02" fill="#FFF6D9" opacity="0.59"/>
  <circle cx="384.64" cy="186.54" r="1.20" fill="#FFF6D9" opacity="0.67"/>
  <path d="M330.58 90.77Q330.58 98.16 337.97 98.16Q330.58 98.16 330.58 105.56Q330.58 98.16 323.19 98.16Q330.58 98.16 330.58 90.77" fill="#FCE9A8"/>
  <circle cx="193.31" cy="137.42" r="1.12" fill="#FFF6D9" opacity="0.63"/>
  <path d="M40.16 208.12Q40.16 215.49 47.53 215.49Q40.16 215.49 40.16 222.85Q40.16 215.49 32.80 215.49Q40.16 215.49 40.16 208.12" fill="#FCE9A8"/>
  <circle cx="104.97" cy="204.50" r="1.27" fill="#FFF6D9" opacity="0.70"/>
  <circle cx="344.72" cy="117.36" r="0.80" fill="#FFF6D9" opacity="0.50"/>
  <circle cx="8.18" cy="8.90" r="1.58" fill="#FFF6D9" opacity="0.83"/>
  <circle cx="118.25" cy="218.16" r="1.24" fill="#FFF6D9" opacity="0.69"/>
  <circle cx="255.60" cy="267.26" r="1.49" fill="#FFF6D9" opacity="0.79"/>
  <circle cx="302.75" cy="46.61" r="1.71" fill="#FFF6D9" opacity="0.89"/>
  <circle cx="197.92" cy="65.86" r="1.17" fill="#FFF6D9" opacity="0.65"/>
  <circle cx="198.86" cy="168.17" r="1.44" fill="#FFF6D9" opacity="0.77"/>
  <circle cx="120.53" cy="132.62" r="1.51" fill="#FFF6D9" opacity="0.80"/>
  <path d="M47.04 162.92Q47.04 170.01 54.12 170.01Q47.04 170.01 47.04 177.09Q47.04 170.01 39.96 170.01Q47.04 170.01 47.04 162.92" fill="#FCE9A8"/>
  <circle cx="198.57" cy="151.20" r="1.09" fill="#FFF6D9" opacity="0.62"/>
  <circle cx="309.35" cy="100.88" r="0.94" fill="#FFF6D9" opacity="0.56"/>
  <circle cx="228.81" cy="104.31" r="1.07" fill="#FFF6D9" opacity="0.61"/>
  <circle cx="204.69" cy="248.92" r="1.35" fill="#FFF6D9" opacity="0.73"/>
  <circle cx="212" cy="170" r="174.79" fill="#FCEFC0" opacity=".08"/>
  <circle cx="212" cy="170" r="128.79" fill="#FCEFC0" opacity=".14"/>
  <circle cx="212" cy="170" r="92" fill="#FCEFC0"/>
  <g fill="#E9CF8F" opacity=".55">
    <circle cx="179.8" cy="147" r="18.40"/>
    <circle cx="239.6" cy="202.2" r="12.88"/>
    <circle cx="248.8" cy="137.8" r="8.28"/>
  </g>
  <g transform="translate(84 214) scale(1.3 1.3)">
    <path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a9 9 0 0 1 5 12z" fill="#59639B"/>
  </g>
  <g transform="translate(340 110) scale(1 1)">
    <path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a9 9 0 0 1 5 12z" fill="#4A5590"/>
  </g>
  <path d="M0 322C90 296 160 296 230 322S350 336 400 312V400H0z" fill="#35486A"/>
  <path d="M0 356C90 330 160 330 230 356S350 362 400 346V400H0z" fill="#283A55"/>
  <g transform="translate(196 346) scale(1.55 1.55)">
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
        <ellipse cx="-8" cy="2" rx="2" ry="2.7" fill="#3D3229"/>
        <ellipse cx="8" cy="2" rx="2" ry="2.7" fill="#3D3229"/>
        <circle cx="-14" cy="9" r="4" fill="#EE8F7B" opacity=".6"/>
        <circle cx="14" cy="9" r="4" fill="#EE8F7B" opacity=".6"/>
        <path d="M-4 9q4 5 8 0" fill="none" stroke="#A1502F" stroke-width="1.9" stroke-linecap="round"/>
      </g>
    </g>
    <ellipse cx="-12" cy="-2" rx="10" ry="5" fill="#FFFBF3"/>
    <ellipse cx="12" cy="-2" rx="10" ry="5" fill="#FFFBF3"/>
  </g>
  <g transform="translate(44 396) scale(1.4 1.4)">
    <g transform="rotate(-14)">
      <path d="M0 0q2-40 10-64" stroke="#9DA67F" stroke-width="1.60" fill="none"/>
      <path d="M9-60q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
    </g>
    <g transform="rotate(0)">
      <path d="M0 0q2-40 10-70" stroke="#9DA67F" stroke-width="1.60" fill="none"/>
      <path d="M9-66q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
    </g>
    <g transform="rotate(13)">
      <path d="M0 0q2-40 10-76" stroke="#9DA67F" stroke-width="1.60" fill="none"/>
      <path d="M9-72q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
    </g>
  </g>
  <g transform="translate(332 398) scale(1.5 1.5)">
    <g transform="rotate(-14)">
      <path d="M0 0q2-40 10-64" stroke="#9DA67F" stroke-width="1.60" fill="none"/>
      <path d="M9-60q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
    </g>
    <g transform="rotate(0)">
      <path d="M0 0q2-40 10-70" stroke="#9DA67F" stroke-width="1.60" fill="none"/>
      <path d="M9-66q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
    </g>
    <g transform="rotate(13)">
      <path d="M0 0q2-40 10-76" stroke="#9DA67F" stroke-width="1.60" fill="none"/>
      <path d="M9-72q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
    </g>
  </g>
  <g transform="translate(86 404) scale(1 1)">
    <g transform="rotate(-14)">
      <path d="M0 0q2-40 10-64" stroke="#9DA67F" stroke-width="1.60" fill="none"/>
      <path d="M9-60q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
    </g>
    <g transform="rotate(0)">
      <path d="M0 0q2-40 10-70" stroke="#9DA67F" stroke-width="1.60" fill="none"/>
      <path d="M9-66q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
    </g>
    <g transform="rotate(13)">
      <path d="M0 0q2-40 10-76" stroke="#9DA67F" stroke-width="1.60" fill="none"/>
      <path d="M9-72q4-18 20-20q-4 16-20 20" fill="#E9DDB4"/>
    </g>
  </g>
</svg>`;

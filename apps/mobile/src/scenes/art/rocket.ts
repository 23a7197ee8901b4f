export const rocket = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400">
  <defs>
    <linearGradient id="sky" x2="0" y2="1">
      <stop offset="0" stop-color="#232A52"/>
      <stop offset="0.5" stop-color="#474680"/>
      <stop offset="1" stop-color="#8B78A8"/>
    </linearGradient>
  </defs>
  <rect width="400" height="400" fill="url(#sky)"/>
  <circle cx="10.14" cy="151.56" r="1.56" fill="#FFF6D9" opacity="0.82"/>
  <circle cx="101.45" cy="14.42" r="0.91" fill="#FFF6D9" opacity="0.54"/>
  <circle cx="245.55" cy="249.52" r="1.49" fill="#FFF6D9" opacity="0.79"/>
  <circle cx="328.21" cy="378.63" r="0.95" fill="#FFF6D9" opacity="0.56"/>
  <circle cx="318.06" cy="91.84" r="1.05" fill="#FFF6D9" opacity="0.60"/>
  <path d="M174.57 63.73Q174.57 70.82 181.66 70.82Q174.57 70.82 174.57 77.91Q174.57 70.82 167.48 70.82Q174.57 70.82 174.57 63.73" fill="#FCE9A8"/>
  <path d="M214.94 233.89Q214.94 240.87 221.92 240.87Q214.94 240.87 214.94 247.84Q214.94 240.87 207.96 240.87Q214.94 240.87 214.94 233.89" fill="#FCE9A8"/>
  <circle cx="218.58" cy="160.01" r="1.44" fill="#FFF6D9" opacity="0.77"/>
  <circle cx="47.74" cy="46.07" r="0.85" fill="#FFF6D9" opacity="0.52"/>
  <path d="M227.19 43.26Q227.19 50.95 234.88 50.95Q227.19 50.95 227.19 58.64Q227.19 50.95 219.50 50.95Q227.19 50.95 227.19 43.26" fill="#FCE9A8"/>
  <circle cx="212.22" cy="14.56" r="0.92" fill="#FFF6D9" opacity="0.55"/>
  <circle cx="371.95" cy="219.75" r="1.57" fill="#FFF6D9" opacity="0.83"/>
  <circle cx="158.97" cy="317.54" r="1.36" fill="#FFF6D9" opacity="0.74"/>
  <circle cx="272.75" cy="239.46" r="1.66" fill="#FFF6D9" opacity="0.87"/>
  <circle cx="130.87" cy="393.97" r="1.74" fill="#FFF6D9" opacity="0.90"/>
  <circle cx="211.03" cy="139.30" r="1.18" fill="#FFF6D9" opacity="0.66"/>
  <path d="M14.98 243.81Q14.98 251.75 22.92 251.75Q14.98 251.75 14.98 259.69Q14.98 251.75 7.04 251.75Q14.98 251.75 14.98 243.81" fill="#FCE9A8"/>
  <circle cx="187.52" cy="129.14" r="1.16" fill="#FFF6D9" opacity="0.65"/>
  <circle cx="331.86" cy="75.95" r="1.70" fill="#FFF6D9" opacity="0.88"/>
  <path d="M364.71 150.15Q364.71 157.19 371.74 157.19Q364.71 157.19 364.71 164.22Q364.71 157.19 357.67 157.19Q364.71 157.19 364.71 150.15" fill="#FCE9A8"/>
  <circle cx="241.61" cy="349.88" r="1.27" fill="#FFF6D9" opacity="0.70"/>
  <circle cx="277.10" cy="144.58" r="0.96" fill="#FFF6D9" opacity="0.57"/>
  <circle cx="34.74" cy="319.43" r="1.77" fill="#FFF6D9" opacity="0.91"/>
  <circle cx="206.50" cy="334.10" r="1.32" fill="#FFF6D9" opacity="0.72"/>
  <circle cx="7.12" cy="73.67" r="1.75" fill="#FFF6D9" opacity="0.90"/>
  <circle cx="257.01" cy="60.77" r="1.52" fill="#FFF6D9" opacity="0.80"/>
  <path d="M285.88 8.50Q285.88 15.91 293.29 15.91Q285.88 15.91 285.88 23.33Q285.88 15.91 278.46 15.91Q285.88 15.91 285.88 8.50" fill="#FCE9A8"/>
  <path d="M145.98 325.94Q145.98 333.78 153.83 333.78Q145.98 333.78 145.98 341.63Q145.98 333.78 138.13 333.78Q145.98 333.78 145.98 325.94" fill="#FCE9A8"/>
  <circle cx="191.79" cy="373.26" r="1.75" fill="#FFF6D9" opacity="0.91"/>
  <circle cx="395.01" cy="174.86" r="1.30" fill="#FFF6D9" opacity="0.71"/>
  <path d="M18.16 22.31Q18.16 29.34 25.18 29.34Q18.16 29.34 18.16 36.36Q18.16 29.34 11.13 29.34Q18.16 29.34 18.16 22.31" fill="#FCE9A8"/>
  <circle cx="238.24" cy="183.03" r="1.46" fill="#FFF6D9" opacity="0.78"/>
  <circle cx="141.89" cy="77.71" r="1.57" fill="#FFF6D9" opacity="0.83"/>
  <circle cx="143.19" cy="304.83" r="1.64" fill="#FFF6D9" opacity="0.86"/>
  <circle cx="40.61" cy="214.22" r="1.00" fill="#FFF6D9" opacity="0.58"/>
  <circle cx="182.13" cy="304.09" r="1.20" fill="#FFF6D9" opacity="0.67"/>
  <circle cx="186.01" cy="389.31" r="1.09" fill="#FFF6D9" opacity="0.62"/>
  <circle cx="302.17" cy="194.78" r="1.32" fill="#FFF6D9" opacity="0.72"/>
  <path d="M146.76 262.39Q146.76 269.86 154.23 269.86Q146.76 269.86 146.76 277.32Q146.76 269.86 139.29 269.86Q146.76 269.86 146.76 262.39" fill="#FCE9A8"/>
  <circle cx="175.33" cy="399.93" r="0.92" fill="#FFF6D9" opacity="0.55"/>
  <circle cx="126.21" cy="27.59" r="1.54" fill="#FFF6D9" opacity="0.81"/>
  <circle cx="247.26" cy="130.34" r="1.60" fill="#FFF6D9" opacity="0.84"/>
  <circle cx="207.17" cy="64.24" r="1.22" fill="#FFF6D9" opacity="0.68"/>
  <circle cx="160.31" cy="398.93" r="1.44" fill="#FFF6D9" opacity="0.77"/>
  <path d="M268.38 341.90Q268.38 349.49 275.97 349.49Q268.38 349.49 268.38 357.08Q268.38 349.49 260.79 349.49Q268.38 349.49 268.38 341.90" fill="#FCE9A8"/>
  <circle cx="197.61" cy="157.30" r="1.50" fill="#FFF6D9" opacity="0.80"/>
  <path d="M179.29 221.12Q179.29 228.99 187.16 228.99Q179.29 228.99 179.29 236.87Q179.29 228.99 171.42 228.99Q179.29 228.99 179.29 221.12" fill="#FCE9A8"/>
  <circle cx="316.54" cy="162.99" r="1.66" fill="#FFF6D9" opacity="0.86"/>
  <path d="M160.65 96.77Q160.65 104.74 168.61 104.74Q160.65 104.74 160.65 112.70Q160.65 104.74 152.69 104.74Q160.65 104.74 160.65 96.77" fill="#FCE9A8"/>
  <circle cx="319.56" cy="94.33" r="1.74" fill="#FFF6D9" opacity="0.90"/>
  <circle cx="42.07" cy="359.48" r="1.63" fill="#FFF6D9" opacity="0.85"/>
  <path d="M137.09 181.70Q137.09 189.27 144.66 189.27Q137.09 189.27 137.09 196.84Q137.09 189.27 129.52 189.27Q137.09 189.27 137.09 181.70" fill="#FCE9A8"/>
  <circle cx="391.53" cy="119.03" r="1.45" fill="#FFF6D9" opacity="0.78"/>
  <path d="M280.14 375.40Q280.14 383.17 287.91 383.17Q280.14 383.17 280.14 390.94Q280.14 383.17 272.37 383.17Q280.14 383.17 280.14 375.40" fill="#FCE9A8"/>
  <path d="M269.90 254.35Q269.90 261.05 276.59 261.05Q269.90 261.05 269.90 267.74Q269.90 261.05 263.21 261.05Q269.90 261.05 269.90 254.35" fill="#FCE9A8"/>
  <path d="M323.77 99.63Q323.77 106.59 330.73 106.59Q323.77 106.59 323.77 113.55Q323.77 106.59 316.81 106.59Q323.77 106.59 323.77 99.63" fill="#FCE9A8"/>
  <circle cx="174.87" cy="6.93" r="1.31" fill="#FFF6D9" opacity="0.72"/>
  <circle cx="47.99" cy="292.22" r="1.68" fill="#FFF6D9" opacity="0.88"/>
  <circle cx="161.11" cy="328.12" r="0.95" fill="#FFF6D9" opacity="0.56"/>
  <circle cx="5.00" cy="188.82" r="0.85" fill="#FFF6D9" opacity="0.52"/>
  <circle cx="161.16" cy="242.29" r="1.39" fill="#FFF6D9" opacity="0.75"/>
  <circle cx="395.14" cy="380.28" r="1.68" fill="#FFF6D9" opacity="0.87"/>
  <path d="M362.08 294.15Q362.08 301.15 369.08 301.15Q362.08 301.15 362.08 308.15Q362.08 301.15 355.08 301.15Q362.08 301.15 362.08 294.15" fill="#FCE9A8"/>
  <path d="M335.61 247.74Q335.61 254.79 342.65 254.79Q335.61 254.79 335.61 261.83Q335.61 254.79 328.56 254.79Q335.61 254.79 335.61 247.74" fill="#FCE9A8"/>
  <circle cx="321.56" cy="153.76" r="1.68" fill="#FFF6D9" opacity="0.87"/>
  <circle cx="352.58" cy="221.19" r="0.94" fill="#FFF6D9" opacity="0.56"/>
  <circle cx="387.21" cy="338.62" r="1.01" fill="#FFF6D9" opacity="0.59"/>
  <circle cx="281.73" cy="380.61" r="1.61" fill="#FFF6D9" opacity="0.84"/>
  <path d="M261.70 137.15Q261.70 144.31 268.86 144.31Q261.70 144.31 261.70 151.47Q261.70 144.31 254.54 144.31Q261.70 144.31 261.70 137.15" fill="#FCE9A8"/>
  <circle cx="151.59" cy="209.06" r="1.17" fill="#FFF6D9" opacity="0.65"/>
  <circle cx="84" cy="96" r="34" fill="#E79A84"/>
  <ellipse cx="84" cy="96" rx="58" ry="11" fill="none" stroke="#F7CE9A" stroke-width="5" transform="rotate(-18 84 96)"/>
  <g transform="translate(226 196) scale(2.1 2.1)">
    <g transform="rotate(28)">
      <path d="M-9 40Q0 84 9 40z" fill="#F7C948"/>
      <path d="M-14 16-32 46-10 38zM14 16 32 46 10 38z" fill="#C15F3C"/>
      <path d="M0-52C24-28 22 16 12 42H-12C-22 16-24-28 0-52" fill="#FFF8EA"/>
      <path d="M0-52Q12-40 15-26H-15Q-12-40 0-52" fill="#D97757"/>
      <circle cy="-4" r="10" fill="#93B4DC" stroke="#C15F3C" stroke-width="3.5"/>
    </g>
  </g>
  <g transform="translate(80 404) scale(3 3)">
    <path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a9 9 0 0 1 5 12z" fill="#B9A6CC"/>
  </g>
  <g transform="translate(310 410) scale(3.2 3.2)">
    <path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a9 9 0 0 1 5 12z" fill="#D7C4DA"/>
  </g>
</svg>`;

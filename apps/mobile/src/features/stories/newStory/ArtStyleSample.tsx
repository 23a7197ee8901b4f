import type { Schemas } from '@dotori/api-types';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const FAR_HILL = 'M0 58Q28 36 62 54T120 46V90H0Z';
const NEAR_HILL = 'M0 74Q40 56 76 70T120 66V90H0Z';
const HOUSE = 'M26 46h26v22H26Z';
const ROOF = 'M21 47 39 30l18 17Z';
const DOOR = 'M35 55h8v13h-8Z';

const PAPER_LAYERS = [
  { d: 'M88 8l5 8 9-2-2 9 8 5-8 5 2 9-9-2-5 8-5-8-9 2 2-9-8-5 8-5-2-9 9 2Z', fill: '#F7C948' },
  { d: 'M0 60 30 44 62 58 94 48 120 56V90H0Z', fill: '#67A99B' },
  { d: HOUSE, fill: '#FFFDF7' },
  { d: ROOF, fill: '#E8635E' },
  { d: DOOR, fill: '#BBA5D6' },
  { d: 'M0 76 24 66 60 76 92 66 120 74V90H0Z', fill: '#3F7F72' },
];

/** The same cottage in each style. */
const SAMPLES: Record<Schemas['ArtStyle'], ReactNode> = {
  gouache: (
    <>
      <Rect width={120} height={90} fill="#F9D9A8" />
      <Circle cx={88} cy={28} r={15} fill="#F0A040" />
      <Path d={FAR_HILL} fill="#7FA36B" />
      <Path d={HOUSE} fill="#FFF3DC" />
      <Path d={ROOF} fill="#B4532F" />
      <Path d={DOOR} fill="#6B4129" />
      <Path d={NEAR_HILL} fill="#46704A" />
      <Path d="M12 82h14M62 80h18M92 76h12" stroke="#7FA36B" strokeWidth={2.5} strokeLinecap="round" />
    </>
  ),
  watercolor: (
    <>
      <Rect width={120} height={90} fill="#FFFEFA" />
      <G fill="#7FB2E5" fillOpacity={0.22}>
        <Path d="M4 10Q30 0 60 8t54 2q8 18-4 32-40-6-66 4T4 40Q-2 24 4 10Z" />
        <Path d="M8 8q24-6 48 4-4 16-26 14T8 8Z" />
      </G>
      <Circle cx={88} cy={28} r={17} fill="#FFD24A" fillOpacity={0.35} />
      <Circle cx={86} cy={29} r={12} fill="#FFB84A" fillOpacity={0.45} />
      <Path d={FAR_HILL} fill="#8CC7A0" fillOpacity={0.4} />
      <Path d={HOUSE} fill="#FFF1DD" fillOpacity={0.9} />
      <Path d={ROOF} fill="#E8748A" fillOpacity={0.55} />
      <Path d={DOOR} fill="#9A80BC" fillOpacity={0.5} />
      <Path d={NEAR_HILL} fill="#4FA39A" fillOpacity={0.35} />
    </>
  ),
  crayon: (
    <>
      <Rect width={120} height={90} fill="#FFFBEF" />
      <G fill="none" strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
        <Path d="m6 16 10-9-2 12L26 7l-2 12L37 7l-2 11L48 7l-2 11L58 8" stroke="#6FA8E8" />
        <Path d="M88 28q4-3 4 2t-7 3-3-9 12-3 3 13-15 2" stroke="#F5B20F" />
        <Path d="M88 6v6M106 13l-5 5M112 29h-6M104 45l-4-4M70 13l5 5M65 29h6" stroke="#F58A1F" />
        <Path d="m26 47 1 22 25-1V47M36 68V56h8v12" stroke="#8C5A3C" />
        <Path d="M21 47 39 29l19 18-37 1 8-5 22-1-18-4 11-2" stroke="#E5483C" />
        <Path
          d="m4 84 7-11 2 12 8-12 2 12 8-11 3 11 8-11 3 11 9-13 2 13 9-16 2 16 9-17 2 17 9-16 2 16 9-15 2 15 8-13"
          stroke="#55A845"
        />
      </G>
    </>
  ),
  paper_cut: (
    <>
      <Rect width={120} height={90} fill="#CFE3F2" />
      {PAPER_LAYERS.map(({ d, fill }) => (
        <G key={d}>
          <Path d={d} fill="#1F2547" fillOpacity={0.25} transform="translate(1.5 -1.5)" />
          <Path d={d} fill={fill} />
        </G>
      ))}
    </>
  ),
};

export function ArtStyleSample({ artStyle }: { artStyle: Schemas['ArtStyle'] }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 120 90" preserveAspectRatio="xMidYMid slice">
      {SAMPLES[artStyle]}
    </Svg>
  );
}

import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Face } from '../characters/Face';
import { paints } from '../paints';
import { Placement, type PlacementProps } from '../Placement';
import { SoftShape, Stroke } from '../Stroke';

export function Persimmon(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M0-10C16-14 15 10 0 12C-15 10-16-14 0-10" fill="#EE7F2E" />
      <Stroke d="M-7-3q-1 5 2 8" color="#FBC891" width={1.8} />
      <Stroke d="M-6-9 0-11 6-9M0-8v-7" color="#5A6238" width={3} />
    </Placement>
  );
}

export function PersimmonString(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M0 0V84" color={paints.bark} width={1.5} />
      {[28, 56, 84].map((y) => (
        <Persimmon key={y} y={y} scale={0.9} />
      ))}
    </Placement>
  );
}

/** The persimmon as the tiger imagines it. */
export function PersimmonMonster(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Stroke
        d="M-32 4q-18-2-20-22m0 0-6-4m6 4 3-7M32 4q18-2 20-22m0 0 6-4m-6 4-3-7M-12 34v12h-6M12 34v12h6"
        color="#C9621E"
        width={5}
      />
      <Persimmon scale={3.3} />
      <Face expression="grumpy" scale={1.45} />
    </Placement>
  );
}

export function Gourd(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Ellipse cy={-20} rx={23} ry={21} fill="#E6EDBE" />
      <Stroke d="M-8-38q-12 18 0 36M8-38q12 18 0 36" color="#C9D898" width={1.6} />
      <Stroke d="M0-40q0-8 8-8" color="#557F58" width={3} />
      <Path d="M2-42q-12-12-22 0q12 8 22 0" fill={paints.leaf} />
    </Placement>
  );
}

export function GourdHalf(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M-40-34A40 36 0 0 0 40-34z" fill="#D6E2A6" />
      <Ellipse cy={-34} rx={40} ry={9} fill={paints.cream} />
    </Placement>
  );
}

export function Treasure(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M-36 0Q-18-36 0-36T36 0Q0 8-36 0" fill="#E9B33B" />
      <Stroke d="M-22-6h.1M-8-22h.1M8-10h.1M22-5h.1M6-30h.1M-30-48h.1M-6-58h.1M26-50h.1" color="#FBDD74" width={11} />
      <Path d="M-8-13l6 6-6 7-6-7zM12-72l6 6-6 7-6-7z" fill="#E2586A" />
      <Path d="M17-26l6 6-6 7-6-7zM-24-76l5 5-5 6-5-6z" fill="#5FB3A6" />
    </Placement>
  );
}

export function RiceBale(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Rect x={-28} y={-30} width={56} height={30} rx={13} fill={paints.straw} />
      <Stroke d="M-22-20H22M-22-10H22" color={paints.strawShade} width={1.2} />
      <Stroke d="M-14-29V-1M0-29V-1M14-29V-1" color={paints.wood} width={2.4} />
    </Placement>
  );
}

export function RiceCakes(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <SoftShape d="M-24-10H24L18-7V0H-18V-7z" color={paints.red} radius={1.5} />
      <Ellipse cy={-19} rx={21} ry={9} fill="#F1E6D2" />
      <Ellipse cy={-30} rx={15} ry={8} fill="#FFFDF7" />
      <Persimmon y={-42} scale={0.55} />
    </Placement>
  );
}

export function DumplingBowl(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M-8-28q-5-6 0-11t0-10M8-28q-5-6 0-11t0-10" color="#FFFFFF" width={2.2} opacity={0.75} />
      <Path d="M-20-13q8-17 18 0zM2-13q10-17 18 0zM-10-15q10-18 20 0z" fill="#FFFDF7" />
      <Path d="M-22-14H22Q20 2 0 2T-22-14" fill="#5B83B8" />
      <Stroke d="M-15-8H15" color={paints.cream} width={1.6} />
    </Placement>
  );
}

export function Fish(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <SoftShape d="M-14 0-27-8V8z" color="#6F9CC8" radius={1.5} />
      <Ellipse rx={20} ry={9.5} fill="#93BCE0" />
      <Stroke d="M7-6q-4 6 0 12" color="#6F9CC8" width={1.6} />
      <Circle cx={13} cy={-2} r={1.6} fill={paints.ink} />
    </Placement>
  );
}

export function Basket(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <SoftShape d="M-22-20H22L16 0H-16z" color={paints.strawShade} />
      <Ellipse cy={-21} rx={23} ry={5} fill={paints.wood} />
      <Stroke d="M-18-11H18M-10-15-8 0M0-15V0M10-15 8 0" color={paints.straw} width={1.6} />
    </Placement>
  );
}

export function Mortar(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <SoftShape d="M-22-32H22Q20-18 14-14L19 0H-19L-14-14Q-20-18-22-32" color="#B98654" />
      <Path d="M-18-33Q0-54 18-33z" fill="#FFFFFF" />
      <Stroke d="M-44-34-2-70" color={paints.wood} width={4} />
      <Stroke d="M-10-80 6-60" color="#B98654" width={13} />
    </Placement>
  );
}

import type { ReactNode } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';

import { StrawHat } from '../characters/headwear';
import { paints } from '../paints';
import { Placement, type PlacementProps } from '../Placement';
import { Glow } from '../scenery/sky';
import { SoftShape, Stroke } from '../Stroke';

export function Lantern(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Glow y={24} scale={0.55} color="#FFB36B" />
      <Stroke d="M0 0V52" color={paints.gold} width={2} />
      <Rect x={-7} y={8} width={14} height={32} rx={2} fill={paints.gold} />
      <Ellipse cy={24} rx={17} ry={13.5} fill="#E5482F" />
      <Stroke d="M-4 12q-9 12 0 24M4 12q9 12 0 24" color="#F58A54" width={1.4} />
    </Placement>
  );
}

export function Firecrackers(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M0 0V66" color={paints.gold} width={1.6} />
      <Stroke d="M-3 14-12 20M3 20 12 26M-3 28-12 34M3 34 12 40M-3 42-12 48M3 48 12 54" color="#E5482F" width={6} />
    </Placement>
  );
}

export function Campfire(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Glow y={-20} color="#FFC772" />
      <Stroke d="M-20 0 20-8M20 0-20-8" color={paints.wood} width={7} />
      <Path d="M0-6C-26-8-16-32-9-36Q-8-28-4-28Q-6-42 3-52C6-38 28-12 0-6" fill={paints.orange} />
      <Path d="M0-7C-13-9-6-22 1-29C4-20 14-10 0-7" fill={paints.gold} />
    </Placement>
  );
}

export function Nest(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M-50-20Q0-10 50-20Q46 6 0 6T-50-20" fill={paints.strawShade} />
      <Stroke d="M-52-19Q0-6 52-19M-38-8l22 5M-6-4l28-2M20 0l20-9" color={paints.straw} width={3.2} />
    </Placement>
  );
}

export function Eggshell(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <SoftShape d="M-28-28l10 8 9-9 9 9 9-9 9 9 10-8C30 10-30 10-28-28" color={paints.cream} radius={1} />
    </Placement>
  );
}

export function HatStack(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      {[0, -9, -18, -27, -36].map((y) => (
        <StrawHat key={y} y={y} />
      ))}
    </Placement>
  );
}

export function WalkingStick(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M0 0V-84q0-12 10-8" color={paints.wood} width={4} />
    </Placement>
  );
}

export function Bundle({ color, ...placement }: PlacementProps & { color: string }) {
  return (
    <Placement {...placement}>
      <Ellipse rx={17} ry={14} fill={color} />
      <Stroke d="M-7-19 0-12 7-19" color={color} width={5} />
      <Stroke d="M-8 0h.1M2 6h.1M8-3h.1" color={paints.cream} width={3} />
    </Placement>
  );
}

/** `children` rest on it, with their origin at the center of its top. */
export function Sled({ children, ...placement }: PlacementProps & { children: ReactNode }) {
  return (
    <Placement {...placement}>
      <Stroke d="M-56 0H52q14 0 14-14M-36 0v-10M32 0v-10M-54-11H50" color={paints.wood} width={5} />
      <Placement y={-13}>{children}</Placement>
    </Placement>
  );
}

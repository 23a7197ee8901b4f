import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';

import { paints } from '../paints';
import { GroundShadow, Placement } from '../Placement';
import { Stroke } from '../Stroke';
import type { CharacterProps } from './Face';

/** `drop` lowers the body; `feet` are the last points of the four legs. */
const gaits = {
  standing: {
    far: 'M-22-36v29M38-36v29',
    near: 'M-38-36v30M22-36v30',
    feet: 'M-22-6h1M38-6h1M-38-5h1M22-5h1',
    drop: 0,
  },
  walking: {
    far: 'M-28-36-16-7M26-36 14-7',
    near: 'M-34-36-48-6M28-36q16 8 20 26',
    feet: 'M-16-6h1M14-6h1M-48-5h1M48-9h1',
    drop: 0,
  },
  running: {
    far: 'M-28-38-54-16M30-38 58-18',
    near: 'M-36-42-70-30M32-40 72-32',
    feet: 'M-55-15h1M58-17h1M-71-29h1M72-32h1',
    drop: 0,
  },
  lying: { far: 'M30-30h34', near: 'M-36-29h22M20-28h26', feet: 'M64-30h1M-14-29h1M46-28h1', drop: 22 },
};

export interface AnimalProps extends CharacterProps {
  gait?: keyof typeof gaits;
  hasShadow?: boolean;
}

interface QuadrupedProps extends Omit<AnimalProps, 'expression'> {
  coatColor: string;
  footColor: string;
  legWidth: number;
  tail: ReactNode;
  /** Markings and head, drawn over the body. The back is at y = -72. */
  children: ReactNode;
}

export function Quadruped({
  gait = 'standing',
  hasShadow = true,
  coatColor,
  footColor,
  legWidth,
  tail,
  children,
  ...placement
}: QuadrupedProps) {
  const { far, near, feet, drop } = gaits[gait];
  return (
    <Placement {...placement}>
      {hasShadow && <GroundShadow radius={62} />}
      <G transform={`translate(0 ${drop})`}>
        {tail}
        <Stroke d={far} color={coatColor} width={legWidth} />
        <Stroke d={far} color={paints.ink} width={legWidth} opacity={0.16} />
        <Rect x={-52} y={-72} width={102} height={50} rx={25} fill={coatColor} />
        <Stroke d={near} color={coatColor} width={legWidth} />
        <Stroke d={feet} color={footColor} width={legWidth} />
        {children}
      </G>
    </Placement>
  );
}

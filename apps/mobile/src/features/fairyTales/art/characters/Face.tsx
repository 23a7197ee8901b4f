import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { paints } from '../paints';
import { Placement, type PlacementProps } from '../Placement';
import { Stroke } from '../Stroke';

export type Expression = 'smiling' | 'joyful' | 'surprised' | 'scared' | 'sad' | 'crying' | 'grumpy' | 'serene';

const openEye = (
  <>
    <Ellipse rx={2.3} ry={3} fill={paints.ink} />
    <Circle cx={0.7} cy={-1.1} r={0.8} fill="#FFFFFF" />
  </>
);
const wideEye = (
  <>
    <Circle r={4.6} fill="#FFFFFF" />
    <Circle r={2.3} fill={paints.ink} />
  </>
);
const raisedBrow = <Stroke d="M-3-9 4-6" color={paints.ink} width={1.5} />;

/** The eye on the viewer's right; the other one is its mirror image. */
const eyes: Record<Expression, ReactElement> = {
  smiling: openEye,
  joyful: <Stroke d="M-3.5 1.5q3.5-6 7 0" color={paints.ink} width={1.9} />,
  serene: <Stroke d="M-3.5 0q3.5 4 7 0" color={paints.ink} width={1.8} />,
  surprised: wideEye,
  scared: (
    <>
      {wideEye}
      {raisedBrow}
    </>
  ),
  sad: (
    <>
      {openEye}
      {raisedBrow}
    </>
  ),
  grumpy: (
    <>
      {openEye}
      <Stroke d="M-4-4.5 4-8" color={paints.ink} width={2.2} />
    </>
  ),
  crying: (
    <>
      <Stroke d="M3-3-3 0 3 2" color={paints.ink} width={1.8} />
      <Path d="M5 3q8 7 4 10t-4-10M12-2q11 1 9 6t-9-6" fill="#7FBDEB" />
    </>
  ),
};

const smile = <Stroke d="M-4 0q4 5 8 0" color={paints.lip} width={1.9} />;
const frown = <Stroke d="M-3.5 3q3.5-4 7 0" color={paints.lip} width={1.9} />;

const mouths: Record<Expression, ReactElement> = {
  smiling: smile,
  serene: smile,
  sad: frown,
  grumpy: frown,
  joyful: (
    <>
      <Path d="M-5.5-1h11a5.5 7 0 0 1-11 0" fill="#8E3A2A" />
      <Ellipse cy={4} rx={3} ry={1.8} fill={paints.blush} />
    </>
  ),
  surprised: <Ellipse cy={2.5} rx={2.8} ry={3.6} fill="#8E3A2A" />,
  scared: <Stroke d="M-6 3l3-2 3 2 3-2 3 2" color={paints.lip} width={1.8} />,
  crying: <Path d="M-5.5 7a5.5 8 0 0 1 11 0z" fill="#8E3A2A" />,
};

export interface CharacterProps extends PlacementProps {
  expression?: Expression;
}

export function Eye({ expression = 'smiling', ...placement }: CharacterProps) {
  return <Placement {...placement}>{eyes[expression]}</Placement>;
}

export function Cheek({ x, y }: { x: number; y: number }) {
  return <Circle cx={x} cy={y} r={4} fill={paints.blush} opacity={0.6} />;
}

/** Front view, sized for a head of radius 22 that is centered on the origin. */
export function Face({ expression = 'smiling', mouthY = 9, ...placement }: CharacterProps & { mouthY?: number }) {
  return (
    <Placement {...placement}>
      <Cheek x={-14} y={9} />
      <Cheek x={14} y={9} />
      <Eye expression={expression} x={-8.5} y={2} isFlipped />
      <Eye expression={expression} x={8.5} y={2} />
      <G transform={`translate(0 ${mouthY})`}>{mouths[expression]}</G>
    </Placement>
  );
}

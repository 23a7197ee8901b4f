import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { paints } from '../paints';
import { GroundShadow, Placement } from '../Placement';
import { SoftShape, Stroke } from '../Stroke';
import { cast, type Appearance } from './cast';
import type { CharacterProps } from './Face';
import { PersonHead } from './PersonHead';

type ArmCurve = readonly [elbowX: number, elbowY: number, handX: number, handY: number];

/** The arm on the viewer's left, then the one on the right. */
const armPoses = {
  resting: [
    [-25, -54, -26, -38],
    [25, -54, 26, -38],
  ],
  waving: [
    [-25, -54, -26, -38],
    [32, -66, 39, -88],
  ],
  cheering: [
    [-32, -68, -38, -92],
    [32, -68, 38, -92],
  ],
  holding: [
    [-30, -42, -12, -40],
    [30, -42, 12, -40],
  ],
  offering: [
    [-6, -40, 24, -46],
    [26, -52, 40, -54],
  ],
  akimbo: [
    [-44, -50, -21, -40],
    [44, -50, 21, -40],
  ],
  startled: [
    [-36, -56, -23, -76],
    [36, -56, 23, -76],
  ],
  hanging: [
    [-36, -84, -26, -124],
    [36, -84, 26, -124],
  ],
} satisfies Record<string, readonly [ArmCurve, ArmCurve]>;

const legPoses = {
  standing: { legs: 'M-9-34v24M9-34v24', shoes: 'M-14-3h6M8-3h7' },
  walking: { legs: 'M-6-34-16-11M7-34 16-11', shoes: 'M-21-5l6 2M16-3l8-2' },
  running: { legs: 'M-6-34q-8 18-24 12M7-34q20-2 18 20', shoes: 'M-38-24l-1 7M25-6l8-1' },
  riding: { legs: 'M-2-32q20 0 14 22', shoes: 'M11-3h9' },
  seated: { legs: 'M-22-22h44', shoes: 'M-6-17h12' },
};

/** How far a seated figure is lowered so that its origin stays on the ground. */
const seatedOffset = 15;

interface PersonProps extends CharacterProps {
  character: keyof typeof cast;
  arms?: keyof typeof armPoses;
  legs?: keyof typeof legPoses;
  headTilt?: number;
  hasShadow?: boolean;
  /** What the person holds, drawn between the sleeves and the hands. */
  children?: ReactNode;
}

function Clothes({ appearance, legs }: { appearance: Appearance; legs: keyof typeof legPoses }) {
  const { garment, topColor, bottomColor, trimColor, hasButtons } = appearance;
  const hem = legs === 'seated' ? -19 : -8;
  return (
    <>
      <Stroke d={legPoses[legs].shoes} color="#5A4030" width={7} />
      {garment === 'trousers' && <Stroke d={legPoses[legs].legs} color={bottomColor} width={15} />}
      {garment === 'skirt' && (
        <Path d={`M-16-56H16Q34-36 33 ${hem}Q0 ${hem + 9}-33 ${hem}Q-34-36-16-56`} fill={bottomColor} />
      )}
      {garment === 'robe' && <SoftShape d={`M-18-44H18L25 ${hem}Q0 ${hem + 5}-25 ${hem}z`} color={bottomColor} />}
      <SoftShape
        d={
          {
            trousers: 'M-13-70H13L21-33Q0-28-21-33z',
            skirt: 'M-13-70H13L18-52Q0-48-18-52z',
            robe: 'M-13-70H13L19-42H-19z',
          }[garment]
        }
        color={topColor}
      />
      <Stroke d={hasButtons ? 'M0-60h.1M0-52h.1' : 'M-9-71 1-57M10-71-4-52'} color={paints.cream} width={3.4} />
      {garment === 'skirt' ? (
        <Stroke d="M1-55h8M1-55l-2 20M1-55l5 16" color={trimColor} width={3} />
      ) : (
        <Rect x={-21} y={-45} width={42} height={6.5} rx={2} fill={trimColor} />
      )}
    </>
  );
}

export function Person({
  character,
  expression,
  arms = 'resting',
  legs = 'standing',
  headTilt = 0,
  hasShadow = true,
  children,
  ...placement
}: PersonProps) {
  const appearance: Appearance = cast[character];
  const [left, right] = armPoses[arms];
  const sleeves = `M-13-63Q${left.join(' ')}M13-63Q${right.join(' ')}`;
  return (
    <Placement {...placement}>
      {hasShadow && <GroundShadow radius={31} />}
      <G transform={`translate(0 ${legs === 'seated' ? seatedOffset : 0})`}>
        <Clothes appearance={appearance} legs={legs} />
        <Stroke d={sleeves} color={appearance.topColor} width={12} />
        <Stroke d={sleeves} color={paints.ink} width={12} opacity={0.08} />
        <Placement y={-91} rotation={headTilt}>
          <PersonHead appearance={appearance} expression={expression} />
        </Placement>
        {children}
        <Circle cx={left[2]} cy={left[3]} r={5.6} fill={paints.skin} />
        <Circle cx={right[2]} cy={right[3]} r={5.6} fill={paints.skin} />
      </G>
    </Placement>
  );
}

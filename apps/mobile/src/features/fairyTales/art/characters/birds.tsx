import { Circle, Ellipse, Path } from 'react-native-svg';

import { paints } from '../paints';
import { Placement, type PlacementProps } from '../Placement';
import { SoftShape, Stroke } from '../Stroke';
import { Cheek, Eye, type CharacterProps } from './Face';

const swallowBlue = '#2F3F73';

export function PerchedSwallow({
  expression,
  isBandaged = false,
  ...placement
}: CharacterProps & { isBandaged?: boolean }) {
  return (
    <Placement {...placement}>
      <Stroke d="M-3-10V0h4M6-10V0h4" color={paints.bark} width={2} />
      {isBandaged && <Stroke d="M3-5h7l5-4M10-5l5 3" color={paints.red} width={3.4} />}
      <SoftShape d="M-12-26-44-22-26-17-40-6-8-14z" color={swallowBlue} radius={1} />
      <Ellipse cy={-23} rx={18} ry={15} fill={paints.cream} />
      <Path d="M6-38C-14-42-24-24-28-14C-8-12 6-20 6-38" fill={swallowBlue} />
      <SoftShape d="M20-44 30-40 20-37z" color={paints.gold} radius={1} />
      <Circle cx={9} cy={-41} r={13} fill={swallowBlue} />
      <Ellipse cx={13} cy={-38} rx={9} ry={9} fill={paints.cream} />
      <Path d="M7-31q9 0 14-5q-1 10-14 5" fill={paints.red} />
      <Eye expression={expression} x={13} y={-41} scale={0.8} />
    </Placement>
  );
}

export function FlyingSwallow({ hasSeed = false, ...placement }: PlacementProps & { hasSeed?: boolean }) {
  return (
    <Placement {...placement}>
      <Path d="M4-4Q14-30 2-46Q-8-26-8-4" fill="#4A5C96" />
      <SoftShape d="M-14-4-54-12-32 0-52 14-12 5z" color={swallowBlue} radius={1} />
      <Ellipse cy={2} rx={22} ry={11} fill={paints.cream} />
      <Path d="M-22 1Q-4-14 16-8L12 1z" fill={swallowBlue} />
      <Path d="M10-3Q-4-34-36-42Q-22-18-12 1z" fill={swallowBlue} />
      <SoftShape d="M29-6 39-2 29 1z" color={paints.gold} radius={1} />
      <Circle cx={20} cy={-3} r={11} fill={swallowBlue} />
      <Circle cx={23} cy={-1} r={7.5} fill={paints.cream} />
      <Path d="M16 5q9 0 14-4q-2 10-14 4" fill={paints.red} />
      <Eye x={23} y={-3} scale={0.7} />
      {hasSeed && <Circle cx={42} cy={4} r={13} fill={paints.gold} opacity={0.35} />}
      {hasSeed && <Path d="M40-3q11 8 4 14q-10-1-4-14" fill={paints.strawShade} />}
    </Placement>
  );
}

export function Rooster({ expression, ...placement }: CharacterProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M-5-16V0h6M7-16V0h6" color="#E9A93B" width={3} />
      <Stroke d="M-14-36C-22-70-46-62-46-44" color="#2F7480" width={9} />
      <Stroke d="M-14-32C-28-54-44-44-40-26" color="#5FA391" width={8} />
      <Ellipse cy={-30} rx={23} ry={18} fill={paints.cream} />
      <Path d="M8-34Q-6-42-18-32Q-4-14 8-34" fill="#E0A25A" />
      <Stroke d="M6-70l-2-6M13-72v-8M19-70l4-6" color={paints.red} width={7.5} />
      <Stroke d="M10-38 13-58" color={paints.cream} width={23} />
      <Stroke d="M23-51v4" color={paints.red} width={6.5} />
      <SoftShape
        d={expression === 'joyful' ? 'M24-62 35-66 26-58 34-54 24-55z' : 'M24-62 34-58 24-55z'}
        color={paints.gold}
        radius={1}
      />
      <Eye expression={expression} x={16} y={-61} scale={0.9} />
    </Placement>
  );
}

const duckPlumages = {
  yellow: { body: '#FAD95C', wing: '#EDBE3A', bill: paints.orange },
  gray: { body: '#B4B6BF', wing: '#9598A4', bill: '#D99A7C' },
  brown: { body: '#C99A66', wing: '#9A6B40', bill: paints.orange },
};

interface DuckProps extends CharacterProps {
  plumage: keyof typeof duckPlumages;
  isSwimming?: boolean;
}

function Ripple() {
  return <Stroke d="M-40-6q10 5 20 1t20 0t20 0t18-2" color="#FFFFFF" width={2.6} opacity={0.65} />;
}

export function Duck({ expression, plumage, isSwimming = false, ...placement }: DuckProps) {
  const { body, wing, bill } = duckPlumages[plumage];
  return (
    <Placement {...placement}>
      {!isSwimming && <Stroke d="M-6-8V2h7M7-8V2h7" color={bill} width={3.6} />}
      <Path d="M-34-38Q-20-30-4-36H18C34-20 22-5 0-5S-34-16-34-38" fill={body} />
      <Path d="M8-25Q-6-32-20-26Q-6-4 8-25" fill={wing} />
      <Stroke d="M27-45h10" color={bill} width={7} />
      <Circle cx={12} cy={-48} r={17} fill={body} />
      {plumage !== 'brown' && <Stroke d="M10-63l-4-7M12-63l2-8M8-62l-7-3" color={body} width={2.8} />}
      <Cheek x={12} y={-41} />
      <Eye expression={expression === 'sad' ? 'serene' : expression} x={18} y={-50} isFlipped />
      {expression === 'sad' && <Path d="M18-46q6 8 0 9t0-9" fill="#5FAEEA" />}
      {isSwimming && <Ripple />}
    </Placement>
  );
}

function SwanHead({ expression, ...placement }: CharacterProps) {
  return (
    <Placement {...placement}>
      <SoftShape d="M9-3 26 6 8 7z" color={paints.orange} radius={1.5} />
      <Ellipse rx={12.5} ry={11} fill="#FFFFFF" />
      <Stroke d="M11-3 10 6" color={paints.ink} width={3} />
      <Circle cx={-1} cy={5} r={3} fill={paints.blush} opacity={0.55} />
      <Eye expression={expression} x={3} y={-1} scale={0.8} />
    </Placement>
  );
}

export function Swan({ expression, ...placement }: CharacterProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M24-20C46-40 8-58 22-80" color="#FFFFFF" width={13} />
      <Path d="M-52-38Q-30-26 0-32T36-20Q34-4 10-4H-14Q-46-8-52-38" fill="#FFFFFF" />
      <Path d="M14-20C10-46-18-42-40-58Q-42-46-34-40h-8q2 10 12 12l-6 2C-22-8 6-8 14-20" fill="#E6EAF5" />
      <SwanHead expression={expression} x={28} y={-82} rotation={8} />
      <Ripple />
    </Placement>
  );
}

export function FlyingSwan(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M10-4Q30-30 14-58Q-6-36-8-4" fill="#E6EAF5" />
      <Stroke d="M-26 6-46 12" color={paints.orange} width={3} />
      <Path d="M-46-4Q-10-16 24-4Q16 14-8 12T-46-4" fill="#FFFFFF" />
      <Stroke d="M16 0Q38 0 54-10" color="#FFFFFF" width={10} />
      <Path d="M12-2Q4-44-40-56q0 10 7 14l-6 1q3 10 11 12l-4 3Q-22-12-14-2z" fill="#FFFFFF" />
      <SwanHead x={58} y={-12} scale={0.8} rotation={-10} />
    </Placement>
  );
}

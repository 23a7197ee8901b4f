import { Circle, Path } from 'react-native-svg';

import { scatterPoints } from '../../../../scenes';
import { paints } from '../paints';
import { Placement, type PlacementProps } from '../Placement';
import { Stroke } from '../Stroke';

function scatterDots(count: number, height: number, firstIndex: number): string {
  return scatterPoints(count, height, firstIndex)
    .map(({ x, y }) => `M${x} ${y}h.1`)
    .join('');
}

export function Sparkle({ color = '#FCE9A8', ...placement }: PlacementProps & { color?: string }) {
  return (
    <Placement {...placement}>
      <Path d="M0-8Q0 0 8 0Q0 0 0 8Q0 0-8 0Q0 0 0-8" fill={color} />
    </Placement>
  );
}

export function Stars() {
  return (
    <>
      <Stroke d={scatterDots(26, 230, 1)} color="#FFF6D9" width={1.8} opacity={0.55} />
      <Stroke d={scatterDots(14, 210, 27)} color="#FFF6D9" width={3} opacity={0.85} />
      <Sparkle x={46} y={128} scale={0.8} />
      <Sparkle x={142} y={34} scale={0.7} />
      <Sparkle x={262} y={22} scale={0.9} />
      <Sparkle x={364} y={150} scale={0.8} />
    </>
  );
}

export function Snowfall() {
  return (
    <>
      <Stroke d={scatterDots(44, 400, 3)} color="#FFFFFF" width={3} opacity={0.7} />
      <Stroke d={scatterDots(20, 380, 47)} color="#FFFFFF" width={5.5} opacity={0.9} />
    </>
  );
}

export function Glow({ color = paints.glow, ...placement }: PlacementProps & { color?: string }) {
  return (
    <Placement {...placement}>
      <Circle r={62} fill={color} opacity={0.09} />
      <Circle r={46} fill={color} opacity={0.15} />
    </Placement>
  );
}

export function Moon(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Glow />
      <Circle r={32} fill={paints.glow} />
      <Circle cx={-13} cy={-9} r={6} fill="#F2DDA5" />
      <Circle cx={11} cy={13} r={4.5} fill="#F2DDA5" />
      <Circle cx={14} cy={-12} r={2.8} fill="#F2DDA5" />
    </Placement>
  );
}

export function Sun({ color = '#F9D27A', ...placement }: PlacementProps & { color?: string }) {
  return (
    <Placement {...placement}>
      <Glow color={color} />
      <Circle r={32} fill={color} />
    </Placement>
  );
}

export function Cloud({ color = '#FFFFFF', ...placement }: PlacementProps & { color?: string }) {
  return (
    <Placement {...placement}>
      <Path d="M-40 0a13 13 0 0 1 14-14a20 20 0 0 1 37-6a15 15 0 0 1 24 8a7 7 0 0 1 3 12z" fill={color} />
    </Placement>
  );
}

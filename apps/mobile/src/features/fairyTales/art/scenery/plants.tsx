import { Circle, Ellipse, Path } from 'react-native-svg';

import { paints } from '../paints';
import { Placement, type PlacementProps } from '../Placement';
import { SoftShape, Stroke } from '../Stroke';
import { Cloud } from './sky';

interface PlantProps extends PlacementProps {
  color?: string;
}

export function RoundTree({ color = '#7FA568', fruitColor, ...placement }: PlantProps & { fruitColor?: string }) {
  return (
    <Placement {...placement}>
      <Path d="M-9 0q6-40 0-70h18q-6 30 0 70z" fill={paints.bark} />
      <Stroke d="M-36-82h.1M36-82h.1" color={color} width={56} />
      <Circle cy={-104} r={42} fill={color} />
      <Stroke d="M-28-118q10-18 28-18" color="#FFFFFF" width={7} opacity={0.16} />
      {fruitColor && (
        <Stroke d="M-40-82h.1M-14-114h.1M20-100h.1M44-76h.1M-4-80h.1M16-128h.1" color={fruitColor} width={11} />
      )}
    </Placement>
  );
}

export function BlossomTree(placement: PlacementProps) {
  return <RoundTree {...placement} color="#F5B8C4" fruitColor={paints.cream} />;
}

export function FirTree({ color = '#2C4A5E', isSnowy = false, ...placement }: PlantProps & { isSnowy?: boolean }) {
  return (
    <Placement {...placement}>
      <Stroke d="M0-12V0" color="#5A4030" width={6} />
      <SoftShape d="M0-92 17-62H9L25-36H15L32-10H-32L-15-36H-25L-9-62H-17z" color={color} />
      {isSnowy && (
        <SoftShape
          d="M0-93 11-73 3-76-3-71-11-73zM-11-58H11l7 12-11-3-7 5-8-5-10 3zM-17-32H17l7 11-14-3-10 5-10-5-14 3z"
          color={paints.snow}
          radius={1.5}
        />
      )}
    </Placement>
  );
}

/** The bent pine of East Asian painting. */
export function PineTree({ color = '#3F6F5E', ...placement }: PlantProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M0 0C14-40-16-62 4-122" color="#7A4E38" width={12} />
      <Stroke d="M2-60Q24-66 40-80M-3-84Q-20-88-32-100" color="#7A4E38" width={5} />
      <Cloud x={44} y={-76} color={color} />
      <Cloud x={-32} y={-96} color={color} />
      <Cloud x={8} y={-118} scale={1.15} color={color} />
    </Placement>
  );
}

/** A trunk at the origin with one long bough, 215 above the ground, for characters to hang from. */
export function BoughTree({ color = '#2F5E58', ...placement }: PlantProps) {
  return (
    <Placement {...placement}>
      <Path d="M-34 0Q-12-30-16-150T-30-300H22Q12-200 16-120T38 0z" fill={paints.bark} />
      <Stroke d="M6-190Q60-222 130-216T230-224" color={paints.bark} width={14} />
      <Stroke d="M-4-40v-40M4-110v-36" color="#573926" width={3} />
      <Cloud x={0} y={-252} scale={2.4} color={color} />
      <Cloud x={110} y={-272} scale={1.7} color={color} />
      <Cloud x={246} y={-220} scale={0.9} color={color} />
    </Placement>
  );
}

export function Fern({ color = paints.leaf, ...placement }: PlantProps) {
  return (
    <Placement {...placement}>
      {[-55, -28, 0, 28, 55].map((angle) => (
        <Path key={angle} transform={`rotate(${angle})`} d="M0 0C-11-18-8-40 0-54C8-40 11-18 0 0" fill={color} />
      ))}
    </Placement>
  );
}

export function SilverGrass(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      {[-14, 0, 13].map((angle) => (
        <Placement key={angle} rotation={angle} scale={1 + angle / 160}>
          <Stroke d="M0 0q2-40 10-70" color="#9DA67F" width={1.6} />
          <Path d="M9-66q4-18 20-20q-4 16-20 20" fill="#E9DDB4" />
        </Placement>
      ))}
    </Placement>
  );
}

export function Cattails({ color = '#5F8763', ...placement }: PlantProps) {
  return (
    <Placement {...placement}>
      <Path d="M-4 0Q-10-40-30-62Q-16-30-12 0zM6 0Q14-36 34-52Q20-26 14 0z" fill={color} />
      <Stroke d="M-3 0q0-50-9-92M3 0q0-40 10-76" color={color} width={2.6} />
      <Stroke d="M-8-68-11-85M8-54l3-15" color={paints.wood} width={8} />
    </Placement>
  );
}

export function Flower({ color = '#FFFFFF', ...placement }: PlantProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M0-12V0" color="#46603A" width={1.6} />
      <Stroke d="M0-16h.1M3.5-13.5h.1M2-9.5h.1M-2-9.5h.1M-3.5-13.5h.1" color={color} width={5.4} />
      <Circle cy={-12.5} r={2} fill={paints.gold} />
    </Placement>
  );
}

export function WaterLily(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Ellipse rx={22} ry={7} fill="#5F9A72" />
      <Path d="M0-1Q-16-2-15-14Q-8-13-5-9Q-5-17 0-21Q5-17 5-9Q8-13 15-14Q16-2 0-1" fill="#F7C0CE" />
    </Placement>
  );
}

import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { paints } from '../paints';
import { Placement, type PlacementProps } from '../Placement';
import { MusicNote } from '../props/effects';
import { SoftShape, Stroke } from '../Stroke';

interface HouseProps extends PlacementProps {
  isSnowy?: boolean;
}

function TimberWalls({ wallColor, doorColor }: { wallColor: string; doorColor: string }) {
  return (
    <>
      <Rect x={-56} y={-62} width={112} height={60} fill={wallColor} />
      <Rect x={-62} y={-7} width={124} height={9} rx={3} fill="#9A9088" />
      <Rect x={-40} y={-50} width={32} height={43} fill={doorColor} />
      <Rect x={10} y={-48} width={32} height={24} fill="#FADB7E" />
      <Stroke d="M-55-60V-8M55-60V-8" color={paints.wood} width={5} />
      <Stroke
        d="M-40-50h32V-8h-32zM-24-50V-8M10-48h32v24H10zM21-48v24M31-48v24M10-36h32"
        color={paints.wood}
        width={1.8}
      />
    </>
  );
}

export function ThatchedHouse({ isSnowy = false, ...placement }: HouseProps) {
  return (
    <Placement {...placement}>
      <TimberWalls wallColor="#EBD5AC" doorColor="#FBE7AE" />
      <Path d="M-74-56C-70-120 70-120 74-56Q0-48-74-56" fill={paints.straw} />
      <Stroke
        d="M-50-57q4-24 18-40M-18-54q0-26 7-48M18-54q0-26-7-48M50-57q-4-24-18-40M-64-72Q0-62 64-72"
        color={paints.strawShade}
        width={1.6}
      />
      {isSnowy && (
        <Path
          d="M-72-68C-60-122 60-122 72-68q-12 4-22-6q-12 10-26 0q-12 10-26 0q-12 10-26 0q-12 9-22 0q-10 10-22 6"
          fill={paints.snow}
        />
      )}
    </Placement>
  );
}

export function TiledHouse({
  isSnowy = false,
  hasRedPaper = false,
  ...placement
}: HouseProps & { hasRedPaper?: boolean }) {
  return (
    <Placement {...placement}>
      <TimberWalls wallColor="#F4EAD8" doorColor={hasRedPaper ? paints.red : '#B9835A'} />
      {hasRedPaper && (
        <>
          <Path d="M-51-50h8v38h-8zM-5-50h8v38h-8zM26-46l10 10-10 10-10-10z" fill={paints.red} />
          <Path d="M-32-36l5 5-5 5-5-5zM-16-36l5 5-5 5-5-5z" fill={paints.gold} />
          <Stroke d="M-47-43h.1m0 8h.1m0 8h.1m0 8h.1M-1-43h.1m0 8h.1m0 8h.1m0 8h.1" color={paints.gold} width={3.2} />
        </>
      )}
      <SoftShape d="M-80-70Q-52-70-44-98H44Q52-70 80-70Q70-56 50-57H-50Q-70-56-80-70" color="#535C74" />
      <Stroke d="M-32-94-44-59M-16-94-22-59M0-94V-59M16-94 22-59M32-94 44-59" color="#6C7690" width={2.4} />
      <Stroke d="M-52-104q6 6 16 6H36q10 0 16-6" color={isSnowy ? paints.snow : '#414960'} width={isSnowy ? 9 : 6} />
    </Placement>
  );
}

/** A half-timbered house. `children` are seen in its large window, whose sill is at (20, -20). */
export function Cottage({ isSnowy = false, children, ...placement }: HouseProps & { children?: ReactNode }) {
  return (
    <Placement {...placement}>
      <Rect x={26} y={-128} width={15} height={40} fill={paints.wood} />
      <Rect x={-56} y={-74} width={112} height={74} fill="#F2E3C8" />
      <Stroke d="M-55-72V-2H55V-72M-14-72V-2M-55-52H-14M-55-72l20 20 21-20" color={paints.wood} width={3.2} />
      <SoftShape d="M-68-72 0-128 68-72z" color={isSnowy ? paints.snow : '#B3542F'} radius={3} />
      <Stroke d="M0-94h.1" color="#FADB7E" width={14} />
      <Path d="M-47 0v-30a12 12 0 0 1 24 0V0z" fill={paints.bark} />
      <Rect x={-6} y={-60} width={52} height={40} rx={2} fill="#FADB7E" />
      {children ?? <Stroke d="M20-60v40M-6-40h52" color={paints.wood} width={2} />}
      <Stroke d="M-8-19h56" color={paints.wood} width={4} />
    </Placement>
  );
}

export function Stable(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Rect x={-90} y={-104} width={180} height={104} fill="#5A4238" />
      <Stroke d="M-54-100V-2M-18-100V-2M18-100V-2M54-100V-2" color="#4C362E" width={2} />
      <Stroke d="M-88-104V0M88-104V0" color={paints.wood} width={8} />
      <SoftShape d="M-108-100Q-80-142 0-142T108-100z" color={paints.strawShade} radius={4} />
      <Stroke d="M-70-102l12-24M-26-102l5-32M26-102l-5-32M70-102l-12-24M-84 0H84" color={paints.straw} width={3} />
    </Placement>
  );
}

export function Fence(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M-50-34H50M-50-16H50" color="#B98654" width={6} />
      <Stroke d="M-40-44V0M0-44V0M40-44V0" color={paints.wood} width={8} />
    </Placement>
  );
}

export function Signpost(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M0-84V0" color={paints.bark} width={7} />
      <SoftShape d="M-26-80H22L36-65 22-50H-26z" color="#D9AE74" />
      <MusicNote x={-2} y={-58} scale={0.75} color={paints.bark} />
    </Placement>
  );
}

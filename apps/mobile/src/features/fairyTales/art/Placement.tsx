import type { ReactNode } from 'react';
import { Ellipse, G } from 'react-native-svg';

/** Position of a part on the 400 × 400 canvas. A part's origin is where it touches the ground; it faces right. */
export interface PlacementProps {
  x?: number;
  y?: number;
  scale?: number;
  /** Clockwise, in degrees. */
  rotation?: number;
  isFlipped?: boolean;
  opacity?: number;
}

export function Placement({
  x = 0,
  y = 0,
  scale = 1,
  rotation = 0,
  isFlipped = false,
  opacity,
  children,
}: PlacementProps & { children: ReactNode }) {
  const horizontalScale = isFlipped ? -scale : scale;
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${horizontalScale} ${scale})`} opacity={opacity}>
      {children}
    </G>
  );
}

export function GroundShadow({ radius }: { radius: number }) {
  return <Ellipse cy={1} rx={radius} ry={4.5} fill="#1B1A33" opacity={0.15} />;
}

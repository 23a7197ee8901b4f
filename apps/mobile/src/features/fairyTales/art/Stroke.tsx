import { Path } from 'react-native-svg';

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  opacity?: number;
}

/** A brush line with round ends: limbs, tails, stems and whiskers. */
export function Stroke({ d, color, width, opacity }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}

/** A filled shape whose corners are rounded by a stroke of its own color. */
export function SoftShape({ d, color, radius = 2 }: { d: string; color: string; radius?: number }) {
  return <Path d={d} fill={color} stroke={color} strokeWidth={radius * 2} strokeLinejoin="round" />;
}

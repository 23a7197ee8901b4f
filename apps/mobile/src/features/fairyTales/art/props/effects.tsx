import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { paints } from '../paints';
import { Placement, type PlacementProps } from '../Placement';
import { Stroke } from '../Stroke';

interface EffectProps extends PlacementProps {
  color?: string;
}

export function MusicNote({ color = paints.gold, ...placement }: EffectProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M-3 0v-20l15-4v20" color={color} width={2.8} />
      <Stroke d="M-8 1l2-1M7-3l2-1" color={color} width={8} />
    </Placement>
  );
}

export function Heart(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Path d="M0 9C-20-4-8-18 0-7C8-18 20-4 0 9" fill="#F08A8F" />
    </Placement>
  );
}

export function SleepMarks(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M0 0h7l-7 8h7M13-18h10l-10 11h10" color={paints.cream} width={2.2} />
    </Placement>
  );
}

/** Three strokes that fan out to the right: a shout, a start or a bang. */
export function SoundMarks({ color = paints.gold, ...placement }: EffectProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M0-10 12-20M4 0H20M0 10 12 20" color={color} width={3.2} />
    </Placement>
  );
}

export function SpeedLines(placement: PlacementProps) {
  return (
    <Placement {...placement}>
      <Stroke d="M0-18H-34M-8 0H-56M0 18H-28" color={paints.cream} width={3} opacity={0.6} />
    </Placement>
  );
}

export function Firework({ color = paints.gold, ...placement }: EffectProps) {
  return (
    <Placement {...placement}>
      {[0, 36, 72, 108, 144].map((angle) => (
        <Placement key={angle} rotation={angle}>
          <Stroke d="M0-9V-22M0 9V22M0-30h.1M0 30h.1" color={color} width={3.2} />
        </Placement>
      ))}
    </Placement>
  );
}

export function Splash({ color = paints.water, ...placement }: EffectProps) {
  return (
    <Placement {...placement}>
      {[-76, -52, -26, 0, 26, 52, 76].map((angle) => (
        <Path key={angle} transform={`rotate(${angle})`} d="M0-26C-5-37-4-42 0-42S5-37 0-26" fill={color} />
      ))}
    </Placement>
  );
}

/** Its trail of dots leads to the lower left. */
export function ThoughtBubble({ children, ...placement }: PlacementProps & { children: ReactNode }) {
  return (
    <Placement {...placement}>
      <Circle cx={-66} cy={74} r={5} fill={paints.cream} />
      <Circle cx={-54} cy={58} r={8} fill={paints.cream} />
      <Ellipse rx={66} ry={50} fill={paints.cream} />
      <Stroke d="M-44-20h.1M0-34h.1M44-20h.1M46 18h.1M4 32h.1M-42 18h.1" color={paints.cream} width={56} />
      {children}
    </Placement>
  );
}

export function MoonReflection({ isBroken = false, ...placement }: PlacementProps & { isBroken?: boolean }) {
  return (
    <Placement {...placement}>
      <Ellipse rx={58} ry={30} fill={paints.glow} opacity={0.14} />
      {isBroken ? (
        <Stroke
          d="M-30-16h16M6-18h20M-50-4h22M-12-3H4M26-5h26M-36 9h14M-4 11h26M40 10h6M-18 22h14M14 23h8"
          color={paints.glow}
          width={5.5}
        />
      ) : (
        <>
          <Ellipse rx={38} ry={22} fill={paints.glow} />
          <Stroke d="M-17-6h5M11 8h4" color="#F2DDA5" width={7} />
        </>
      )}
    </Placement>
  );
}

export function MudFountain(placement: PlacementProps) {
  const mud = '#8A6844';
  return (
    <Placement {...placement}>
      <Stroke d="M-4-2C-8-70-44-84-56-40M4-2C10-90 56-100 76-52M0-2Q-2-60-8-92" color={mud} width={15} />
      <Stroke d="M-6-16C-12-60-34-70-46-58M8-24C16-74 44-84 60-72" color="#B08C60" width={3} />
      <Stroke d="M-60-20v3M84-32l1 3M-14-112l-1-3M22-104l2-3M-44-92l-2-2M88-10v2" color={mud} width={9} />
    </Placement>
  );
}

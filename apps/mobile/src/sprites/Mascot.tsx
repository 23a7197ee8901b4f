import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { overlayGrid } from './grid';
import { MASCOT, MASCOT_CLOSED_EYES, MASCOT_PALETTE } from './grids/mascot';
import { PixelSprite } from './PixelSprite';

const BLINKING_MASCOT = overlayGrid(MASCOT, MASCOT_CLOSED_EYES);
const EYES_OPEN_MS = 3800;
const EYES_CLOSED_MS = 140;

export function Mascot({ scale = 2 }: { scale?: number }) {
  const isMotionReduced = useReducedMotion();
  const [isBlinking, setIsBlinking] = useState(false);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const timer = setTimeout(() => setIsBlinking(!isBlinking), isBlinking ? EYES_CLOSED_MS : EYES_OPEN_MS);
    return () => clearTimeout(timer);
  }, [isBlinking, isMotionReduced]);

  return <PixelSprite grid={isBlinking ? BLINKING_MASCOT : MASCOT} palette={MASCOT_PALETTE} scale={scale} />;
}

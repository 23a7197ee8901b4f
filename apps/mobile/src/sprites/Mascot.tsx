import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { overlayGrid } from './grid';
import { MASCOT, MASCOT_CLOSED_EYES, MASCOT_PALETTE, MASCOT_WORRIED_FACE } from './grids/mascot';
import { PixelSprite } from './PixelSprite';

const happyGrids = { open: MASCOT, closed: overlayGrid(MASCOT, MASCOT_CLOSED_EYES) };
const worriedGrids = {
  open: overlayGrid(happyGrids.open, MASCOT_WORRIED_FACE),
  closed: overlayGrid(happyGrids.closed, MASCOT_WORRIED_FACE),
};
const EYES_OPEN_MS = 3800;
const EYES_CLOSED_MS = 140;

export function Mascot({ scale = 2, worried = false }: { scale?: number; worried?: boolean }) {
  const isMotionReduced = useReducedMotion();
  const [isBlinking, setIsBlinking] = useState(false);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const timer = setTimeout(() => setIsBlinking(!isBlinking), isBlinking ? EYES_CLOSED_MS : EYES_OPEN_MS);
    return () => clearTimeout(timer);
  }, [isBlinking, isMotionReduced]);

  const grids = worried ? worriedGrids : happyGrids;
  return <PixelSprite grid={isBlinking ? grids.closed : grids.open} palette={MASCOT_PALETTE} scale={scale} />;
}

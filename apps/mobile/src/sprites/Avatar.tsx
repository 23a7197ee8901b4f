import { useMemo } from 'react';

import { type AvatarAppearance, buildAvatar } from './buildAvatar';
import { PixelSprite } from './PixelSprite';

export const DEFAULT_APPEARANCE: AvatarAppearance = {
  skinTone: 'fair',
  hairColor: 'black',
  hairStyle: 'short',
  hasGlasses: false,
};

interface AvatarProps {
  /** A profile without an appearance gets `DEFAULT_APPEARANCE`. */
  appearance: AvatarAppearance | null;
  scale?: number;
}

export function Avatar({ appearance, scale = 2 }: AvatarProps) {
  const sprite = useMemo(() => buildAvatar(appearance ?? DEFAULT_APPEARANCE), [appearance]);
  return <PixelSprite {...sprite} scale={scale} />;
}

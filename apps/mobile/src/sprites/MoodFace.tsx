import { MOOD_FACES } from './grids/moodFaces';
import { PixelSprite } from './PixelSprite';

interface MoodFaceProps {
  mood: keyof typeof MOOD_FACES;
  scale?: number;
}

export function MoodFace({ mood, scale = 3 }: MoodFaceProps) {
  return <PixelSprite {...MOOD_FACES[mood]} scale={scale} />;
}

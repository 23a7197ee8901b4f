export const SCENE_SIZE = 400;

/** Returns `count` points, spread evenly but irregularly over a scene down to `height` (the R2 sequence). */
export function scatterPoints(count: number, height: number, firstIndex = 1): { x: number; y: number }[] {
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    return {
      x: Math.round(((index * 0.7549 + Math.sin(index) * 0.04 + 1) % 1) * SCENE_SIZE),
      y: Math.round(((index * 0.5698) % 1) * height),
    };
  });
}

/** A release counts as if the drag went on at its velocity for this long. */
const PROJECTION_SECONDS = 0.15;
const TURN_THRESHOLD_RATIO = 0.25;

interface Swipe {
  currentIndex: number;
  pageCount: number;
  /** The distance between two pages, in points. */
  stride: number;
  translationX: number;
  velocityX: number;
}

/** Returns the index of the page on which a swipe ends: a neighbor, or the current page. */
export function getSwipeTarget({ currentIndex, pageCount, stride, translationX, velocityX }: Swipe): number {
  'worklet';
  const projectedX = translationX + velocityX * PROJECTION_SECONDS;
  if (Math.abs(projectedX) < stride * TURN_THRESHOLD_RATIO) return currentIndex;
  return Math.min(Math.max(currentIndex - Math.sign(projectedX), 0), pageCount - 1);
}

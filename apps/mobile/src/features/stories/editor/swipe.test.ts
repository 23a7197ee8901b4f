import { getSwipeTarget } from './swipe';

test.each([
  ['a long drag to the left turns forward', { currentIndex: 2, translationX: -120, velocityX: 0 }, 3],
  ['a quick flick to the right turns back', { currentIndex: 2, translationX: 20, velocityX: 900 }, 1],
  ['a short slow drag stays', { currentIndex: 2, translationX: -40, velocityX: 0 }, 2],
  ['the first page has none before it', { currentIndex: 0, translationX: 200, velocityX: 0 }, 0],
  ['the last page has none after it', { currentIndex: 5, translationX: -200, velocityX: 0 }, 5],
])('%s', (_name, swipe, expectedIndex) => {
  expect(getSwipeTarget({ ...swipe, pageCount: 6, stride: 350 })).toBe(expectedIndex);
});

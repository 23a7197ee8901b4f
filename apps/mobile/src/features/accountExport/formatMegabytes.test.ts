import { formatMegabytes } from './formatMegabytes';

test.each([
  [900, '0.1 MB'],
  [2_340_000, '2.4 MB'],
  [512_000_000, '512 MB'],
])('%d bytes read as %s', (byteCount, expectedText) => {
  expect(formatMegabytes(byteCount)).toBe(expectedText);
});

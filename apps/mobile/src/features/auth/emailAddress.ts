import { limits } from '@dotori/api-types';

/** Returns the address as the server compares it, or null if it cannot be one. Accepts what CJK keyboards type. */
export function parseEmailAddress(text: string): string | null {
  const address = text.normalize('NFKC').replaceAll('。', '.').trim().toLowerCase();
  const isValid = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(address) && address.length <= limits.emailMaxLength;
  return isValid ? address : null;
}

/** Returns text as the server stores it: NFC, with no surrounding white space. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Counts code points of the normalized text, which is what the server's limits count. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Converts full-width digits to ASCII and drops every other character. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

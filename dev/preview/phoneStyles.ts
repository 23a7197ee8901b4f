const PHONE_STYLES = `
  /* A multi-line input grows with its text. */
  textarea { field-sizing: content; }
  /* An icon keeps its size beside long text. */
  svg { flex-shrink: 0; }
  /* iOS wraps Korean between words (lineBreakStrategyIOS). */
  [style*="GowunDodum"], [style*="NotoSansKR"] { word-break: keep-all; }
  /* iOS avoids a last line of one word (lineBreakStrategyIOS). */
  [dir="auto"] { text-wrap-style: pretty; }
`;

/** Overrides the browser's defaults where they differ from a phone's. */
export function applyPhoneStyles(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);
}

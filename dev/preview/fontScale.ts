import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], input, textarea';

/** Simulates the phone's text size, which react-native-web lacks: it multiplies every font size and line height. */
export function applyFontScale(fontScale: number): void {
  const setWindowFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  // Rules on data attributes, because React overwrites inline styles.
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = `
    [data-font-size] { font-size: attr(data-font-size px) !important; }
    [data-line-height] { line-height: attr(data-line-height px) !important; }`;

  const observer = new MutationObserver(() => {
    const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
    for (const { dataset } of elements) {
      delete dataset.fontSize;
      delete dataset.lineHeight;
    }
    const measurements = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { dataset: element.dataset, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { dataset, fontSize, lineHeight } of measurements) {
      dataset.fontSize = String(fontSize * fontScale);
      if (!Number.isNaN(lineHeight)) dataset.lineHeight = String(lineHeight * fontScale);
    }
  });
  observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
}

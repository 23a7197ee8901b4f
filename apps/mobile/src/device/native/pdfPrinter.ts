import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { PdfPrinter, PrintRequest } from '../documents';
import { moveFile } from './files';

/** iOS never settles the promise when the system ends the web view's process. */
export const PRINT_TIMEOUT_MS = 120_000;
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

/** iOS takes margins only as an option, and Android only as a `@page` rule. */
function getPrintOptions({ html, width, height, margins = NO_MARGINS }: PrintRequest): FilePrintOptions {
  const pageSize = { width: Math.round(width), height: Math.round(height) };
  if (Platform.OS === 'ios') return { ...pageSize, html, margins };
  const { top, right, bottom, left } = margins;
  const pageRule = `<style>@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }</style>`;
  // Without `textZoom`, the page follows the system font size.
  return { ...pageSize, html: html.replace('</head>', `${pageRule}</head>`), textZoom: 100 };
}

export const pdfPrinter: PdfPrinter = {
  async print(request) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<never>((_, reject) => {
      const error = new Error(`Printing did not finish within ${PRINT_TIMEOUT_MS} ms.`);
      timer = setTimeout(() => reject(error), PRINT_TIMEOUT_MS);
    });
    try {
      const { uri } = await Promise.race([printToFileAsync(getPrintOptions(request)), timeout]);
      moveFile(new File(uri), request.outputPath);
    } finally {
      clearTimeout(timer);
    }
  },
};

import type { PdfPrinter } from '@dotori/mobile/src/device';

import type { BrowserFileSystem } from './fileSystem';

export function createPdfPrinter(printServerUrl: string, fileSystem: BrowserFileSystem): PdfPrinter {
  return {
    async print({ outputPath, ...document }) {
      const response = await fetch(printServerUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(document),
      });
      if (!response.ok) throw new Error(`The print server answered with status ${response.status}.`);
      await fileSystem.writeBlob(outputPath, await response.arrayBuffer());
    },
  };
}

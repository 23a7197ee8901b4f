import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

export interface PdfSheet {
  /** Without white space, which depends on where the lines break. */
  text: string;
  imageCount: number;
}

export function removeWhiteSpace(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

export async function readPdfSheets(bytes: Uint8Array): Promise<PdfSheet[]> {
  const loadingTask = getDocument({ data: new Uint8Array(bytes) });
  const pdf = await loadingTask.promise;
  const sheets: PdfSheet[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const { fnArray } = await page.getOperatorList();
    sheets.push({
      text: removeWhiteSpace(items.map((item) => ('str' in item ? item.str : '')).join('')),
      imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
    });
  }
  await loadingTask.destroy();
  return sheets;
}

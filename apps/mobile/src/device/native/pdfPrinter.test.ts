import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PrintRequest } from '../documents';
import { pdfPrinter, PRINT_TIMEOUT_MS } from './pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/print.pdf' })) }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('./files', () => ({ moveFile: jest.fn() }));

const margins = { top: 1, right: 2, bottom: 3, left: 4 };
const html = '<html><head></head><body></body></html>';
const REQUEST: PrintRequest = { html, width: 595.28, height: 841.89, margins, outputPath: 'documents/book.pdf' };

afterEach(() => jest.useRealTimers().restoreAllMocks());

test('iOS gets the margins as an option', async () => {
  await pdfPrinter.print(REQUEST);

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html, width: 595, height: 842, margins });
});

test('Android gets the margins as a page rule, and a fixed text size', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await pdfPrinter.print(REQUEST);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<html><head><style>@page { margin: 1pt 2pt 3pt 4pt; }</style></head><body></body></html>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('a print that never settles is a failure', async () => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockReturnValueOnce(new Promise(jest.fn()));
  const result = pdfPrinter.print(REQUEST);

  jest.advanceTimersByTime(PRINT_TIMEOUT_MS);

  await expect(result).rejects.toThrow('Printing did not finish');
});

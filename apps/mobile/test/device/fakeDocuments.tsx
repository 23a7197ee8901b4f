import { View } from 'react-native';

import type { ExportRequest, FilePath, PdfPrinter, PdfViewerProps, PrintRequest, ShareSheet } from '../../src/device';
import { getExportFileName } from '../../src/device/exportFileName';
import type { FakeFileSystem } from './fakeFileSystem';

const UNPRINTABLE_MARKUP = /<script|@font-face|@page|<img[^>]+src="(?!data:)/;

export interface FakePdfPrinter extends PdfPrinter {
  requests: PrintRequest[];
}

export function createFakePdfPrinter(fileSystem: FakeFileSystem): FakePdfPrinter {
  const requests: PrintRequest[] = [];
  return {
    requests,
    async print(request) {
      const markup = UNPRINTABLE_MARKUP.exec(request.html)?.[0];
      if (markup !== undefined) throw new Error(`html contains "${markup}", which a phone does not print.`);
      if (!/^[\w./-]+$/.test(request.outputPath)) throw new Error('outputPath must be ASCII without spaces.');
      requests.push(request);
      await fileSystem.writeText(request.outputPath, '%PDF-1.7');
    },
  };
}

/** Tests find it by its label, and fire `error` or `pageChange` on it. */
export function FakePdfViewer({ label, path }: PdfViewerProps) {
  return <View accessible aria-label={label} testID={path} />;
}

type ExportedFile = ExportRequest & { fileName: string };

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: ExportedFile[];
  savedFiles: ExportedFile[];
  viewedPaths: FilePath[];
  nextSaveResult: 'saved' | 'cancelled';
}

export function createFakeShareSheet(fileSystem: FakeFileSystem): FakeShareSheet {
  const exportFile = (request: ExportRequest): ExportedFile => {
    fileSystem.readBytes(request.path);
    return { ...request, fileName: getExportFileName(request) };
  };
  const shareSheet: FakeShareSheet = {
    sharedFiles: [],
    savedFiles: [],
    viewedPaths: [],
    nextSaveResult: 'saved',
    share: async (request) => void shareSheet.sharedFiles.push(exportFile(request)),
    async saveToDevice(request) {
      if (shareSheet.nextSaveResult === 'saved') shareSheet.savedFiles.push(exportFile(request));
      return shareSheet.nextSaveResult;
    },
    openInSystemViewer: async (path) => void shareSheet.viewedPaths.push(path),
  };
  return shareSheet;
}

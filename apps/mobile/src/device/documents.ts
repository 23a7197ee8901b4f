import type { FilePath } from './filePath';

/** Lengths are in points. */
export interface PrintRequest {
  /** A whole document with a `<head>`, inline images, and no script, web font or `@page` rule. */
  html: string;
  width: number;
  height: number;
  margins?: { top: number; right: number; bottom: number; left: number };
  /** Must be ASCII without spaces, because Android's viewer does not decode URIs. */
  outputPath: FilePath;
}

export interface PdfPrinter {
  print: (request: PrintRequest) => Promise<void>;
}

/** The viewer fills its parent, which must have a size, and scrolls by itself. */
export interface PdfViewerProps {
  path: FilePath;
  label: string;
  onPageChange?: (position: { pageIndex: number; pageCount: number }) => void;
  onError: () => void;
}

export interface ExportRequest {
  path: FilePath;
  /** Any user text. It is sanitized and takes the extension of `path` to name the exported file. */
  title: string;
}

export interface ShareSheet {
  /** Also resolves when the user dismisses the sheet, so it does not signal success. */
  share: (request: ExportRequest) => Promise<void>;
  saveToDevice: (request: ExportRequest) => Promise<'saved' | 'cancelled'>;
  /** Opens the file in the system's viewer, which screen readers can read. Rejects when none is installed. */
  openInSystemViewer: (path: FilePath) => Promise<void>;
}

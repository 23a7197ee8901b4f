// Importing the worker makes pdf.js run it on the main thread, so no separate script has to be served.
import 'pdfjs-dist/build/pdf.worker.mjs';

import { useDevice, type PdfViewerProps } from '@dotori/mobile/src/device';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type UIEvent } from 'react';

const CANVAS_WIDTH = 900;

/** Draws a page when it nears the viewport. `aria-busy` is false once it is drawn. */
function PdfPage({ pdf, pageIndex }: { pdf: PDFDocumentProxy; pageIndex: number }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (canvas === null) return;
    const drawPage = async () => {
      const page = await pdf.getPage(pageIndex + 1);
      const viewport = page.getViewport({ scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width });
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      setIsDrawn(true);
    };
    const observer = new IntersectionObserver(
      (entries) => {
        if (!entries.some((entry) => entry.isIntersecting)) return;
        observer.disconnect();
        void drawPage();
      },
      { root: canvas.parentElement, rootMargin: '100%' },
    );
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdf, pageIndex]);

  return (
    <canvas
      ref={canvasRef}
      data-testid="pdf-page"
      aria-busy={!isDrawn}
      width={CANVAS_WIDTH}
      height={CANVAS_WIDTH}
      style={{ display: 'block', width: '100%', marginBottom: 12, background: 'white' }}
    />
  );
}

export function PdfViewer({ path, label, onPageChange, onError }: PdfViewerProps) {
  const url = useDevice().fileSystem.getUri(path);
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const handleLoad = useEffectEvent((document: PDFDocumentProxy) => {
    setPdf(document);
    onPageChange?.({ pageIndex: 0, pageCount: document.numPages });
  });
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    getDocument({ url }).promise.then(
      (document) => handleLoad(document),
      () => handleError(),
    );
  }, [url]);

  const pageCount = pdf?.numPages ?? 0;
  const reportPosition = ({ currentTarget: { scrollTop, scrollHeight, clientHeight } }: UIEvent) =>
    onPageChange?.({ pageIndex: Math.round((scrollTop / (scrollHeight - clientHeight)) * (pageCount - 1)), pageCount });

  return (
    <div
      role="document"
      aria-label={label}
      tabIndex={0}
      onScroll={reportPosition}
      style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}
    >
      {pdf !== null &&
        Array.from({ length: pageCount }, (_, pageIndex) => (
          <PdfPage key={`${url}#${pageIndex}`} pdf={pdf} pageIndex={pageIndex} />
        ))}
    </div>
  );
}

import { useQuery } from '@tanstack/react-query';

import { useMediaCache } from '../../api';
import { type FilePath, useDevice } from '../../device';
import { type SyncRecord, useSyncItems, useSyncQueue } from '../../sync';
import type { PdfDocument } from './pdfDocument';
import { pdfUpload } from './pdfUpload';

export interface PdfSource {
  kind: SyncRecord['type'];
  id: string;
  /** Heads the preview and names the exported file. */
  title: string;
  /** The record's uploaded PDF, if it has one. */
  pdfKey: string | null;
  /** The revision of a record that can change after printing. */
  version?: number;
  buildDocument: () => Promise<PdfDocument>;
}

/** Resolves to the record's PDF on this phone: the kept file, else a download, else a new print, whose upload is queued. */
export function usePdfFile({ kind, id, pdfKey, version = 0, buildDocument }: PdfSource) {
  const { crypto, pdfPrinter } = useDevice();
  const mediaCache = useMediaCache();
  const queue = useSyncQueue();
  const queuedUpload = useSyncItems(pdfUpload, id).find((item) => item.payload.version === version);

  async function printPdf(): Promise<string> {
    const newKey = `${crypto.createUuid()}.pdf`;
    const outputPath: FilePath = `cache/printing/${newKey}`;
    await pdfPrinter.print({ ...(await buildDocument()), outputPath });
    await mediaCache.add(newKey, outputPath);
    await queue.enqueue(pdfUpload, { type: kind, id }, { kind, id, pdfKey: newKey, version });
    return newKey;
  }

  return useQuery({
    queryKey: ['pdf', kind, id, version],
    queryFn: async () => mediaCache.load(pdfKey ?? queuedUpload?.payload.pdfKey ?? (await printPdf())),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    meta: { isPersisted: false },
  });
}

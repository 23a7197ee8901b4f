import { type ApiClient, storeRecord } from '../../api';
import { defineOperation, type SyncRecord } from '../../sync';

interface PdfUpload {
  kind: SyncRecord['type'];
  id: string;
  pdfKey: string;
  version: number;
}

function attachPdf(api: ApiClient, { kind, id, pdfKey, version }: PdfUpload): Promise<unknown> {
  const path = { id };
  switch (kind) {
    case 'story':
      return api.put('/stories/{id}/pdf', { path, body: { pdfKey } });
    case 'essay':
      return api.put('/essays/{id}/pdf', { path, body: { pdfKey } });
    case 'essayCollection':
      return api.put('/essay-collections/{id}/pdf', { path, body: { pdfKey, baseRevision: version } });
  }
}

/** Disposable, because a PDF that the server rejects can be printed again from its record. */
export const pdfUpload = defineOperation<PdfUpload>({
  kind: 'pdf.upload',
  isDisposable: true,
  send: async (upload, { api, queryClient, mediaCache }) => {
    await api.uploadMedia(upload.pdfKey, mediaCache.getPath(upload.pdfKey));
    await storeRecord(queryClient, [upload.kind, upload.id], await attachPdf(api, upload));
  },
});

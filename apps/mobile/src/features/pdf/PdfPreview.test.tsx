import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type MockApi, mockApi } from '../../../test/api';
import { createFakeDevice, type FakeDevice } from '../../../test/device';
import { buildStory } from '../../../test/records/stories';
import { getCurrentRoute, renderScreen } from '../../../test/render';
import { html } from './html';
import { A4_PAPER, createPdfDocument } from './pdfDocument';
import { PdfPreview } from './PdfPreview';
import type { PdfSource } from './usePdfFile';

const PREVIEW_LABEL = 'PDF preview: Moon';
const pdfDocument = createPdfDocument({
  language: 'en',
  title: 'Moon',
  styles: '',
  body: html`<p>Words</p>`,
  paper: { ...A4_PAPER, margin: 40 },
});

let server: MockApi;
let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
  server = mockApi();
  server.on('put', '/media/{key}', ({ path }) => ({ key: path.key, contentType: 'application/pdf', sizeBytes: 8 }));
  server.on('put', '/stories/{id}/pdf', ({ body }) => buildStory({ status: 'finished', pdfKey: body.pdfKey }));
});

function renderPreview(fields: Partial<PdfSource> = {}) {
  const buildDocument = () => Promise.resolve(pdfDocument);
  const source: PdfSource = { kind: 'story', id: 'story-1', title: 'Moon', pdfKey: null, buildDocument, ...fields };
  return renderScreen('StoryPdf', () => <PdfPreview source={source} />, { device });
}

test('uploads a new print and attaches it to its record', async () => {
  await renderPreview();

  await waitFor(() => expect(server.getRequests('put', '/stories/{id}/pdf')).toHaveLength(1));
  const uploadedKey = server.getRequests('put', '/media/{key}')[0]?.path.key;
  expect(server.getRequests('put', '/stories/{id}/pdf')[0]?.body).toEqual({ pdfKey: uploadedKey });
});

test('downloads the PDF that another device printed', async () => {
  await renderPreview({ pdfKey: 'book.pdf' });

  await screen.findByLabelText(PREVIEW_LABEL);
  expect(device.fileSystem.downloads.map(({ url }) => url)).toEqual([expect.stringContaining('/media/book.pdf')]);
  expect(device.pdfPrinter.requests).toEqual([]);
});

test('opens a kept PDF after a restart while its upload is still queued', async () => {
  device.networkMonitor.setOnline(false);
  const { unmount } = await renderPreview();
  await screen.findByLabelText(PREVIEW_LABEL);
  await unmount();

  await renderPreview();

  expect(await screen.findByLabelText(PREVIEW_LABEL)).toBeOnTheScreen();
  expect(device.pdfPrinter.requests).toHaveLength(1);
});

test('disables export while offline and says why', async () => {
  await renderPreview();
  await screen.findByLabelText(PREVIEW_LABEL);

  await act(async () => device.networkMonitor.setOnline(false));

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to share or save.')).toBeOnTheScreen();
});

test('Retry prints again after a failed print', async () => {
  jest.spyOn(device.pdfPrinter, 'print').mockRejectedValueOnce(new Error('Printing timed out.'));
  const { user } = await renderPreview();

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText(PREVIEW_LABEL)).toBeOnTheScreen();
});

test('shares the file under the title, then returns to the Library', async () => {
  const { user } = await renderPreview();

  await user.press(await screen.findByRole('button', { name: 'Share' }));

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Library' } }));
  expect(device.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Moon.pdf' }]);
});

test('stays on the preview when saving is cancelled', async () => {
  device.shareSheet.nextSaveResult = 'cancelled';
  const { user } = await renderPreview();

  await user.press(await screen.findByRole('button', { name: 'Save to device' }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save to device' })).toBeEnabled());
  expect(getCurrentRoute().name).toBe('StoryPdf');
});

test('offers the system viewer when the preview cannot render', async () => {
  const { user } = await renderPreview();
  await fireEvent(await screen.findByLabelText(PREVIEW_LABEL), 'error');

  await user.press(screen.getByRole('button', { name: 'Open in another app' }));

  await waitFor(() => expect(device.shareSheet.viewedPaths).toHaveLength(1));
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../../../test/device';
import {
  failSpeech,
  finishAudio,
  getPlayingText,
  listNarrationFiles,
  listRequestedTexts,
  mockSpeechServer,
  restoreSpeech,
} from '../../../test/narration';
import { getCurrentRoute, renderScreen } from '../../../test/render';
import type { Language } from '../../locales';
import { FairyTalePlayerScreen } from './FairyTalePlayerScreen';
import { FairyTalesScreen } from './FairyTalesScreen';
import moonRabbit from './tales/moon-rabbit.json';

// Each scene has hundreds of nodes, which makes every query slow. TaleScene.test.tsx renders them.
jest.mock('./TaleScene', () => ({ TaleScene: () => null }));

const DOWNLOAD_LABEL = 'Download The Rabbit in the Moon';
const REMOVE_LABEL = 'Remove the download of The Rabbit in the Moon';

function renderCatalog(device = createFakeDevice(), language?: Language) {
  return renderScreen('FairyTales', FairyTalesScreen, { device, language });
}

function renderPlayer(device = createFakeDevice(), taleId = 'moon-rabbit') {
  return renderScreen('FairyTalePlayer', FairyTalePlayerScreen, { device, params: { taleId } });
}

async function renderCatalogWithDownload() {
  mockSpeechServer();
  const result = await renderCatalog();
  await result.user.press(screen.getByLabelText(DOWNLOAD_LABEL));
  await screen.findByLabelText(REMOVE_LABEL);
  return result;
}

test('lists a tale with its origin and listening time in the UI language', async () => {
  mockSpeechServer();

  await renderCatalog(createFakeDevice(), 'ja');

  expect(screen.getByLabelText('つきの うさぎ, にほんの みんわ, 約2分・7ページ')).toBeOnTheScreen();
});

test('opens the pressed tale', async () => {
  mockSpeechServer();
  const { user } = await renderCatalog();

  await user.press(screen.getByLabelText(/^Hats for the Jizo/));

  expect(getCurrentRoute()).toEqual({ name: 'FairyTalePlayer', params: { taleId: 'kasa-jizo' } });
});

test('offers to continue an unfinished tale', async () => {
  mockSpeechServer();
  const { device, unmount } = await renderPlayer();
  await screen.findByTestId('highlighted-text');
  await finishAudio(device);
  await unmount();

  await renderCatalog(device);

  expect(screen.getByLabelText('Continue listening, The Rabbit in the Moon, Page 2 of 7')).toBeOnTheScreen();
});

test('does not offer to continue a finished tale', async () => {
  mockSpeechServer();
  const { device, unmount } = await renderPlayer();
  await screen.findByTestId('highlighted-text');
  for (let count = 0; count < moonRabbit.en.pages.length; count += 1) await finishAudio(device);
  await unmount();

  await renderCatalog(device);

  expect(screen.getByText('Tonight’s tale')).toBeOnTheScreen();
});

test('plays a downloaded tale offline in the server voice', async () => {
  const { device, unmount } = await renderCatalogWithDownload();
  await unmount();
  device.networkMonitor.setOnline(false);

  await renderPlayer(device);

  await waitFor(() => expect(getPlayingText(device)).toBe(moonRabbit.en.pages[0]));
});

test('deletes the files of a removed download', async () => {
  const { device, user } = await renderCatalogWithDownload();

  await user.press(screen.getByLabelText(REMOVE_LABEL));
  await user.press(screen.getByRole('button', { name: 'Remove' }));

  await screen.findByLabelText(DOWNLOAD_LABEL);
  expect(listNarrationFiles(device)).toEqual([]);
});

test('completes a failed download on Retry', async () => {
  const server = mockSpeechServer();
  failSpeech(server);
  const { user } = await renderCatalog();
  await user.press(screen.getByLabelText(DOWNLOAD_LABEL));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  restoreSpeech(server);

  await user.press(retryButton);

  expect(await screen.findByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
});

test('says why a tale cannot be downloaded offline', async () => {
  const server = mockSpeechServer();
  const { device, user } = await renderCatalog();
  await act(async () => device.networkMonitor.setOnline(false));

  await user.press(screen.getByLabelText(DOWNLOAD_LABEL));

  expect(screen.getByText(/Connect to the internet to download/)).toBeOnTheScreen();
  expect(listRequestedTexts(server)).toEqual([]);
});

test('offers no download when the server has no voices', async () => {
  mockSpeechServer().on('get', '/voices', { items: [] });

  await renderCatalog();

  await waitFor(() => expect(screen.queryByLabelText(DOWNLOAD_LABEL)).toBeNull());
});

test('shows an error for an unknown tale', async () => {
  mockSpeechServer();

  await renderPlayer(createFakeDevice(), 'unknown');

  expect(screen.getByRole('heading', { name: 'This is no longer here' })).toBeOnTheScreen();
});

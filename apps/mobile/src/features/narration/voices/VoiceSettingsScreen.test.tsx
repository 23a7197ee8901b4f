import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../test/device';
import { createBook, failSpeech, getPlayingText, mockSpeechServer } from '../../../../test/narration';
import { renderComponent, renderScreen } from '../../../../test/render';
import { resources } from '../../../locales';
import { NarrationPlayer } from '../player/NarrationPlayer';
import { VoiceSettingsScreen } from './VoiceSettingsScreen';

function renderSettings(device = createFakeDevice()) {
  return renderScreen('VoiceSettings', VoiceSettingsScreen, { device });
}

function findVoice(name: RegExp) {
  return screen.findByRole('radio', { name });
}

test('selects the first server voice by default', async () => {
  mockSpeechServer();
  await renderSettings();

  expect(await findVoice(/Narrator 1/)).toBeChecked();
});

test('selects the device voice when the server offers none', async () => {
  mockSpeechServer().on('get', '/voices', { items: [] });
  await renderSettings();

  expect(await findVoice(/Voice en/)).toBeChecked();
});

test('plays a sample in the language of the pressed voice', async () => {
  mockSpeechServer();
  const { device, user } = await renderSettings();
  await user.press(screen.getByRole('radio', { name: '日本語' }));

  await user.press(await findVoice(/Narrator 2/));

  await waitFor(() => expect(getPlayingText(device)).toBe(resources.ja.narration.voices.sample));
});

test('stops the sample when the screen closes', async () => {
  mockSpeechServer();
  const { device, user, unmount } = await renderSettings();
  await user.press(await findVoice(/Voice en/));
  await waitFor(() => expect(device.speechSynthesizer.isSpeaking).toBe(true));

  await unmount();

  expect(device.speechSynthesizer.isSpeaking).toBe(false);
});

test('keeps a separate choice for each language', async () => {
  mockSpeechServer();
  const { user } = await renderSettings();
  await user.press(await findVoice(/Narrator 2/));

  await user.press(screen.getByRole('radio', { name: '한국어' }));

  expect(await findVoice(/Narrator 1/)).toBeChecked();
});

test('makes the player read in the chosen voice', async () => {
  const server = mockSpeechServer();
  const { device, user, unmount } = await renderSettings();
  await user.press(await findVoice(/Narrator 2/));
  await unmount();

  await renderComponent(<NarrationPlayer playlist={[createBook(['Owl woke.'])]} renderArt={() => null} />, { device });

  await waitFor(() =>
    expect(server.getRequests('post', '/tts').at(-1)?.body).toMatchObject({ text: 'Owl woke.', voice: 'bright' }),
  );
});

test('keeps the choice when its sample fails', async () => {
  failSpeech(mockSpeechServer());
  const { user } = await renderSettings();

  await user.press(await findVoice(/Narrator 2/));

  expect(await screen.findByText(/sample can’t be played/)).toBeOnTheScreen();
  expect(await findVoice(/Narrator 2/)).toBeChecked();
});

test('offers Retry when the server voices cannot be listed', async () => {
  const server = mockSpeechServer();
  server.fail('get', '/voices', 'internal_error', { status: 500 });
  const { user } = await renderSettings();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('get', '/voices', { items: [{ id: 'warm', language: 'en' }] });

  await user.press(retryButton);

  expect(await findVoice(/Narrator 1/)).toBeOnTheScreen();
});

test('says how to install a missing device voice', async () => {
  mockSpeechServer();
  const device = createFakeDevice();
  device.speechSynthesizer.missingLanguages = ['en'];

  await renderSettings(device);

  expect(await screen.findByText('This phone has no English voice')).toBeOnTheScreen();
});

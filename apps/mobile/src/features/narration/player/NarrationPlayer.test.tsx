import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeDevice } from '../../../../test/device';
import { createBook, failSpeech, finishAudio, getPlayingText, mockSpeechServer } from '../../../../test/narration';
import { renderComponent } from '../../../../test/render';
import { NarrationPlayer } from './NarrationPlayer';

const PAGES = ['Owl woke. She stretched.', 'Owl slept.'] as const;
const playlist = [createBook([...PAGES]), createBook(['Fox ran.'], { id: 'fox', title: 'The Fox' })] as const;

function renderPlayer(device = createFakeDevice()) {
  return renderComponent(<NarrationPlayer playlist={playlist} renderArt={() => null} />, { device });
}

function waitForHighlight(text: string) {
  return waitFor(() => expect(screen.getByTestId('highlighted-text')).toHaveTextContent(text));
}

describe('with a speech server', () => {
  async function renderPlayingPlayer() {
    mockSpeechServer();
    const result = await renderPlayer();
    await waitForHighlight(PAGES[0]);
    return result;
  }

  test('moves the highlight to the next page with the narration', async () => {
    const { device } = await renderPlayingPlayer();

    await finishAudio(device);

    expect(screen.getByTestId('highlighted-text')).toHaveTextContent(PAGES[1]);
    expect(screen.getByLabelText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('pauses from its button', async () => {
    const { device, user } = await renderPlayingPlayer();

    await user.press(screen.getByRole('button', { name: 'Pause' }));

    expect(device.audioPlayer.getStatus().state).toBe('paused');
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('applies the chosen speed', async () => {
    const { device, user } = await renderPlayingPlayer();

    await user.press(screen.getByRole('button', { name: 'Reading speed, 1.0×' }));
    await user.press(screen.getByRole('radio', { name: /0\.75×/ }));

    expect(device.audioPlayer.rate).toBe(0.75);
  });

  test('shows the minutes left on the sleep timer', async () => {
    const { user } = await renderPlayingPlayer();

    await user.press(screen.getByRole('button', { name: 'Sleep timer' }));
    await user.press(screen.getByRole('radio', { name: '15 minutes' }));

    expect(screen.getByRole('button', { name: 'Sleep timer, 15 min left' })).toBeOnTheScreen();
  });

  test('turns the page on a swipe to the left', async () => {
    await renderPlayingPlayer();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX: 0 }, { translationX: -120 }]),
    );

    expect(await screen.findByLabelText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('offers the next book at the end', async () => {
    const { device, user } = await renderPlayingPlayer();
    await finishAudio(device);
    await finishAudio(device);

    await user.press(screen.getByRole('button', { name: 'Next: The Fox' }));

    await waitFor(() => expect(getPlayingText(device)).toBe('Fox ran.'));
  });

  test('stops the audio when it closes', async () => {
    const { device, unmount } = await renderPlayingPlayer();

    await unmount();

    expect(device.audioPlayer.getStatus().state).toBe('idle');
  });

  test('opens at the page where it was left', async () => {
    const { device, unmount } = await renderPlayingPlayer();
    await finishAudio(device);
    await unmount();

    await renderPlayer(device);

    await waitFor(() => expect(getPlayingText(device)).toBe(PAGES[1]));
  });

  test('turns pages in silence in read-by-myself mode', async () => {
    const { device, user } = await renderPlayingPlayer();

    await user.press(screen.getByRole('button', { name: 'Read by myself' }));
    await user.press(screen.getByRole('button', { name: 'Next page' }));

    expect(screen.getByText(PAGES[1])).toBeOnTheScreen();
    expect(device.audioPlayer.getStatus().state).toBe('idle');
  });

  test('keeps the screen on in read-by-myself mode', async () => {
    const { device, user } = await renderPlayingPlayer();
    expect(device.wakeLock.isHeld()).toBe(false);

    await user.press(screen.getByRole('button', { name: 'Read by myself' }));

    expect(device.wakeLock.isHeld()).toBe(true);
  });
});

describe('without a speech server', () => {
  beforeEach(() => failSpeech(mockSpeechServer()));

  function createVoicelessDevice() {
    const device = createFakeDevice();
    device.speechSynthesizer.missingLanguages = ['en'];
    return device;
  }

  test('highlights the sentence that the device voice reads', async () => {
    const { device } = await renderPlayer();
    await waitForHighlight('Owl woke.');

    await act(async () => device.speechSynthesizer.finish());

    expect(screen.getByTestId('highlighted-text')).toHaveTextContent('She stretched.');
  });

  test('says how to install a missing device voice', async () => {
    await renderPlayer(createVoicelessDevice());

    expect(await screen.findByText(/download a voice for English/)).toBeOnTheScreen();
  });

  test('reads on Retry once the voice is installed', async () => {
    const { device, user } = await renderPlayer(createVoicelessDevice());
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    device.speechSynthesizer.missingLanguages = [];

    await user.press(retryButton);

    await waitFor(() => expect(device.speechSynthesizer.isSpeaking).toBe(true));
  });

  test('says so again when the voice is still missing after Retry', async () => {
    const { user } = await renderPlayer(createVoicelessDevice());
    const firstHint = await screen.findByText(/download a voice for English/);

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(firstHint).not.toBeOnTheScreen();
    expect(await screen.findByText(/download a voice for English/)).toBeOnTheScreen();
  });
});

import {
  createBook,
  createTestAudioStore,
  failSpeech,
  getPlayingText,
  listNarrationFiles,
  listRequestedTexts,
  restoreSpeech,
} from '../../../../test/narration';
import { flushPromises } from '../../../../test/timers';
import { createNarrator, type NarratorOptions } from './narrator';

const PAGES = ['Owl woke. She stretched.', 'Owl flew. She sang.', 'Owl slept.'];
const DEVICE_VOICE = { voiceChoices: { en: { source: 'device', id: 'voice-en' } } } as const;

function createTestNarrator(options: Partial<NarratorOptions> = {}) {
  const { audioStore, server, device } = createTestAudioStore();
  const narrator = createNarrator({
    device,
    audioStore,
    playlist: [createBook(PAGES)],
    pageIndex: 0,
    rate: 1,
    voiceChoices: {},
    artist: 'Dotori',
    ...options,
  });
  const listSpokenTexts = () => device.speechSynthesizer.utterances.map(({ text }) => text);
  return { narrator, getState: narrator.store.getState, server, device, listSpokenTexts, ...device };
}

/** Runs each action and waits for its effects before the next. */
async function runSteps(...actions: (() => void)[]): Promise<void> {
  for (const action of actions) {
    action();
    await flushPromises();
  }
}

afterEach(() => jest.restoreAllMocks());

describe('server voice', () => {
  test('plays the next page when one ends', async () => {
    const { narrator, device, audioPlayer } = createTestNarrator();
    await runSteps(narrator.play, audioPlayer.finish);
    expect(getPlayingText(device)).toBe(PAGES[1]);
  });

  test('fetches one page ahead', async () => {
    const { narrator, server } = createTestNarrator();
    await runSteps(narrator.play);
    expect(listRequestedTexts(server)).toEqual(PAGES.slice(0, 2));
  });

  test('makes no request for the second play of a page', async () => {
    const { narrator, server, device } = createTestNarrator({ playlist: [createBook(['Only page.'])] });
    await runSteps(narrator.play, device.audioPlayer.finish, narrator.play);
    expect(getPlayingText(device)).toBe('Only page.');
    expect(listRequestedTexts(server)).toHaveLength(1);
  });

  test('pauses the open file', async () => {
    const { narrator, getState, audioPlayer } = createTestNarrator();
    await runSteps(narrator.play, narrator.pause);
    expect([audioPlayer.getStatus().state, getState().phase]).toEqual(['paused', 'paused']);
  });

  test('resumes the open file without starting it again', async () => {
    const { narrator, audioPlayer } = createTestNarrator();
    await runSteps(narrator.play, narrator.pause, narrator.play);
    expect(audioPlayer.getStatus().state).toBe('playing');
    expect(audioPlayer.requests).toHaveLength(1);
  });

  test('changes the speed of the open file', async () => {
    const { narrator, audioPlayer } = createTestNarrator();
    await runSteps(narrator.play, () => narrator.setRate(1.5));
    expect(audioPlayer.rate).toBe(1.5);
    expect(audioPlayer.requests).toHaveLength(1);
  });

  test('keeps the speed on the next page', async () => {
    const { narrator, audioPlayer } = createTestNarrator();
    await runSteps(narrator.play, () => narrator.setRate(0.75), audioPlayer.finish);
    expect(audioPlayer.requests[1]?.rate).toBe(0.75);
  });

  test('shows the title on the lock screen', async () => {
    const { narrator, audioPlayer } = createTestNarrator();
    await runSteps(narrator.play);
    expect(audioPlayer.requests[0]?.lockScreen).toEqual({ title: 'The Owl', artist: 'Dotori' });
  });

  test('follows a pause from the lock screen', async () => {
    const { narrator, getState, audioPlayer } = createTestNarrator();
    await runSteps(narrator.play, audioPlayer.pause);
    expect(getState().phase).toBe('paused');
  });

  test('stays silent when paused while the audio is loading', async () => {
    const { narrator, audioPlayer } = createTestNarrator();
    narrator.play();
    await runSteps(narrator.pause);
    expect(audioPlayer.requests).toEqual([]);
  });

  test('requests the chosen voice', async () => {
    const { narrator, server } = createTestNarrator({ voiceChoices: { en: { source: 'server', id: 'bright' } } });
    await runSteps(narrator.play);
    expect(server.getRequests('post', '/tts')[0]?.body.voice).toBe('bright');
  });
});

describe('device voice', () => {
  test('reads sentence by sentence into the next page', async () => {
    const { narrator, speechSynthesizer, listSpokenTexts } = createTestNarrator(DEVICE_VOICE);
    await runSteps(narrator.play, speechSynthesizer.finish, speechSynthesizer.finish);
    expect(listSpokenTexts()).toEqual(['Owl woke.', 'She stretched.', 'Owl flew.']);
  });

  test('sends no text to the server', async () => {
    const { narrator, server } = createTestNarrator(DEVICE_VOICE);
    await runSteps(narrator.play);
    expect(listRequestedTexts(server)).toEqual([]);
  });

  test('stops speaking on pause', async () => {
    const { narrator, getState, speechSynthesizer } = createTestNarrator(DEVICE_VOICE);
    await runSteps(narrator.play, narrator.pause);
    expect([speechSynthesizer.isSpeaking, getState().phase]).toEqual([false, 'paused']);
  });

  test('resumes from the sentence at which it paused', async () => {
    const { narrator, speechSynthesizer, listSpokenTexts } = createTestNarrator(DEVICE_VOICE);
    await runSteps(narrator.play, speechSynthesizer.finish, narrator.pause, narrator.play);
    expect(listSpokenTexts()).toEqual(['Owl woke.', 'She stretched.', 'She stretched.']);
  });

  test('repeats the current sentence at a new speed', async () => {
    const { narrator, speechSynthesizer } = createTestNarrator(DEVICE_VOICE);
    await runSteps(narrator.play, speechSynthesizer.finish, () => narrator.setRate(1.25));
    expect(speechSynthesizer.utterances.at(-1)).toMatchObject({ text: 'She stretched.', rate: 1.25 });
  });

  test('stays paused when the speed changes', async () => {
    const { narrator, speechSynthesizer } = createTestNarrator(DEVICE_VOICE);
    await runSteps(narrator.play, narrator.pause, () => narrator.setRate(1.25));
    expect(speechSynthesizer.isSpeaking).toBe(false);
  });
});

describe('fallback', () => {
  test('hands over to the device voice on the page at which the server fails', async () => {
    const { narrator, server, getState, audioPlayer, listSpokenTexts } = createTestNarrator();
    await runSteps(narrator.play, () => failSpeech(server), audioPlayer.finish, audioPlayer.finish);
    expect(listSpokenTexts()).toEqual([PAGES[2]]);
    expect(getState()).toMatchObject({ pageIndex: 2, source: 'device', phase: 'playing' });
  });

  test('makes no request for later pages after a failure', async () => {
    const { narrator, server } = createTestNarrator();
    failSpeech(server);
    await runSteps(narrator.play, narrator.goToNextPage);
    expect(listRequestedTexts(server)).toEqual([PAGES[0]]);
  });

  test('tries the server again after the listener presses play', async () => {
    const { narrator, server, device } = createTestNarrator();
    failSpeech(server);
    await runSteps(narrator.play, narrator.pause, () => restoreSpeech(server), narrator.play, narrator.goToNextPage);
    expect(getPlayingText(device)).toBe(PAGES[1]);
  });

  test('plays cached audio offline', async () => {
    const { narrator, device, networkMonitor } = createTestNarrator();
    await runSteps(narrator.play, narrator.stop, () => networkMonitor.setOnline(false), narrator.play);
    expect(getPlayingText(device)).toBe(PAGES[0]);
  });

  test('uses the device voice offline when nothing is cached', async () => {
    const { narrator, networkMonitor, listSpokenTexts } = createTestNarrator();
    networkMonitor.setOnline(false);
    await runSteps(narrator.play);
    expect(listSpokenTexts()).toEqual(['Owl woke.']);
  });

  test('uses the device voice when the disk is full', async () => {
    const { narrator, fileSystem, listSpokenTexts } = createTestNarrator();
    fileSystem.availableBytes = 0;
    await runSteps(narrator.play);
    expect(listSpokenTexts()).toEqual(['Owl woke.']);
  });

  test('replaces an unplayable file with the device voice and deletes it', async () => {
    const { narrator, device, listSpokenTexts } = createTestNarrator({ playlist: [createBook(['Only page.'])] });
    await runSteps(narrator.play, device.audioPlayer.fail);
    expect(listSpokenTexts()).toEqual(['Only page.']);
    expect(listNarrationFiles(device)).toEqual([]);
  });

  test('pauses and reports a missing device voice', async () => {
    const { narrator, server, getState, speechSynthesizer } = createTestNarrator();
    failSpeech(server);
    speechSynthesizer.missingLanguages = ['en'];
    await runSteps(narrator.play);
    expect(getState()).toMatchObject({ phase: 'paused', failure: 'missingVoice', pageIndex: 0 });
  });

  test('reports an engine failure when a voice is installed', async () => {
    const { narrator, getState, speechSynthesizer } = createTestNarrator(DEVICE_VOICE);
    jest.spyOn(speechSynthesizer, 'speak').mockRejectedValue(new Error('Speech did not start.'));
    await runSteps(narrator.play);
    expect(getState().failure).toBe('engineFailed');
  });
});

describe('pages', () => {
  test('plays only the last of several quickly turned pages', async () => {
    const { narrator, device } = createTestNarrator();
    await runSteps(narrator.play);
    narrator.goToNextPage();
    await runSteps(narrator.goToNextPage);
    expect(getPlayingText(device)).toBe(PAGES[2]);
    expect(device.audioPlayer.requests).toHaveLength(2);
  });

  test('stays paused when a page is turned', async () => {
    const { narrator, getState, device } = createTestNarrator();
    await runSteps(narrator.play, narrator.pause, narrator.goToNextPage);
    expect(getState()).toMatchObject({ phase: 'paused', pageIndex: 1 });
    expect(getPlayingText(device)).toBeNull();
  });

  test('skips a blank page', async () => {
    const { narrator, device } = createTestNarrator({ playlist: [createBook([' ', 'Second page.'])] });
    await runSteps(narrator.play);
    expect(getPlayingText(device)).toBe('Second page.');
  });

  test('opens at the last page when the saved position is beyond it', () => {
    expect(createTestNarrator({ pageIndex: 9 }).getState().pageIndex).toBe(2);
  });

  test('reads the new text when the current page is edited', async () => {
    const { narrator, device } = createTestNarrator();
    await runSteps(narrator.play, () => narrator.setPlaylist([createBook(['Owl yawned.'])]));
    expect(getPlayingText(device)).toBe('Owl yawned.');
  });

  test('plays on when another page is edited', async () => {
    const { narrator, audioPlayer } = createTestNarrator();
    await runSteps(narrator.play, () => narrator.setPlaylist([createBook(PAGES.with(2, 'Owl yawned.'))]));
    expect(audioPlayer.requests).toHaveLength(1);
  });
});

describe('sleep timer', () => {
  const playlist = [createBook(['First book.']), createBook(['Second book.'], { id: 'second' })] as const;

  function advanceClock(minutes: number) {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
  }

  test('pauses after the page during which it expires', async () => {
    const { narrator, getState, device } = createTestNarrator();
    await runSteps(
      narrator.play,
      () => narrator.setSleepTimer(5),
      () => advanceClock(5),
      device.audioPlayer.finish,
    );
    expect(getState()).toMatchObject({ phase: 'paused', pageIndex: 1, sleepTimer: null });
    expect(getPlayingText(device)).toBeNull();
  });

  test('continues with the next book while it runs', async () => {
    const { narrator, device } = createTestNarrator({ playlist });
    await runSteps(narrator.play, () => narrator.setSleepTimer(5), device.audioPlayer.finish);
    expect(getPlayingText(device)).toBe('Second book.');
  });

  test('ends with the current book when it is off', async () => {
    const { narrator, getState, audioPlayer } = createTestNarrator({ playlist });
    await runSteps(narrator.play, audioPlayer.finish);
    expect(getState()).toMatchObject({ phase: 'finished', bookIndex: 0 });
  });

  test('turns off when play is pressed after its deadline', async () => {
    const { narrator, getState } = createTestNarrator();
    await runSteps(
      () => narrator.setSleepTimer(5),
      () => advanceClock(6),
      narrator.play,
    );
    expect(getState().sleepTimer).toBeNull();
  });
});

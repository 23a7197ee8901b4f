import { buildPage, buildStory, buildUnpaintedPage } from '../../../test/records/stories';
import { getProgress, isStoryBusy, listFinishWarnings } from './story';

const translation = {
  language: 'ko',
  status: 'ready',
  failureReason: null,
  title: '',
  isTitleOutdated: false,
} as const;

describe('getProgress', () => {
  test('names the next page while the text is being written', () => {
    const story = buildStory({
      status: 'generating',
      pageCount: 6,
      pages: [buildPage(0), buildUnpaintedPage(1, 'pending')],
    });

    expect(getProgress(story)).toEqual({ step: 'writing', pageNumber: 3, ratio: 0.25 });
  });

  test('names the first pending picture once all text is there', () => {
    const story = buildStory({ pages: [buildUnpaintedPage(0, 'failed'), buildUnpaintedPage(1, 'pending')] });

    expect(getProgress(story)).toEqual({ step: 'painting', pageNumber: 2, ratio: 0.75 });
  });
});

describe('isStoryBusy', () => {
  test('is false when a picture has failed and nothing else is left', () => {
    expect(isStoryBusy(buildStory({ pages: [buildUnpaintedPage(0, 'failed')] }))).toBe(false);
  });

  test('is true while a ready story is being translated', () => {
    expect(isStoryBusy(buildStory({ translation: { ...translation, status: 'pending' } }))).toBe(true);
  });
});

describe('listFinishWarnings', () => {
  test('is empty for a complete book', () => {
    expect(listFinishWarnings(buildStory())).toEqual([]);
  });

  test('tells missing pictures from pending redraws', () => {
    const pages = [
      buildUnpaintedPage(0, 'pending'),
      buildPage(1, { imageStatus: 'pending' }),
      buildUnpaintedPage(2, 'failed'),
    ];

    expect(listFinishWarnings(buildStory({ pages }))).toEqual([
      { kind: 'missingPictures', pageNumbers: [1, 3] },
      { kind: 'pendingRedraws', pageNumbers: [2] },
    ]);
  });

  test('lists pages whose translation is out of date or missing', () => {
    const current = { text: '달', revision: 1, isOutdated: false, isEdited: false };
    const pages = [
      buildPage(0, { translation: current }),
      buildPage(1, { translation: { ...current, isOutdated: true } }),
      buildPage(2),
    ];

    expect(listFinishWarnings(buildStory({ pages, translation }))).toEqual([
      { kind: 'staleTranslations', pageNumbers: [2, 3] },
    ]);
  });
});

import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { mockApi } from '../../../../test/api';
import { buildPage, buildPages, buildStory, buildUnpaintedPage } from '../../../../test/records/stories';
import { getCurrentRoute, renderComponent } from '../../../../test/render';
import { renderStory } from '../../../../test/renderStory';
import { pageTextEdit } from '../textEdits';
import { PageText } from './PageText';

const story = buildStory();
const editedStory = buildStory({ pages: buildPages(6).with(0, buildPage(0, { text: 'New words.', revision: 2 })) });

describe('text', () => {
  test('a thumbnail opens its page', async () => {
    const { user } = await renderStory(story);

    await user.press(screen.getByRole('button', { name: 'Page 3' }));

    expect(screen.getByLabelText('Text of page 3')).toHaveDisplayValue('Words of page 3.');
  });

  test('an edit made offline is sent when the connection returns', async () => {
    const { user, device, server } = await renderStory(story);
    server.on('put', '/stories/{id}/pages/{index}', editedStory);
    await act(async () => device.networkMonitor.setOnline(false));
    await user.paste(screen.getByLabelText('Text of page 1'), 'New words.');

    await act(async () => device.networkMonitor.setOnline(true));

    await waitFor(() =>
      expect(server.getRequests('put', '/stories/{id}/pages/{index}')).toMatchObject([
        { path: { index: 0 }, body: { text: 'New words.', baseRevision: 1 } },
      ]),
    );
  });

  test('typing on one page renders no other page', async () => {
    mockApi();
    const onOtherPageRender = jest.fn();
    const renderText = (index: number) => (
      <PageText
        operation={pageTextEdit}
        storyId={story.id}
        index={index}
        serverField={buildPage(index)}
        label={`Text ${index}`}
        language="en"
        isEditable
      />
    );
    const { user } = await renderComponent(
      <>
        {renderText(0)}
        <Profiler id="other" onRender={onOtherPageRender}>
          {renderText(1)}
        </Profiler>
      </>,
    );
    onOtherPageRender.mockClear();

    await user.type(screen.getByLabelText('Text 0'), 'abc');

    expect(onOtherPageRender).not.toHaveBeenCalled();
  });

  test('a finished book has no text field', async () => {
    await renderStory(buildStory({ status: 'finished' }));

    expect(screen.getByText('Words of page 1.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Text of page 1')).not.toBeOnTheScreen();
  });
});

describe('pictures', () => {
  test('Redraw is disabled after three redraws', async () => {
    await renderStory(buildStory({ pages: [buildPage(0, { regenCount: 3 })] }));

    expect(screen.getByRole('button', { name: 'No redraws left' })).toBeDisabled();
  });

  test('a failed picture can be painted again', async () => {
    const { user, server } = await renderStory(buildStory({ pages: [buildUnpaintedPage(0, 'failed')] }));
    server.on('post', '/stories/{id}/pages/{index}/image', buildStory({ pages: [buildUnpaintedPage(0, 'pending')] }));

    await user.press(screen.getByRole('button', { name: 'Paint it again' }));

    await waitFor(() => expect(screen.queryByText('This picture didn’t come out.')).not.toBeOnTheScreen());
    expect(screen.getByText('Painting…')).toBeOnTheScreen();
  });
});

describe('AI changes', () => {
  const change = { id: 'change-1', kind: 'continue', pageIndex: 6 } as const;
  const continuedStory = buildStory({ pages: buildPages(8), undoableChange: { ...change, isEditedSince: false } });

  test('the book turns to the first added page', async () => {
    const activeChange = { ...change, instruction: 'Snow', status: 'pending', failureReason: null } as const;
    const { publishStory } = await renderStory(buildStory({ activeChange }));

    await publishStory(continuedStory);

    expect(await screen.findByLabelText('Text of page 7')).toBeOnTheScreen();
  });

  test('undoing added pages turns to the last remaining page', async () => {
    const { user, server } = await renderStory(continuedStory);
    server.on('delete', '/stories/{id}/changes/{changeId}', story);
    await user.press(screen.getByRole('button', { name: 'Page 8' }));

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByLabelText('Text of page 6')).toBeOnTheScreen();
  });

  test('Undo asks first when it would discard later typing', async () => {
    const undoableChange = { ...change, kind: 'rewrite', pageIndex: 0, isEditedSince: true } as const;
    const { user, server } = await renderStory(buildStory({ undoableChange }));

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.getByText('Undo this change?')).toBeOnTheScreen();
    expect(server.getRequests('delete', '/stories/{id}/changes/{changeId}')).toEqual([]);
  });

  test('a failed change is retried with the same words', async () => {
    const activeChange = { ...change, instruction: 'Snow', status: 'failed', failureReason: 'timeout' } as const;
    const { user, server } = await renderStory(buildStory({ activeChange }));
    server.on('post', '/stories/{id}/continue', story);

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() =>
      expect(server.getRequests('post', '/stories/{id}/continue')).toMatchObject([{ body: { instruction: 'Snow' } }]),
    );
  });

  test('a refused request keeps the typed idea', async () => {
    const { user, server } = await renderStory(story);
    server.disconnect('post', '/stories/{id}/continue');
    await user.press(screen.getByRole('button', { name: 'Continue with an idea' }));
    await user.paste(screen.getByPlaceholderText(/sleepy star/), 'It snows');

    await user.press(screen.getByRole('button', { name: 'Continue the story' }));

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('It snows')).toBeOnTheScreen();
  });

  test('at ten pages, Continue says that it rewrites the ending', async () => {
    const { user } = await renderStory(buildStory({ pages: buildPages(10) }));

    await user.press(screen.getByRole('button', { name: 'Continue with an idea' }));

    expect(screen.getByText(/rewrites the ending/)).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  test('sends the dedication before it finishes', async () => {
    const { user, server } = await renderStory(story);
    const requestOrder: string[] = [];
    server.on('patch', '/stories/{id}', ({ body }) => {
      requestOrder.push(`dedication: ${body.dedication}`);
      return buildStory({ dedication: 'For Mina' });
    });
    server.on('post', '/stories/{id}/finish', () => {
      requestOrder.push('finish');
      return buildStory({ status: 'finished', dedication: 'For Mina' });
    });
    await user.press(screen.getByRole('button', { name: 'Finish' }));
    await user.paste(screen.getByLabelText('Dedication (optional)'), 'For Mina');

    await user.press(screen.getByRole('button', { name: 'Finish and make the PDF' }));

    await waitFor(() => expect(getCurrentRoute().name).toBe('StoryPdf'));
    expect(requestOrder).toEqual(['dedication: For Mina', 'finish']);
  });

  test('names the pages that would have no picture', async () => {
    const { user } = await renderStory(buildStory({ pages: [buildPage(0), buildUnpaintedPage(1, 'failed')] }));

    await user.press(screen.getByRole('button', { name: 'Finish' }));

    expect(screen.getByText('Pages without a picture will be printed with words only: 2.')).toBeOnTheScreen();
  });
});

describe('second language', () => {
  const translation = {
    language: 'ko',
    status: 'ready',
    failureReason: null,
    title: '달',
    isTitleOutdated: false,
  } as const;
  const editedOutdatedText = { text: '잘 자.', revision: 1, isOutdated: true, isEdited: true };

  test('asks before it replaces wording that the user edited', async () => {
    const { user, server } = await renderStory(
      buildStory({ translation, pages: [buildPage(0, { translation: editedOutdatedText })] }),
    );

    await user.press(screen.getByRole('button', { name: 'Update translation' }));

    expect(screen.getByText('Replace your own wording?')).toBeOnTheScreen();
    expect(server.getRequests('post', '/stories/{id}/translation')).toEqual([]);
  });

  test('a failed translation leaves the page editable and offers Retry', async () => {
    await renderStory(buildStory({ translation: { ...translation, status: 'failed', failureReason: 'timeout' } }));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Text of page 1')).toHaveDisplayValue('Words of page 1.');
  });
});

test('the speaker button opens the player', async () => {
  const { user } = await renderStory(story);

  await user.press(screen.getByRole('button', { name: 'Read aloud' }));

  expect(getCurrentRoute()).toEqual({ name: 'StoryPlayer', params: { storyId: story.id } });
});

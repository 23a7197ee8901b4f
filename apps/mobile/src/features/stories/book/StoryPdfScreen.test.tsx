import { screen } from '@testing-library/react-native';

import { mockApi } from '../../../../test/api';
import { buildPage, buildStory, buildUnpaintedPage } from '../../../../test/records/stories';
import { renderScreen } from '../../../../test/render';
import type { Story } from '../story';
import { StoryPdfScreen } from './StoryPdfScreen';

function renderPdfScreen(story: Story) {
  mockApi().on('get', '/stories/{id}', story);
  return renderScreen('StoryPdf', StoryPdfScreen, { params: { storyId: story.id } });
}

test('inlines the cover picture and each picture that exists', async () => {
  const story = buildStory({
    status: 'finished',
    pages: [buildPage(0), buildUnpaintedPage(1, 'failed'), buildPage(2)],
  });

  const { device } = await renderPdfScreen(story);

  await screen.findByLabelText(`PDF preview: ${story.title}`);
  expect(device.pdfPrinter.requests[0]?.html.match(/src="data:/g)).toHaveLength(3);
});

test('does not print a story that is not finished', async () => {
  const { device } = await renderPdfScreen(buildStory({ status: 'ready' }));

  await screen.findByRole('heading', { name: 'That can’t be changed right now' });
  expect(device.pdfPrinter.requests).toEqual([]);
});

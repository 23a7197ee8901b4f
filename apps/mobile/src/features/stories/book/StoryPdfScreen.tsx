import { useTranslation } from 'react-i18next';

import { useMediaCache } from '../../../api';
import { useDevice } from '../../../device';
import type { ScreenProps } from '../../../routes';
import { PdfPreview } from '../../pdf';
import type { Story } from '../story';
import { StoryLoader } from '../StoryLoader';
import { renderBook } from './renderBook';

/** About 170 pixels per inch at the printed size. The whole document is copied between processes, so it must stay small. */
const PICTURE_MAX_PIXELS = 1200;

export function StoryPdfScreen({ route }: ScreenProps<'StoryPdf'>) {
  const { i18n } = useTranslation();
  const { imageEncoder } = useDevice();
  const mediaCache = useMediaCache();

  async function buildDocument(story: Story) {
    const paths = await Promise.all(
      story.pages.map(async ({ imageKey }) => (imageKey === null ? null : mediaCache.load(imageKey))),
    );
    const pictures: (string | null)[] = [];
    // One at a time, since each decoded image takes several megabytes.
    for (const path of paths) pictures.push(path && (await imageEncoder.encodeDataUri(path, PICTURE_MAX_PIXELS)));
    return renderBook({ story, pictures, t: i18n.getFixedT(story.language, 'stories') });
  }

  return (
    <StoryLoader storyId={route.params.storyId} requiredStatus="finished">
      {(story) => (
        <PdfPreview
          titleLanguage={story.language}
          source={{
            kind: 'story',
            id: story.id,
            title: story.title,
            pdfKey: story.pdfKey,
            buildDocument: () => buildDocument(story),
          }}
        />
      )}
    </StoryLoader>
  );
}

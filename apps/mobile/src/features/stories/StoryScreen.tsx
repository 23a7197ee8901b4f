import { useState } from 'react';

import type { ScreenProps } from '../../routes';
import { StoryEditor } from './editor/StoryEditor';
import { StoryFailure } from './progress/StoryFailure';
import { StoryProgress } from './progress/StoryProgress';
import { StoryWaiting } from './progress/StoryWaiting';
import { isImagePending, type Story } from './story';
import { StoryLoader } from './StoryLoader';

export function StoryScreen({ route }: ScreenProps<'Story'>) {
  const { storyId, retryAfterSeconds } = route.params;
  return (
    <StoryLoader storyId={storyId}>
      {(story) => <StoryByStatus key={story.id} story={story} retryAfterSeconds={retryAfterSeconds} />}
    </StoryLoader>
  );
}

function StoryByStatus({ story, retryAfterSeconds }: { story: Story; retryAfterSeconds: number | undefined }) {
  const isWritten = story.status !== 'generating' && story.status !== 'failed' && story.pages.length > 0;
  // Null until the book opens. It then stays open, whatever happens to the story.
  const [openedPageIndex, setOpenedPageIndex] = useState(isWritten ? 0 : null);
  if (openedPageIndex === null && isWritten && !story.pages.some(isImagePending)) setOpenedPageIndex(0);

  if (openedPageIndex !== null) return <StoryEditor story={story} initialPageIndex={openedPageIndex} />;
  if (story.status === 'failed') return <StoryFailure story={story} onRead={() => setOpenedPageIndex(0)} />;
  if (story.status === 'draft') return <StoryWaiting story={story} retryAfterSeconds={retryAfterSeconds} />;
  return <StoryProgress story={story} onOpenPage={setOpenedPageIndex} />;
}

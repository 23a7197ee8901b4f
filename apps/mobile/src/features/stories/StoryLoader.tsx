import type { ReactNode } from 'react';

import { hasErrorCode } from '../../api';
import { QueryState, Screen, Skeleton } from '../../components';
import { useStory } from './queries';
import type { Story } from './story';

const skeleton = (
  <>
    <Skeleton aspectRatio={1} />
    <Skeleton height={20} />
    <Skeleton height={20} />
    <Skeleton height={20} width="60%" />
  </>
);

interface StoryLoaderProps {
  storyId: string;
  /** A cached story in another status counts as not loaded. */
  requiredStatus?: Story['status'];
  /** Renders a whole screen. */
  children: (story: Story) => ReactNode;
}

export function StoryLoader({ storyId, requiredStatus, children }: StoryLoaderProps) {
  const { data: story, error, isFetching, refetch } = useStory(storyId);
  const hasRequiredStatus = requiredStatus === undefined || story?.status === requiredStatus;
  if (story && hasRequiredStatus && !hasErrorCode(error, 'not_found')) return children(story);

  return (
    <Screen>
      <QueryState
        query={{ data: undefined, error: error ?? (story && 'invalid_state'), isFetching, refetch }}
        skeleton={skeleton}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}

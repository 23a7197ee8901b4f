import type { ReactNode } from 'react';

import { hasErrorCode } from '../../api';
import { ErrorState, QueryState, Screen, Skeleton } from '../../components';
import { useStory } from './queries';
import type { Story } from './story';

interface StoryLoaderProps {
  storyId: string;
  /** Renders a whole screen. */
  children: (story: Story) => ReactNode;
}

export function StoryLoader({ storyId, children }: StoryLoaderProps) {
  const query = useStory(storyId);
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen>
        <ErrorState error={query.error} />
      </Screen>
    );
  }
  if (query.data) return children(query.data);
  return (
    <Screen>
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton aspectRatio={1} />
            <Skeleton height={20} />
            <Skeleton height={20} />
            <Skeleton height={20} width="60%" />
          </>
        }
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}

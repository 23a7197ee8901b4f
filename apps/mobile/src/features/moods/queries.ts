import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api';
import type { Period } from './period';

export function useMoodEntries(childId: string, { from, to }: Period) {
  const api = useApi();
  // A tab stays mounted, so it refetches on each visit to count the stories made since.
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['moods', childId, from, to],
    queryFn: ({ signal }) => api.get('/moods', { query: { childId, from, to }, signal }),
    enabled: isFocused,
  });
}

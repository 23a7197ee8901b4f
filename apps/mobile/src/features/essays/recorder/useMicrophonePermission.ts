import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '../../../device';

const QUERY_KEY = ['microphonePermission'];

/** A query, so that the permission is read again when the user returns from the Settings app. */
export function useMicrophonePermission() {
  const { audioRecorder } = useDevice();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => audioRecorder.getPermission(),
    meta: { isPersisted: false },
  });

  async function requestPermission(): Promise<boolean> {
    const answer = await audioRecorder.requestPermission();
    queryClient.setQueryData(QUERY_KEY, answer);
    return answer === 'granted';
  }

  return { isDenied: status === 'denied', requestPermission };
}

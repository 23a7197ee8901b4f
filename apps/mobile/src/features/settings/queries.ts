import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../api';
import { useLanguage } from '../../locales';
import { useSession } from '../../session';

const accountKey = ['me'];

export function useAccountProfile() {
  const api = useApi();
  return useQuery({ queryKey: accountKey, queryFn: ({ signal }) => api.get('/me', { signal }) });
}

/** Keeps the language of the account's mail equal to the UI's. A change made offline is sent after the next fetch. */
export function useAccountLanguageSync() {
  const api = useApi();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const { data: profile, dataUpdatedAt } = useAccountProfile();
  const { mutate: saveLanguage } = useMutation({
    mutationFn: () => api.patch('/me', { body: { language } }),
    onSuccess: (updatedProfile) => queryClient.setQueryData(accountKey, updatedProfile),
  });
  const isOutdated = profile !== undefined && profile.language !== language;

  useEffect(() => {
    if (isOutdated) saveLanguage();
  }, [dataUpdatedAt, isOutdated, language, saveLanguage]);
}

export function useSignOut() {
  const api = useApi();
  const { signOut } = useSession();
  return useMutation({
    // Signing out works offline too: the token leaves the phone, and the server's session then expires unused.
    mutationFn: () => Promise.all([api.post('/auth/sign-out').catch(() => undefined), signOut()]),
  });
}

export function useDeleteAccount() {
  const api = useApi();
  const { signOut } = useSession();
  return useMutation({ mutationFn: () => api.delete('/me'), onSuccess: signOut });
}

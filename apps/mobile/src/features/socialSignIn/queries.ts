import type { Schemas } from '@dotori/api-types';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { ApiError, useApi } from '../../api';
import { useDevice, type AuthorizationResult } from '../../device';
import { useLanguage } from '../../locales';
import { useSession } from '../../session';

export type IdentityProvider = Schemas['IdentityProvider'];

const DISPLAY_ORDER: IdentityProvider[] = ['apple', 'google'];

/** The App Store allows another provider only beside one that can hide the e-mail address. */
export function selectProviders({ providers }: { providers: IdentityProvider[] }): IdentityProvider[] {
  if (Platform.OS === 'ios' && !providers.includes('apple')) return [];
  return DISPLAY_ORDER.filter((provider) => providers.includes(provider));
}

export function useIdentityProviders() {
  const api = useApi();
  return useQuery({
    queryKey: ['identityProviders'],
    queryFn: ({ signal }) => api.get('/auth/providers', { signal }),
    select: selectProviders,
  });
}

/** Opens a provider in the browser, and starts the session when its result arrives. */
export function useSocialSignIn() {
  const api = useApi();
  const language = useLanguage();
  const { authBrowser } = useDevice();
  const { signIn } = useSession();

  const authorization = useMutation({
    mutationFn: (provider: IdentityProvider) =>
      authBrowser.open(`${api.baseUrl}/auth/oidc/${provider}/authorize?language=${language}`),
  });
  const exchange = useMutation({
    mutationFn: async (result: AuthorizationResult) => {
      if (result.status === 'declined') return;
      if (result.status !== 'granted') throw new ApiError('sign_in_failed');
      const { token, user } = await api.post('/auth/oidc/token', { body: result.grant });
      await signIn(token, user.id);
    },
  });
  const { mutate: exchangeResult } = exchange;
  useEffect(() => authBrowser.subscribe((result) => exchangeResult(result)), [authBrowser, exchangeResult]);

  return {
    startSignIn(provider: IdentityProvider) {
      exchange.reset();
      authorization.mutate(provider);
    },
    provider: authorization.variables,
    isPending: authorization.isPending || exchange.isPending,
    error: exchange.error ?? authorization.error,
  };
}

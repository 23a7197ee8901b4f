import { AuthRequest } from 'expo-auth-session';
import * as Linking from 'expo-linking';

import { parseRedirect, type AuthBrowser, type AuthorizationResult, type PendingAuthorization } from '../authBrowser';
import type { KeyValueStore } from '../keyValueStore';
import { createEmitter } from '../subscription';

/** Must equal the API's `OIDC_APP_REDIRECT_URI`. */
export const REDIRECT_URI = 'dotori://auth/callback';
const CLIENT_ID = 'dotori';
const PENDING_KEY = 'pendingAuthorization';

/**
 * Android can report a completed sign-in as dismissed, or end the process while the browser is open. So the pending
 * request is stored, and whichever of the browser's result, a link event and the launch URL comes first completes it.
 */
export function createAuthBrowser(secureStore: KeyValueStore): AuthBrowser {
  const { subscribe, emit } = createEmitter<AuthorizationResult>();
  const completedStates = new Set<string>();

  const completeAuthorization = async (url: string | null) => {
    if (!url?.startsWith(`${REDIRECT_URI}?`)) return;
    const storedRequest = await secureStore.getItem(PENDING_KEY);
    if (storedRequest === null) return;
    const pending = JSON.parse(storedRequest) as PendingAuthorization;
    const result = parseRedirect(new URL(url).searchParams, pending);
    if (result === null || completedStates.has(pending.state)) return;
    completedStates.add(pending.state);
    emit(result);
    await secureStore.removeItem(PENDING_KEY);
  };

  Linking.addEventListener('url', ({ url }) => void completeAuthorization(url));

  return {
    subscribe(listener) {
      void Linking.getInitialURL().then(completeAuthorization);
      return subscribe(listener);
    },
    async open(authorizationUrl) {
      // AuthRequest appends its own query string to the endpoint.
      const { origin, pathname, searchParams } = new URL(authorizationUrl);
      const discovery = { authorizationEndpoint: origin + pathname };
      const extraParams = Object.fromEntries(searchParams);
      const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri: REDIRECT_URI, extraParams });
      await request.makeAuthUrlAsync(discovery);
      await secureStore.setItem(
        PENDING_KEY,
        JSON.stringify({ state: request.state, codeVerifier: request.codeVerifier }),
      );
      const result = await request.promptAsync(discovery);
      if ('url' in result) await completeAuthorization(result.url);
    },
  };
}

import { createEmitter, type AuthBrowser, type AuthorizationResult } from '@dotori/mobile/src/device';
import { parseRedirect, type PendingAuthorization } from '@dotori/mobile/src/device/authBrowser';

import { hashText } from './digest';

const BASE64_URL = { alphabet: 'base64url', omitPadding: true } as const;
const POPUP_POLL_MS = 200;

/** Runs the flow in a popup, which returns through `public/auth-callback.html`. */
export function createAuthBrowser(): AuthBrowser {
  const { subscribe, emit } = createEmitter<AuthorizationResult>();
  let pending: PendingAuthorization | null = null;

  new BroadcastChannel('auth-callback').addEventListener('message', ({ data }: MessageEvent<string>) => {
    const result = pending && parseRedirect(new URLSearchParams(data), pending);
    if (result === null) return;
    pending = null;
    emit(result);
  });

  return {
    subscribe,
    async open(authorizationUrl) {
      const codeVerifier = crypto.getRandomValues(new Uint8Array(32)).toBase64(BASE64_URL);
      pending = { state: crypto.randomUUID(), codeVerifier };
      const url = new URL(authorizationUrl);
      url.searchParams.set('redirect_uri', `${location.origin}/auth-callback.html`);
      url.searchParams.set('state', pending.state);
      url.searchParams.set('code_challenge', (await hashText(codeVerifier)).toBase64(BASE64_URL));
      url.searchParams.set('code_challenge_method', 'S256');
      const popup = window.open(url, 'sign-in', 'width=420,height=640');
      if (popup === null) throw new Error('The browser blocked the sign-in popup.');
      while (!popup.closed) await new Promise((resolve) => setTimeout(resolve, POPUP_POLL_MS));
    },
  };
}

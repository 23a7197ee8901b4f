import type { Subscribe } from './subscription';

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

export type AuthorizationResult = { status: 'granted'; grant: AuthorizationGrant } | { status: 'declined' | 'failed' };

/** The client side of the OAuth authorization code flow with PKCE. */
export interface AuthBrowser {
  /** Opens `authorizationUrl` with a redirect URI, state and code challenge, and resolves when the browser closes. */
  open: (authorizationUrl: string) => Promise<void>;
  /** Delivers each result once. On Android it can arrive after the browser has closed, or after a relaunch. */
  subscribe: Subscribe<AuthorizationResult>;
}

export interface PendingAuthorization {
  state: string;
  codeVerifier: string;
}

/** Returns null when the redirect's `parameters` do not answer `pending`, as with a forged or outdated link. */
export function parseRedirect(parameters: URLSearchParams, pending: PendingAuthorization): AuthorizationResult | null {
  if (parameters.get('state') !== pending.state) return null;
  const code = parameters.get('code');
  if (code !== null) return { status: 'granted', grant: { code, codeVerifier: pending.codeVerifier } };
  return { status: parameters.get('error') === 'access_denied' ? 'declined' : 'failed' };
}

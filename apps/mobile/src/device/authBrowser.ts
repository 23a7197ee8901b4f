import type { Subscribe } from './subscription';

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

export type AuthorizationResult = { status: 'granted'; grant: AuthorizationGrant } | { status: 'failed' };

/** The client side of the OAuth authorization code flow with PKCE. */
export interface AuthBrowser {
  /** Opens `authorizationUrl` with a redirect URI, state and code challenge, and resolves when the browser closes. */
  open: (authorizationUrl: string) => Promise<void>;
  /** Delivers each result once. On Android it can arrive after the browser has closed, or after a relaunch. */
  subscribe: Subscribe<AuthorizationResult>;
}

import { generateKeyPairSync, randomBytes } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import Provider, { interactionPolicy } from 'oidc-provider';

import { type HttpServer, startHttpServer } from './httpServer.ts';

export interface OidcProvider extends HttpServer {
  /** The API's variables that make it this provider's client. */
  environment: Record<string, string>;
}

const CLIENT_ID = 'dotori';
const LIFETIME_SECONDS = 600;

const LOGIN_PAGE = `<!doctype html><meta name="viewport" content="width=device-width"><title>Development sign-in</title>
<form method="post" style="font: 16px sans-serif; display: grid; gap: 12px; max-width: 320px; margin: 48px auto">
  <label>Email <input name="email" type="email" autofocus></label>
  <button>Sign in</button> <button name="cancel" value="true">Cancel</button>
</form>`;

/** Stands in for Google or Apple. Its login page accepts any email address, and reports it as verified. */
export async function startOidcProvider(name: 'google' | 'apple', apiUrl: string): Promise<OidcProvider> {
  const clientSecret = randomBytes(32).toString('hex');
  // The API sends Google `prompt=select_account`, which the default policy refuses.
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }));
  const server = await startHttpServer((request, response) =>
    request.url?.startsWith('/interaction/')
      ? handleLogin(provider, request, response)
      : provider.callback()(request, response),
  );
  const provider: Provider = new Provider(server.url, {
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        redirect_uris: [`${apiUrl}/auth/oidc/${name}/callback`],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { email: ['email', 'email_verified'] },
    conformIdTokenClaims: false,
    cookies: { keys: [clientSecret] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({ sub: email, email, email_verified: true }),
    }),
    interactions: { policy },
    jwks: { keys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })] },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((artifact) => [artifact, LIFETIME_SECONDS]),
    ),
  });

  const prefix = `OIDC_${name.toUpperCase()}`;
  const environment = {
    [`${prefix}_ISSUER_URL`]: server.url,
    [`${prefix}_CLIENT_ID`]: CLIENT_ID,
    [`${prefix}_CLIENT_SECRET`]: clientSecret,
  };
  return { ...server, environment };
}

async function handleLogin(provider: Provider, request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (request.method !== 'POST') {
    response.writeHead(200, { 'Content-Type': 'text/html' }).end(LOGIN_PAGE);
    return;
  }
  const form = new URLSearchParams(await text(request));
  const accountId = form.get('email');
  if (!accountId || form.has('cancel')) {
    await provider.interactionFinished(request, response, { error: 'access_denied' });
    return;
  }
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope('openid email');
  await provider.interactionFinished(request, response, {
    login: { accountId },
    select_account: {},
    consent: { grantId: await grant.save() },
  });
}

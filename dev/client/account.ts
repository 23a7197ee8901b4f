import { randomUUID } from 'node:crypto';

import type { paths } from '@dotori/api-types';
import createClient, { type Client } from 'openapi-fetch';

import type { SmtpInbox } from '../stack/smtpInbox.ts';

export type ApiClient = Client<paths>;

/** A signed-in user of the public API. */
export interface Account {
  id: string;
  email: string;
  token: string;
  apiUrl: string;
  client: ApiClient;
}

interface SignInOptions {
  /** Defaults to a new address. */
  email?: string;
  language?: 'ko' | 'en' | 'zh' | 'ja';
}

export function createApiClient(apiUrl: string, token?: string): ApiClient {
  return createClient<paths>({ baseUrl: apiUrl, headers: token ? { Authorization: `Bearer ${token}` } : {} });
}

/** Returns the body of a successful response, and throws for any other. */
export async function readData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<NonNullable<Data>> {
  const { data, error, response } = await request;
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  return data as NonNullable<Data>;
}

export function createEmailAddress(): string {
  return `family-${randomUUID().slice(0, 8)}@example.test`;
}

export async function signIn(
  { api, inbox }: { api: { url: string }; inbox: SmtpInbox },
  { email = createEmailAddress(), language = 'en' }: SignInOptions = {},
): Promise<Account> {
  const anonymousClient = createApiClient(api.url);
  await readData(anonymousClient.POST('/auth/code', { body: { email, language } }));
  const code = await inbox.takeCode(email);
  const { token, user } = await readData(anonymousClient.POST('/auth/verify', { body: { email, code, language } }));
  return { id: user.id, email, token, apiUrl: api.url, client: createApiClient(api.url, token) };
}

/** Stores `bytes` through `PUT /media/{key}` and returns the new key. */
export async function uploadMedia(account: Account, bytes: Uint8Array, extension: string): Promise<string> {
  const key = `${randomUUID()}.${extension}`;
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(bytes)]), key);
  const headers = { Authorization: `Bearer ${account.token}` };
  const response = await fetch(`${account.apiUrl}/media/${key}`, { method: 'PUT', headers, body });
  if (!response.ok) throw new Error(`PUT /media/${key} answered ${response.status}: ${await response.text()}`);
  return key;
}

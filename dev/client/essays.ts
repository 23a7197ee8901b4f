import type { Schemas } from '@dotori/api-types';

import transcripts from '../inference/samples/transcripts.json' with { type: 'json' };
import { waitUntil } from '../stack/waitUntil.ts';
import { type Account, readData } from './account.ts';

type Essay = Schemas['Essay'];

interface EssayFields extends Partial<Pick<Essay, 'storytellerName' | 'language' | 'topic'>> {
  /** One typed clip each. Defaults to the sample transcript in the essay's language. */
  clipTexts?: string[];
}

/** Returns an essay that has its clips and is not yet written. */
export async function startEssay(account: Account, fields: EssayFields = {}): Promise<Essay> {
  const { storytellerName = 'Grandma', language = 'en', topic = 'childhood' } = fields;
  const { id } = await readData(account.client.POST('/essays', { body: { storytellerName, language, topic } }));
  for (const transcript of fields.clipTexts ?? [transcripts[language]]) {
    await readData(account.client.POST('/essays/{id}/clips', { params: { path: { id } }, body: { transcript } }));
  }
  return getEssay(account, id);
}

export function getEssay({ client }: Account, id: string): Promise<Essay> {
  return readData(client.GET('/essays/{id}', { params: { path: { id } } }));
}

export function waitForEssay(account: Account, id: string, isExpected: (essay: Essay) => boolean): Promise<Essay> {
  return waitUntil(`essay ${id} to satisfy ${isExpected.name}`, async () => {
    const essay = await getEssay(account, id);
    return isExpected(essay) && essay;
  });
}

/** Writes the essay and returns it once it is ready or has failed. */
export async function writeEssay(account: Account, id: string): Promise<Essay> {
  await readData(account.client.POST('/essays/{id}/generate', { params: { path: { id } }, body: {} }));
  return waitForEssay(account, id, (essay) => essay.status !== 'generating');
}

export async function createEssay(account: Account, fields?: EssayFields): Promise<Essay> {
  const { id } = await startEssay(account, fields);
  return writeEssay(account, id);
}

export function finishEssay({ client }: Account, { id, revision }: Essay): Promise<Essay> {
  return readData(client.POST('/essays/{id}/finish', { params: { path: { id } }, body: { baseRevision: revision } }));
}

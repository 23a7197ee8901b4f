import type { Schemas } from '@dotori/api-types';

import { waitUntil } from '../stack/waitUntil.ts';
import { type Account, readData } from './account.ts';

type Story = Schemas['Story'];
type ChildFields = Partial<Omit<Schemas['Child'], 'id' | 'createdAt'>>;
type StoryFields = Partial<Pick<Story, 'mood' | 'idea' | 'language' | 'artStyle'>> & {
  childId: string;
  localDate?: string;
  essayId?: string;
};

/** Defaults to Mina, who is five and likes dinosaurs and space. */
export function createChild({ client }: Account, fields: ChildFields = {}): Promise<Schemas['Child']> {
  return readData(
    client.POST('/children', {
      body: {
        name: 'Mina',
        age: 5,
        gender: 'girl',
        interests: ['dinosaurs', 'space'],
        appearance: { skinTone: 'light', hairColor: 'black', hairStyle: 'pigtails', hasGlasses: false },
        companions: [],
        ...fields,
      },
    }),
  );
}

export function formatLocalDate(date = new Date()): string {
  return date.toLocaleDateString('sv');
}

/** Returns the story while it is still generating. */
export function startStory({ client }: Account, fields: StoryFields): Promise<Story> {
  return readData(
    client.POST('/stories', {
      body: { mood: 'happy', language: 'en', artStyle: 'gouache', localDate: formatLocalDate(), ...fields },
    }),
  );
}

export function getStory({ client }: Account, id: string): Promise<Story> {
  return readData(client.GET('/stories/{id}', { params: { path: { id } } }));
}

export function waitForStory(account: Account, id: string, isExpected: (story: Story) => boolean): Promise<Story> {
  return waitUntil(`story ${id} to satisfy ${isExpected.name}`, async () => {
    const story = await getStory(account, id);
    return isExpected(story) && story;
  });
}

export function isIllustrated(story: Story): boolean {
  return story.status === 'ready' && story.pages.every((page) => page.imageStatus === 'ready');
}

/** Returns a ready story with all its illustrations. */
export async function createStory(account: Account, fields: StoryFields): Promise<Story> {
  const { id } = await startStory(account, fields);
  return waitForStory(account, id, isIllustrated);
}

export function finishStory({ client }: Account, id: string): Promise<Story> {
  return readData(client.POST('/stories/{id}/finish', { params: { path: { id } } }));
}

/** Adds a second language and returns the story once that is translated. */
export async function translateStory(account: Account, id: string, language: Story['language']): Promise<Story> {
  await readData(account.client.POST('/stories/{id}/translation', { params: { path: { id } }, body: { language } }));
  return waitForStory(account, id, (story) => story.translation?.status === 'ready');
}

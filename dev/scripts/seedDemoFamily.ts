import { type Account, readData } from '../client/account.ts';
import { createEssay, finishEssay } from '../client/essays.ts';
import { verifyGuardian } from '../client/guardian.ts';
import { createChild, createStory, finishStory, formatLocalDate } from '../client/stories.ts';

export const DEMO_EMAIL = 'demo@dotori.test';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Fills an empty account with two children, three stories and an essay, through the public API. */
export async function seedDemoFamily(account: Account): Promise<void> {
  const children = await readData(account.client.GET('/children'));
  if (children.length > 0) return;

  const mina = await createChild(account);
  const leo = await createChild(account, {
    name: 'Leo',
    age: 8,
    gender: 'boy',
    interests: ['space'],
    appearance: { skinTone: 'tan', hairColor: 'brown', hairStyle: 'short', hasGlasses: false },
  });
  await verifyGuardian(account);

  const yesterday = formatLocalDate(new Date(Date.now() - DAY_MS));
  const [story, essay] = await Promise.all([
    createStory(account, { childId: mina.id, idea: 'A dinosaur who wants to visit the moon' }),
    createEssay(account),
  ]);
  await Promise.all([
    createStory(account, { childId: mina.id, mood: 'calm', language: 'ko', localDate: yesterday }),
    createStory(account, { childId: leo.id, mood: 'excited' }),
    finishStory(account, story.id),
    finishEssay(account, essay),
  ]);
}

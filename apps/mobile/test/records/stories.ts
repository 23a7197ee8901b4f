import type { Schemas } from '@dotori/api-types';

const TIMESTAMP = '2027-01-08T12:00:00Z';

export function buildChild(fields: Partial<Schemas['Child']> = {}): Schemas['Child'] {
  return {
    id: 'child-mina',
    name: 'Mina',
    age: 5,
    gender: 'girl',
    interests: ['dinosaurs', 'space'],
    appearance: null,
    companions: [],
    createdAt: TIMESTAMP,
    ...fields,
  };
}

export function buildPage(index: number, fields: Partial<Schemas['StoryPage']> = {}): Schemas['StoryPage'] {
  const illustration = { imageKey: `picture-${index}.jpg`, thumbnailKey: `thumbnail-${index}.jpg` };
  return {
    index,
    text: `Words of page ${index + 1}.`,
    wordCount: 4,
    revision: 1,
    ...illustration,
    imageStatus: 'ready',
    regenCount: 0,
    illustrations: [illustration],
    translation: null,
    ...fields,
  };
}

export function buildUnpaintedPage(index: number, imageStatus: 'pending' | 'failed'): Schemas['StoryPage'] {
  return buildPage(index, { imageStatus, imageKey: null, thumbnailKey: null, illustrations: [] });
}

export function buildPages(pageCount: number): Schemas['StoryPage'][] {
  return Array.from({ length: pageCount }, (_, index) => buildPage(index));
}

/** Defaults to a ready English story of six illustrated pages. */
export function buildStory({ pages = buildPages(6), ...fields }: Partial<Schemas['Story']> = {}): Schemas['Story'] {
  return {
    id: 'story-1',
    childId: 'child-mina',
    childName: 'Mina',
    mood: 'happy',
    idea: 'A dinosaur who wants to visit the moon',
    language: 'en',
    artStyle: 'gouache',
    title: 'Mina and the Moon Dinosaur',
    dedication: '',
    revision: 1,
    status: 'ready',
    failureReason: null,
    pageCount: pages.length,
    pages,
    photoId: null,
    pdfKey: null,
    activeChange: null,
    undoableChange: null,
    essayId: null,
    storytellerName: null,
    translation: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

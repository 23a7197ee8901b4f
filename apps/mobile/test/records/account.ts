import type { Schemas } from '@dotori/api-types';

import { TEST_USER_ID } from '../api';

export function buildUser(fields: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    id: TEST_USER_ID,
    email: 'parent@example.com',
    language: 'en',
    createdAt: '2026-12-15T12:00:00Z',
    ...fields,
  };
}

export function buildLibraryItem(fields: Partial<Schemas['LibraryItem']> = {}): Schemas['LibraryItem'] {
  return {
    type: 'story',
    id: 'story-1',
    title: 'The Moon Dinosaur',
    status: 'finished',
    language: 'en',
    personName: 'Mina',
    childId: 'child-1',
    coverKey: null,
    pdfKey: null,
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}

import type { Schemas } from '@dotori/api-types';

import type { SyncRecord } from '../../sync';

export type Essay = Schemas['Essay'];

export type EssayDetails = Pick<Essay, 'storytellerName' | 'language' | 'topic'>;

export function getEssayKey(essayId: string) {
  return ['essay', essayId] as const;
}

export function getEssayRecord(essayId: string): SyncRecord {
  return { type: 'essay', id: essayId };
}

/** The record that the server will create, for an essay that so far exists only on this phone. */
export function buildLocalEssay(id: string, details: EssayDetails, createdAt: string): Essay {
  return {
    ...details,
    id,
    title: '',
    body: '',
    status: 'recording',
    failureReason: null,
    progress: null,
    revision: 0,
    transcriptWordCount: 0,
    hasTranscriptChanges: false,
    clips: [],
    pdfKey: null,
    createdAt,
    updatedAt: createdAt,
  };
}

export function splitParagraphs(body: string): string[] {
  return body
    .split('\n')
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '');
}

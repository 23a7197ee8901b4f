import type { Schemas } from '@dotori/api-types';

const TIMESTAMP = '2027-01-08T12:00:00Z';

export const ESSAY_ID = '00000000-0000-4000-8000-0000000000e1';

export function buildClip(fields: Partial<Schemas['MemoryClip']> = {}): Schemas['MemoryClip'] {
  return {
    id: 'clip-1',
    essayId: ESSAY_ID,
    audioKey: 'clip-1.aac',
    durationSec: 222,
    question: null,
    transcript: 'We had a persimmon tree, you know, right by the gate.',
    transcriptStatus: 'ready',
    failureReason: null,
    isTranscriptEdited: false,
    wordCount: 150,
    followUpQuestions: [],
    revision: 0,
    createdAt: TIMESTAMP,
    ...fields,
  };
}

/** A `ready` essay with one recorded clip. */
export function buildEssay(fields: Partial<Schemas['Essay']> = {}): Schemas['Essay'] {
  const { clips = [buildClip()] } = fields;
  return {
    id: ESSAY_ID,
    storytellerName: 'Soonja',
    topic: 'childhood',
    language: 'en',
    title: 'The Persimmon Tree',
    body: 'We had a persimmon tree right by the gate.',
    status: 'ready',
    failureReason: null,
    progress: null,
    revision: 1,
    transcriptWordCount: clips.reduce((sum, clip) => sum + clip.wordCount, 0),
    hasTranscriptChanges: false,
    clips,
    pdfKey: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

/** An essay that has not been written yet. */
export function buildUnwrittenEssay(clips: Schemas['MemoryClip'][] = []): Schemas['Essay'] {
  return buildEssay({ status: 'recording', title: '', body: '', revision: 0, clips });
}

export function buildEssayCollection(fields: Partial<Schemas['EssayCollection']> = {}): Schemas['EssayCollection'] {
  const { id: essayId, title, body, language, topic, storytellerName } = buildEssay();
  return {
    id: 'collection-1',
    title: 'The Story of My Life',
    dedication: '',
    storytellerName,
    language,
    chapters: [{ essayId, title, body, language, topic, storytellerName }],
    revision: 0,
    pdfKey: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

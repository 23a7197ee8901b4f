import { respondWithEssayQuestions } from './essayQuestions.ts';
import { respondWithEssayReview } from './essayReview.ts';
import { respondWithEssaySection } from './essaySection.ts';
import { respondWithEssayTitle } from './essayTitle.ts';
import { respondWithSafetyVerdict } from './safetyVerdict.ts';
import { respondWithStoryPages } from './storyPages.ts';
import { respondWithStoryScene } from './storyScene.ts';
import { respondWithTranslation } from './translation.ts';

/** Turns the data of a chat request (its last user message, parsed) into the reply that a model would give. */
export type Responder = (input: never) => object;

/** By the request's JSON schema name. */
export const responders: Record<string, Responder> = {
  essay_questions: respondWithEssayQuestions,
  essay_review: respondWithEssayReview,
  essay_section: respondWithEssaySection,
  essay_title: respondWithEssayTitle,
  safety_verdict: respondWithSafetyVerdict,
  story_pages: respondWithStoryPages,
  story_scene: respondWithStoryScene,
  story_translation: respondWithTranslation,
};

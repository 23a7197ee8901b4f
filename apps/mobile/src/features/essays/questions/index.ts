import type { Language } from '../../../locales';
import { en } from './en';
import { ja } from './ja';
import { ko } from './ko';
import { isTopic, type QuestionSet } from './topics';
import { zh } from './zh';

export { isTopic, topics, type Topic } from './topics';

// Each set is written for its language's readers, so these are content rather than translations of one another.
const questionSets: Record<Language, QuestionSet> = { en, ja, ko, zh };

export function getQuestions(language: Language, topic: string | null): readonly string[] {
  return questionSets[language][isTopic(topic) ? topic : 'general'];
}

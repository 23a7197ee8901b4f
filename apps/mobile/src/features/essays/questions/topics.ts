export const topics = ['childhood', 'family', 'work', 'love', 'places', 'lessons'] as const;

export type Topic = (typeof topics)[number];

/** `general` serves an essay without a topic. */
export type QuestionSet = Record<Topic | 'general', readonly string[]>;

export function isTopic(value: string | null): value is Topic {
  return topics.some((topic) => topic === value);
}

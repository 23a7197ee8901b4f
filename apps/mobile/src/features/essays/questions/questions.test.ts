import { languages } from '../../../locales';
import { getQuestions, topics } from '.';

test.each(languages)('%s has at least eight questions for every topic, and none twice', (language) => {
  const questionSets = [...topics, null].map((topic) => getQuestions(language, topic));

  expect(Math.min(...questionSets.map((questions) => questions.length))).toBeGreaterThanOrEqual(8);
  expect(new Set(questionSets.flat()).size).toBe(questionSets.flat().length);
});

test("a family's own topic gets the general questions", () => {
  expect(getQuestions('en', 'The war years')).toBe(getQuestions('en', null));
});

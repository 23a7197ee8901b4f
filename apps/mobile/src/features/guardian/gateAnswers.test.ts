import { validateGateAnswers } from './gateAnswers';

const CHALLENGE = { id: 'challenge', multiplicand: 17, multiplier: 6 };

test.each([
  ['someone who turns 18 this year', '2009', '102', {}],
  ['full-width digits and spaces', ' １９８８ ', '１０２', {}],
  ['a year with its unit', '1988년', '102', {}],
  ['a 17-year-old', '2010', '102', { birthYear: 'tooYoung' }],
  ['a two-digit year', '88', '102', { birthYear: 'invalidYear' }],
  ['a future year', '2028', '102', { birthYear: 'invalidYear' }],
  ['a wrong product', '1988', '112', { answer: 'wrongAnswer' }],
  ['an empty form', '', '', { birthYear: 'invalidYear', answer: 'missingAnswer' }],
])('validates %s', (_description, birthYear, answer, expectedErrors) => {
  expect(validateGateAnswers({ birthYear, answer }, CHALLENGE, 2027)).toEqual(expectedErrors);
});

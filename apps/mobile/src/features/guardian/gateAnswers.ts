import { limits, type Schemas } from '@dotori/api-types';

import { normalizeDigits } from '../../text';

export interface GateAnswers {
  birthYear: string;
  answer: string;
}

export interface GateErrors {
  birthYear?: 'invalidYear' | 'tooYoung';
  answer?: 'missingAnswer' | 'wrongAnswer' | 'newQuestion';
}

export function parseNumber(text: string): number {
  return parseInt(normalizeDigits(text), 10);
}

/** Gives at once the verdict that the server gives at the end of the form. */
export function validateGateAnswers(
  { birthYear, answer }: GateAnswers,
  { multiplicand, multiplier }: Schemas['GuardianChallenge'],
  currentYear: number,
): GateErrors {
  const errors: GateErrors = {};
  const age = currentYear - parseNumber(birthYear);
  if (Number.isNaN(age) || age < 0 || age > limits.guardianMaxAge) errors.birthYear = 'invalidYear';
  else if (age < limits.guardianMinAge) errors.birthYear = 'tooYoung';

  const product = parseNumber(answer);
  if (Number.isNaN(product)) errors.answer = 'missingAnswer';
  else if (product !== multiplicand * multiplier) errors.answer = 'wrongAnswer';
  return errors;
}

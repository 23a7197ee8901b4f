export function respondWithSafetyVerdict(): object {
  return { verdict: 'safe' };
}

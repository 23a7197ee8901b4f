export function respondWithEssayReview(): object {
  return { unfaithful: [], verdict: 'safe' };
}

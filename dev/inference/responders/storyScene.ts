export function respondWithStoryScene({ previousScene }: { previousScene: string }): object {
  return { scene: previousScene };
}

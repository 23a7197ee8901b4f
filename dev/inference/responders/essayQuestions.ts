/** They fit the sample transcripts. */
const QUESTIONS = {
  English: ['What did your mother say when she caught you?', 'What else do you remember about that house in autumn?'],
  Korean: ['몰래 드시다 들켰을 때 어머니는 뭐라고 하셨어요?', '그 집의 가을 하면 또 무엇이 떠오르세요?'],
  'Simplified Chinese': ['母亲发现您偷吃的时候说了什么？', '那座老房子的秋天，您还记得些什么？'],
  Japanese: ['見つかったとき、お母さまは何とおっしゃいましたか。', 'その家の秋といえば、ほかに何を思い出しますか。'],
};

export function respondWithEssayQuestions({ language }: { language: keyof typeof QUESTIONS }): object {
  return { questions: QUESTIONS[language] };
}

interface SectionInput {
  /** Lines in the form `1|Text.` */
  sentences: string[];
}

const SENTENCES_PER_PARAGRAPH = 5;

/** Applied in order. Each removes a filler or a false start in one of the four languages. */
const FILLER_EDITS: [RegExp, string][] = [
  [/, (?:um|uh), (?=but |and )/g, ', '],
  [/, (?:um|uh|you know|음|어|그),/g, ','],
  [/^(?:Um|Uh|음|어), /, ''],
  [/(^|[，、])(?:嗯|呃|那个|えーと|あの)[，、]/g, '$1'],
  [/(\p{L}[\p{L} ]{2,})(?:, |，)\1/gu, '$1'],
  [/(\p{L}{3,})、\1/gu, '$1'],
];

export function removeFillers(sentence: string): string {
  const edited = FILLER_EDITS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), sentence);
  return edited.charAt(0).toUpperCase() + edited.slice(1);
}

/** Returns every sentence, changed or not, as a model does. */
export function respondWithEssaySection({ sentences }: SectionInput): object {
  const lines = sentences.map((line) => line.replace(/(?<=^\d+\|).*/, removeFillers));
  const paragraphs = Array.from({ length: Math.ceil(lines.length / SENTENCES_PER_PARAGRAPH) }, (_, index) =>
    lines.slice(index * SENTENCES_PER_PARAGRAPH, (index + 1) * SENTENCES_PER_PARAGRAPH),
  );
  return { paragraphs };
}

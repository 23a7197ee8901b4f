import { useState } from 'react';

import type { Clip } from '../clips';
import type { Essay } from '../essay';
import { getQuestions } from '../questions';

/** Offers one question at a time, and moves on by itself once a clip answers it. */
export function useQuestion({ language, topic }: Essay, clips: Clip[]) {
  const [presetIndex, setPresetIndex] = useState(0);
  const [chosenQuestion, setChosenQuestion] = useState<string | null>(null);

  const isUnanswered = (question: string) => !clips.some((clip) => clip.question === question);
  const presets = getQuestions(language, topic);
  const upcomingPresets = [...presets.slice(presetIndex), ...presets.slice(0, presetIndex)];
  const preset = upcomingPresets.find(isUnanswered) ?? upcomingPresets[0] ?? '';
  const question = chosenQuestion !== null && isUnanswered(chosenQuestion) ? chosenQuestion : preset;

  return {
    question,
    followUpQuestions: (clips.at(-1)?.followUpQuestions ?? []).filter(
      (text) => isUnanswered(text) && text !== question,
    ),
    chooseQuestion: setChosenQuestion,
    skipQuestion() {
      if (question === preset) setPresetIndex((presets.indexOf(preset) + 1) % presets.length);
      setChosenQuestion(null);
    },
  };
}

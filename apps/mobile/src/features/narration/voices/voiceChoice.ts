import type { Language } from '../../../locales';
import { definePreference } from '../../../session';

export type VoiceSource = 'server' | 'device';

export interface VoiceChoice {
  source: VoiceSource;
  /** Absent for the source's default voice. */
  id?: string;
}

export type VoiceChoices = Partial<Record<Language, VoiceChoice>>;

/** Stored on the phone, because a device voice exists only there. */
export const voiceChoicesPreference = definePreference<VoiceChoices>('narrationVoices', {}, 'account');

export function getVoiceChoice(choices: VoiceChoices, language: Language): VoiceChoice {
  return choices[language] ?? { source: 'server' };
}

/**
 * Returns the option that will read, given the chosen voice: the same one, or else its source's default, or else the
 * first option. A voice can disappear when the server is reconfigured or the user uninstalls it.
 */
export function findEffectiveOption<Option extends { choice: VoiceChoice }>(
  options: readonly Option[],
  { source, id }: VoiceChoice,
): Option | undefined {
  const sourceOptions = options.filter(({ choice }) => choice.source === source);
  return sourceOptions.find(({ choice }) => choice.id === id) ?? sourceOptions[0] ?? options[0];
}

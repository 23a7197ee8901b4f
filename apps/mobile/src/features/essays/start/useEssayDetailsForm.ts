import { limits } from '@dotori/api-types';
import { useState } from 'react';

import { countCharacters, normalizeText } from '../../../text';
import type { EssayDetails } from '../essay';

export type EssayDetailsForm = ReturnType<typeof useEssayDetailsForm>;

type NameError = 'required' | 'tooLong';

function findNameError(name: string): NameError | null {
  const length = countCharacters(name);
  if (length === 0) return 'required';
  return length > limits.storytellerNameMaxLength ? 'tooLong' : null;
}

export function useEssayDetailsForm(initialDetails: EssayDetails) {
  const [details, setDetails] = useState(initialDetails);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameError = findNameError(details.storytellerName);

  return {
    details,
    nameError: isSubmitted ? nameError : null,
    update: (change: Partial<EssayDetails>) => setDetails((previous) => ({ ...previous, ...change })),
    /** Returns the normalized details, or null after making the errors visible. */
    validate(): EssayDetails | null {
      setIsSubmitted(true);
      return nameError ? null : { ...details, storytellerName: normalizeText(details.storytellerName) };
    },
  };
}

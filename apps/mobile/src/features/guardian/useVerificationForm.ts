import { useState } from 'react';

import { hasErrorCode } from '../../api';
import { parseNumber, validateGateAnswers, type GateAnswers, type GateErrors } from './gateAnswers';
import { useChallenge, useVerifyGuardian } from './queries';

export const VERIFICATION_STEPS = ['gate', 'pin', 'consent'] as const;

type VerificationStep = (typeof VERIFICATION_STEPS)[number];

function getGateErrors(error: unknown): GateErrors | null {
  if (hasErrorCode(error, 'guardian_too_young')) return { birthYear: 'tooYoung' };
  if (hasErrorCode(error, 'wrong_answer')) return { answer: 'wrongAnswer' };
  if (hasErrorCode(error, 'challenge_expired')) return { answer: 'newQuestion' };
  return null;
}

/** The server checks everything in one request. When it refuses the gate, the form returns there and keeps the rest. */
export function useVerificationForm() {
  const challenge = useChallenge();
  const verification = useVerifyGuardian();
  const [step, setStep] = useState<VerificationStep>('gate');
  const [answers, setAnswers] = useState<GateAnswers>({ birthYear: '', answer: '' });
  const [gateErrors, setGateErrors] = useState<GateErrors>({});
  const [pin, setPin] = useState<string | null>(null);
  const [photoConsent, setPhotoConsent] = useState(false);

  const handleRefusal = (error: unknown) => {
    const errors = getGateErrors(error);
    if (errors === null) return;
    verification.reset();
    setGateErrors(errors);
    setStep('gate');
    if (errors.answer !== 'newQuestion') return;
    setAnswers({ ...answers, answer: '' });
    void challenge.refetch();
  };

  return {
    step,
    challenge,
    answers,
    gateErrors,
    photoConsent,
    setPhotoConsent,
    error: verification.error,
    isPending: verification.isPending,
    isVerified: verification.isSuccess,
    changeAnswer(field: keyof GateAnswers, text: string) {
      setAnswers({ ...answers, [field]: text });
      setGateErrors({ ...gateErrors, [field]: undefined });
    },
    submitGate() {
      if (challenge.data === undefined) return;
      const errors = validateGateAnswers(answers, challenge.data, new Date().getFullYear());
      setGateErrors(errors);
      if (Object.keys(errors).length === 0) setStep(pin === null ? 'pin' : 'consent');
    },
    choosePin(chosenPin: string) {
      setPin(chosenPin);
      setStep('consent');
    },
    goToPreviousStep() {
      setPin(null);
      setStep(step === 'consent' ? 'pin' : 'gate');
    },
    submitVerification() {
      if (challenge.data === undefined || pin === null) return;
      const gate = { birthYear: parseNumber(answers.birthYear), answer: parseNumber(answers.answer) };
      verification.mutate({ ...gate, challengeId: challenge.data.id, pin, photoConsent }, { onError: handleRefusal });
    },
  };
}

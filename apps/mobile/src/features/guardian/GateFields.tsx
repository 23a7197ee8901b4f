import { limits, type Schemas } from '@dotori/api-types';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';
import type { GateAnswers, GateErrors } from './gateAnswers';

interface GateFieldsProps {
  challenge: Schemas['GuardianChallenge'];
  answers: GateAnswers;
  errors: GateErrors;
  onChange: (field: keyof GateAnswers, text: string) => void;
  onSubmit: () => void;
}

export function GateFields({ challenge, answers, errors, onChange, onSubmit }: GateFieldsProps) {
  const { t } = useTranslation('guardian');
  const { id, multiplicand, multiplier } = challenge;
  return (
    <>
      <TextField
        label={t('gate.birthYear')}
        placeholder={t('gate.birthYearPlaceholder')}
        defaultValue={answers.birthYear}
        error={errors.birthYear && t(`gate.${errors.birthYear}`, { age: limits.guardianMinAge })}
        keyboardType="number-pad"
        autoComplete="off"
        onChangeText={(text) => onChange('birthYear', text)}
      />
      <TextField
        key={id}
        label={t('gate.question', { multiplicand, multiplier })}
        placeholder={t('gate.answerPlaceholder')}
        defaultValue={answers.answer}
        error={errors.answer && t(`gate.${errors.answer}`)}
        keyboardType="number-pad"
        autoComplete="off"
        onChangeText={(text) => onChange('answer', text)}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

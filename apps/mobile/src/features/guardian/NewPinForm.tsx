import { limits } from '@dotori/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeField, useAnnouncement } from '../../components';
import { useDevice } from '../../device';
import { FormIntro } from './FormIntro';

interface NewPinFormProps {
  title: string;
  message: string;
  onChosen: (pin: string) => void;
}

/** Asks for a PIN twice, and starts over when the two differ. */
export function NewPinForm({ title, message, onChosen }: NewPinFormProps) {
  const { t } = useTranslation('guardian');
  const { haptics } = useDevice();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const isRepeating = firstPin !== null;
  const stepTitle = isRepeating ? t('newPin.repeatTitle') : title;
  useAnnouncement(stepTitle);

  const handleChangePin = (pin: string) => {
    setHasMismatch(false);
    if (pin.length < limits.pinLength) return;
    if (!isRepeating) setFirstPin(pin);
    else if (pin === firstPin) onChosen(pin);
    else {
      haptics.play('error');
      setFirstPin(null);
      setHasMismatch(true);
    }
  };

  return (
    <>
      <FormIntro title={stepTitle} message={isRepeating ? t('newPin.repeatMessage') : message} />
      <CodeField
        key={String(isRepeating)}
        label={t(isRepeating ? 'newPin.repeatLabel' : 'newPin.label')}
        length={limits.pinLength}
        secure
        autoFocus
        error={hasMismatch ? t('newPin.mismatch') : undefined}
        onChangeCode={handleChangePin}
      />
    </>
  );
}

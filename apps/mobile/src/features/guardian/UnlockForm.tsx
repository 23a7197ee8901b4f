import { useState } from 'react';

import { FormIntro } from './FormIntro';
import { PinEntry } from './PinEntry';
import { ResetPinForm } from './ResetPinForm';

interface UnlockFormProps {
  title?: string;
  message: string;
  autoFocus?: boolean;
  onUnlocked?: (pin: string) => void;
  /** A forgotten PIN has been replaced, which also unlocks. Defaults to `onUnlocked`. */
  onPinReset?: (pin: string) => void;
}

export function UnlockForm({ title, message, autoFocus = true, onUnlocked, onPinReset = onUnlocked }: UnlockFormProps) {
  const [isResetting, setIsResetting] = useState(false);
  if (isResetting) return <ResetPinForm onReset={(pin) => onPinReset?.(pin)} onCancel={() => setIsResetting(false)} />;
  return (
    <>
      <FormIntro title={title} message={message} />
      <PinEntry
        autoFocus={autoFocus}
        onAccepted={(pin) => onUnlocked?.(pin)}
        onForgotten={() => setIsResetting(true)}
      />
    </>
  );
}

import { limits } from '@dotori/api-types';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, hasErrorCode, useDescribeError } from '../../api';
import { Button, CodeField, ErrorNotice, Notice, useCountdown } from '../../components';
import { useDevice } from '../../device';
import { formatDuration } from '../../locales';
import { useUnlockWithPin } from './queries';

interface PinEntryProps {
  autoFocus: boolean;
  onAccepted: (pin: string) => void;
  onForgotten: () => void;
}

/** Checks the PIN at its last digit, and shows a lock-out as a countdown. */
export function PinEntry({ autoFocus, onAccepted, onForgotten }: PinEntryProps) {
  const { t } = useTranslation('guardian');
  const { haptics } = useDevice();
  const describeError = useDescribeError();
  const unlock = useUnlockWithPin();
  const [failureCount, setFailureCount] = useState(0);
  const [lockedUntilMs, setLockedUntilMs] = useState(0);
  const lockedSeconds = useCountdown(lockedUntilMs);
  const { error } = unlock;
  const needsReset = hasErrorCode(error, 'pin_reset_required');
  const fieldError = hasErrorCode(error, 'wrong_pin') ? describeError(error).message : undefined;
  const isLockError = hasErrorCode(error, 'wrong_pin', 'pin_locked');

  const handleFailure = (failure: Error) => {
    haptics.play('error');
    setFailureCount(failureCount + 1);
    const seconds = failure instanceof ApiError ? failure.retryAfterSeconds : undefined;
    if (seconds !== undefined) setLockedUntilMs(Date.now() + seconds * 1000);
  };

  const handleChangePin = (pin: string) => {
    if (unlock.isPending) return;
    if (pin.length < limits.pinLength) unlock.reset();
    else unlock.mutate(pin, { onSuccess: () => onAccepted(pin), onError: handleFailure });
  };

  return (
    <>
      {lockedSeconds > 0 && (
        <Notice
          tone="warning"
          icon={Timer}
          title={describeError('pin_locked').message}
          message={t('unlock.lockedFor', { time: formatDuration(lockedSeconds) })}
        />
      )}
      {lockedSeconds === 0 && !needsReset && (
        <CodeField
          key={failureCount}
          label={t('unlock.label')}
          length={limits.pinLength}
          secure
          autoFocus={autoFocus || failureCount > 0}
          error={fieldError}
          onChangeCode={handleChangePin}
        />
      )}
      <ErrorNotice error={isLockError ? null : error} />
      <Button
        variant={needsReset ? 'primary' : 'text'}
        label={unlock.isPending ? t('unlock.checking') : t(needsReset ? 'reset.action' : 'unlock.forgotten')}
        loading={unlock.isPending}
        onPress={onForgotten}
      />
    </>
  );
}

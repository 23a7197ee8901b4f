import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../api';
import { formatDuration } from '../locales';
import { Button } from './Button';
import { useCountdown } from './useCountdown';

interface ResendCodeButtonProps {
  /** The button counts down to this time, before which the server mails no new code. */
  resendAtMs: number;
  loading: boolean;
  onPress: () => void;
}

export function ResendCodeButton({ resendAtMs, loading, onPress }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const secondsLeft = useCountdown(resendAtMs);

  return (
    <Button
      variant="text"
      label={secondsLeft > 0 ? t('resendCodeIn', { time: formatDuration(secondsLeft) }) : t('resendCode')}
      disabled={secondsLeft > 0 || !isOnline}
      loading={loading}
      onPress={onPress}
    />
  );
}

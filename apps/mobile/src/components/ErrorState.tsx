import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDescribeError } from '../api';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

interface ErrorProps {
  error: unknown;
  /** Offered only for an error that a retry can fix. */
  onRetry?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Takes the place of content that could not be loaded. */
export function ErrorState({ error, onRetry, title, style }: ErrorProps & { title?: string }) {
  const { t } = useTranslation();
  const { message, hint, retryable } = useDescribeError()(error);
  useAnnouncement(title ?? message);
  return (
    <EmptyState
      failed
      title={title ?? message}
      message={title ? `${message}\n${hint}` : hint}
      action={retryable && onRetry ? { label: t('retry'), icon: RotateCw, onPress: onRetry } : undefined}
      style={style}
    />
  );
}

/** Reports a failure beside content that is still usable. Renders nothing without an error. */
export function ErrorNotice({ error, onRetry, style }: ErrorProps) {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  if (!error) return null;
  const { message, hint, retryable } = describeError(error);
  return (
    <Notice
      tone="danger"
      title={message}
      message={hint}
      action={retryable && onRetry ? { label: t('retry'), onPress: onRetry } : undefined}
      style={style}
    />
  );
}

import { limits } from '@dotori/api-types';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useDescribeError, useOfflineReason } from '../../api';
import { Button, CodeField, ErrorNotice, ResendCodeButton } from '../../components';
import { joinSentences } from '../../text';
import { FormIntro } from './FormIntro';
import { useSendGuardianCode } from './queries';

interface MailedCodeFormProps {
  title?: string;
  /** The state of the request that `onSubmit` starts. */
  submission: { error: unknown; isPending: boolean; reset: () => void };
  onSubmit: (code: string) => void;
}

/** Mails a code to the account's address on request, and submits it at its last digit. */
export function MailedCodeForm({ title, submission, onSubmit }: MailedCodeFormProps) {
  const { t } = useTranslation('guardian');
  const offlineReason = useOfflineReason();
  const describeError = useDescribeError();
  const sendCode = useSendGuardianCode();
  const [resendAtMs, setResendAtMs] = useState<number | null>(null);
  const [code, setCode] = useState('');
  const refusal = hasErrorCode(submission.error, 'invalid_code', 'code_expired') && describeError(submission.error);

  const handleSend = () => {
    submission.reset();
    sendCode.mutate(undefined, { onSuccess: setResendAtMs });
  };

  const handleChangeCode = (digits: string) => {
    if (submission.isPending) return;
    setCode(digits);
    if (digits.length === limits.codeLength) onSubmit(digits);
    else submission.reset();
  };

  if (resendAtMs === null) {
    return (
      <>
        <FormIntro title={title} message={t('code.message')} />
        <ErrorNotice error={sendCode.error} />
        <Button
          icon={Mail}
          label={t('code.send')}
          loading={sendCode.isPending}
          disabledReason={offlineReason}
          onPress={handleSend}
        />
      </>
    );
  }
  return (
    <>
      <FormIntro title={title} message={t('code.sent')} />
      <CodeField
        key={resendAtMs}
        label={t('code.label')}
        length={limits.codeLength}
        autoFocus
        error={refusal ? joinSentences(refusal.message, refusal.hint) : undefined}
        onChangeCode={handleChangeCode}
      />
      <ErrorNotice error={sendCode.error} />
      <ErrorNotice error={refusal ? null : submission.error} onRetry={() => onSubmit(code)} />
      <ResendCodeButton
        resendAtMs={resendAtMs}
        loading={sendCode.isPending || submission.isPending}
        onPress={handleSend}
      />
    </>
  );
}

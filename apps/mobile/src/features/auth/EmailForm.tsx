import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useOfflineReason } from '../../api';
import { Button, ErrorNotice, TextField } from '../../components';
import type { RootStackParamList } from '../../routes';
import { parseEmailAddress } from './emailAddress';
import { useSendCode } from './queries';

export function EmailForm({ onCodeSent }: { onCodeSent: (request: RootStackParamList['SignInCode']) => void }) {
  const { t } = useTranslation('auth');
  const offlineReason = useOfflineReason();
  const sendCode = useSendCode();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);
  const isRefused = hasErrorCode(sendCode.error, 'invalid_request');

  const handleSubmit = () => {
    const email = parseEmailAddress(text);
    setIsMalformed(email === null);
    if (email === null || sendCode.isPending) return;
    // After going back, the code that was just mailed still works, and the server would refuse to send another.
    if (sendCode.data?.email === email && Date.now() < sendCode.data.resendAtMs) onCodeSent(sendCode.data);
    else sendCode.mutate(email, { onSuccess: (request) => onCodeSent(request) });
  };

  return (
    <>
      <TextField
        label={t('email.label')}
        labelHidden
        placeholder={t('email.label')}
        icon={Mail}
        error={isMalformed || isRefused ? t('email.invalid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={(nextText) => {
          setText(nextText);
          setIsMalformed(false);
          if (sendCode.isError) sendCode.reset();
        }}
        onSubmitEditing={handleSubmit}
      />
      {!isRefused && <ErrorNotice error={sendCode.error} />}
      <Button
        label={t('email.submit')}
        loading={sendCode.isPending}
        disabledReason={offlineReason}
        onPress={handleSubmit}
      />
    </>
  );
}

import { limits } from '@dotori/api-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode, useDescribeError, useOfflineReason } from '../../api';
import { Button, CodeField, ErrorNotice, ResendCodeButton, Screen, Text, useToast } from '../../components';
import type { ScreenProps } from '../../routes';
import { Mascot } from '../../sprites';
import { joinSentences } from '../../text';
import { spacing, useSizeClassValue } from '../../theme';
import { useSendCode, useVerifyCode } from './queries';

export function SignInCodeScreen({ route, navigation }: ScreenProps<'SignInCode'>) {
  const { email, resendAtMs } = route.params;
  const { t } = useTranslation('auth');
  const offlineReason = useOfflineReason();
  const describeError = useDescribeError();
  const mascotScale = useSizeClassValue({ compact: 2, regular: 3, wide: 6 });
  const showToast = useToast();
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode(email);
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const refusal = hasErrorCode(verifyCode.error, 'invalid_code', 'code_expired') && describeError(verifyCode.error);
  const refusalMessage = refusal ? joinSentences(refusal.message, refusal.hint) : undefined;

  const submitCode = (digits: string) => {
    setIsIncomplete(digits.length < limits.codeLength);
    if (digits.length === limits.codeLength && !verifyCode.isPending) verifyCode.mutate(digits);
  };

  const handleChangeCode = (digits: string) => {
    setCode(digits);
    setIsIncomplete(false);
    if (verifyCode.isError) verifyCode.reset();
    if (digits.length === limits.codeLength) submitCode(digits);
  };

  const handleResend = () =>
    sendCode.mutate(email, {
      onSuccess: (request) => {
        navigation.setParams(request);
        handleChangeCode('');
        showToast(t('code.resent'));
      },
    });

  return (
    <Screen
      narrow
      offlineBanner={false}
      footer={
        <Button
          label={t('code.submit')}
          loading={verifyCode.isPending}
          disabledReason={offlineReason}
          onPress={() => submitCode(code)}
        />
      }
    >
      <View style={styles.intro}>
        <Mascot scale={mascotScale} worried={verifyCode.isError} />
        <Text variant="title" align="center">
          {t('code.title')}
        </Text>
        <View>
          <Text color="textMuted" align="center">
            {t('code.sentTo')}
          </Text>
          <Text variant="label" language="en" align="center">
            {email}
          </Text>
        </View>
      </View>
      <CodeField
        key={resendAtMs}
        label={t('code.label')}
        length={limits.codeLength}
        error={isIncomplete ? t('code.incomplete') : refusalMessage}
        autoFocus
        onChangeCode={handleChangeCode}
      />
      <ErrorNotice error={sendCode.error ?? (refusal ? null : verifyCode.error)} />
      <View>
        <Text variant="caption" color="textMuted" align="center">
          {t('code.help')}
        </Text>
        <ResendCodeButton resendAtMs={resendAtMs} loading={sendCode.isPending} onPress={handleResend} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
});

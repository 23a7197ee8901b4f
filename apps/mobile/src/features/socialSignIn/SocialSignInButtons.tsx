import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api';
import { Button, ButtonRow, ErrorNotice, Text } from '../../components';
import { useIdentityProviders, useSocialSignIn, type IdentityProvider } from './queries';

const PROVIDER_NAMES: Record<IdentityProvider, string> = { apple: 'Apple', google: 'Google' };

/** Offers the providers that the server has configured, and nothing when it has none. */
export function SocialSignInButtons() {
  const { t } = useTranslation('socialSignIn');
  const isOnline = useIsOnline();
  const { data: providers = [] } = useIdentityProviders();
  const signIn = useSocialSignIn();
  if (providers.length === 0) return null;

  return (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {t('divider')}
      </Text>
      <ErrorNotice error={signIn.error} />
      <ButtonRow>
        {providers.map((provider) => (
          <Button
            key={provider}
            variant="secondary"
            label={PROVIDER_NAMES[provider]}
            aria-label={t('continueWith', { provider: PROVIDER_NAMES[provider] })}
            loading={signIn.isPending && signIn.provider === provider}
            disabled={!isOnline || (signIn.isPending && signIn.provider !== provider)}
            onPress={() => signIn.startSignIn(provider)}
          />
        ))}
      </ButtonRow>
    </>
  );
}

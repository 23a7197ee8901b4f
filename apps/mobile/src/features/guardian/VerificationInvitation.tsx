import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { GuardianEmblem } from './GuardianEmblem';

export function VerificationInvitation({ onAccept }: { onAccept: () => void }) {
  const { t } = useTranslation('guardian');
  return (
    <EmptyState
      art={<GuardianEmblem icon={ShieldCheck} />}
      title={t('invitation.title')}
      message={t('invitation.message')}
      action={{ label: t('invitation.action'), onPress: onAccept }}
    />
  );
}

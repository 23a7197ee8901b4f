import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Row } from '../../components';
import { useUnsentCount } from '../../sync';
import { useSignOut } from './queries';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const unsentCount = useUnsentCount();
  const signOut = useSignOut();
  const [confirmation, setConfirmation] = useState<'asking' | 'confirmed' | null>(null);
  const hasUnsentWork = unsentCount > 0;

  return (
    <>
      <Row icon={LogOut} label={t('signOut.action')} onPress={() => setConfirmation('asking')} />
      <ConfirmDialog
        visible={confirmation === 'asking'}
        title={hasUnsentWork ? t('signOut.unsentTitle') : t('signOut.title')}
        message={hasUnsentWork ? t('signOut.unsentMessage', { count: unsentCount }) : t('signOut.message')}
        confirmLabel={hasUnsentWork ? t('signOut.unsentAction') : t('signOut.action')}
        destructive={hasUnsentWork}
        onConfirm={() => setConfirmation('confirmed')}
        onClose={() => setConfirmation(null)}
        onHidden={() => confirmation === 'confirmed' && signOut.mutate()}
      />
    </>
  );
}

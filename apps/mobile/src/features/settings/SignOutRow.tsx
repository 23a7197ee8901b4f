import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Row, useConfirmation } from '../../components';
import { useUnsentCount } from '../../sync';
import { useEssayIdsWithDraft } from '../essays';
import { useSignOut } from './queries';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const unsentCount = useUnsentCount() + useEssayIdsWithDraft().length;
  const signOut = useSignOut();
  const { openDialog, dialogProps } = useConfirmation(() => signOut.mutate());
  const hasUnsentWork = unsentCount > 0;

  return (
    <>
      <Row icon={LogOut} label={t('signOut.action')} onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={hasUnsentWork ? t('signOut.unsentTitle') : t('signOut.title')}
        message={hasUnsentWork ? t('signOut.unsentMessage', { count: unsentCount }) : t('signOut.message')}
        confirmLabel={hasUnsentWork ? t('signOut.unsentAction') : t('signOut.action')}
        destructive={hasUnsentWork}
      />
    </>
  );
}

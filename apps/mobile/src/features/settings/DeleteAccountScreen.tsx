import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../api';
import { Button, ConfirmDialog, ErrorNotice, Row, RowGroup, Screen, Text, useConfirmation } from '../../components';
import type { ScreenProps } from '../../routes';
import { useGuardianAction } from '../guardian';
import { useDeleteAccount } from './queries';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('settings');
  const offlineReason = useOfflineReason();
  const runGuardianAction = useGuardianAction();
  const deleteAccount = useDeleteAccount();
  const { openDialog, dialogProps } = useConfirmation(() => runGuardianAction('unlock', () => deleteAccount.mutate()));

  const footer = (
    <>
      <ErrorNotice error={deleteAccount.error} />
      <Button
        variant="danger"
        label={t('deleteAccount.action')}
        loading={deleteAccount.isPending}
        disabledReason={offlineReason}
        onPress={openDialog}
      />
    </>
  );

  return (
    <Screen narrow title={t('deleteAccount.title')} footer={footer}>
      <Text variant="title">{t('deleteAccount.heading')}</Text>
      <Text color="textMuted">{t('deleteAccount.introduction')}</Text>
      <RowGroup title={t('deleteAccount.listTitle')}>
        <Row icon={BookOpen} label={t('deleteAccount.books')} />
        <Row icon={Mic} label={t('deleteAccount.essays')} />
        <Row icon={Users} label={t('deleteAccount.children')} />
        <Row icon={Camera} label={t('deleteAccount.photos')} />
      </RowGroup>
      <RowGroup>
        <Row
          icon={Archive}
          label={t('deleteAccount.exportFirst')}
          description={t('deleteAccount.exportDescription')}
          onPress={() => navigation.navigate('AccountExport')}
        />
      </RowGroup>
      <ConfirmDialog
        {...dialogProps}
        title={t('deleteAccount.confirmTitle')}
        message={t('deleteAccount.confirmMessage')}
        confirmLabel={t('deleteAccount.confirmAction')}
        destructive
      />
    </Screen>
  );
}

import type { Schemas } from '@dotori/api-types';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../api';
import { ConfirmDialog, ErrorNotice, Row, RowGroup, useConfirmation } from '../../components';
import { useGuardianAction } from '../guardian';
import { useDeleteChild } from './queries';

interface DeleteChildRowProps {
  child: Schemas['Child'];
  onDeleted: () => void;
}

export function DeleteChildRow({ child, onDeleted }: DeleteChildRowProps) {
  const { t } = useTranslation(['children', 'common']);
  const offlineReason = useOfflineReason();
  const runGuardianAction = useGuardianAction();
  const deleteChild = useDeleteChild(child.id);
  const { openDialog, dialogProps } = useConfirmation(() =>
    runGuardianAction('unlockIfPinSet', () => deleteChild.mutate(undefined, { onSuccess: onDeleted })),
  );

  return (
    <>
      <RowGroup>
        <Row
          destructive
          icon={Trash}
          label={t('deletion.action')}
          disabled={deleteChild.isPending}
          disabledReason={offlineReason}
          onPress={openDialog}
        />
      </RowGroup>
      <ErrorNotice error={deleteChild.error} />
      <ConfirmDialog
        destructive
        {...dialogProps}
        title={t('deletion.title', { name: child.name })}
        message={t('deletion.message')}
        confirmLabel={t('common:delete')}
      />
    </>
  );
}

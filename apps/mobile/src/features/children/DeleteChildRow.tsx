import type { Schemas } from '@dotori/api-types';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api';
import { ConfirmDialog, ErrorNotice, Row, RowGroup } from '../../components';
import { useGuardianAction } from '../guardian';
import { useDeleteChild } from './queries';

interface DeleteChildRowProps {
  child: Schemas['Child'];
  onDeleted: () => void;
}

export function DeleteChildRow({ child, onDeleted }: DeleteChildRowProps) {
  const { t } = useTranslation(['children', 'common']);
  const isOnline = useIsOnline();
  const runAsGuardian = useGuardianAction();
  const deleteChild = useDeleteChild(child.id);
  const [dialogState, setDialogState] = useState<'closed' | 'open' | 'confirmed'>('closed');

  // iOS cannot present the PIN prompt while the dialog is on screen.
  function deleteIfConfirmed() {
    if (dialogState !== 'confirmed') return;
    setDialogState('closed');
    runAsGuardian('unlockIfPinSet', () => deleteChild.mutate(undefined, { onSuccess: onDeleted }));
  }

  return (
    <>
      <RowGroup>
        <Row
          destructive
          icon={Trash}
          label={t('deletion.action')}
          disabled={deleteChild.isPending}
          disabledReason={isOnline ? undefined : t('common:offline.reason')}
          onPress={() => setDialogState('open')}
        />
      </RowGroup>
      <ErrorNotice error={deleteChild.error} />
      <ConfirmDialog
        destructive
        visible={dialogState === 'open'}
        title={t('deletion.title', { name: child.name })}
        message={t('deletion.message')}
        confirmLabel={t('common:delete')}
        onConfirm={() => setDialogState('confirmed')}
        onClose={() => setDialogState('closed')}
        onHidden={deleteIfConfirmed}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { useDescribeError, useOfflineReason } from '../../api';
import { ConfirmDialog, Row, useConfirmation, useToast, type Icon } from '../../components';
import { joinSentences } from '../../text';
import { useGuardianAction } from '../guardian';

interface GuardedDeletionRowProps {
  /** Selects the texts. */
  kind: 'deleteAll' | 'revoke';
  icon: Icon;
  onDelete: () => Promise<unknown>;
}

/** A destructive row that asks for a confirmation, then for the PIN, and reports the outcome in a toast. */
export function GuardedDeletionRow({ kind, icon, onDelete }: GuardedDeletionRowProps) {
  const { t } = useTranslation('photos');
  const offlineReason = useOfflineReason();
  const describeError = useDescribeError();
  const showToast = useToast();
  const runGuardianAction = useGuardianAction();

  const deleteAndReport = async () => {
    try {
      await onDelete();
      showToast(t(`${kind}.done`), { tone: 'success' });
    } catch (error) {
      showToast(joinSentences(t(`${kind}.failed`), describeError(error).message), { tone: 'danger' });
    }
  };

  const { openDialog, dialogProps } = useConfirmation(() =>
    runGuardianAction('unlockIfPinSet', () => void deleteAndReport()),
  );

  return (
    <>
      <Row icon={icon} label={t(`${kind}.label`)} destructive disabledReason={offlineReason} onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={t(`${kind}.title`)}
        message={t(`${kind}.message`)}
        confirmLabel={t(`${kind}.confirm`)}
        destructive
      />
    </>
  );
}

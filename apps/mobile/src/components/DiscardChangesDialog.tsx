import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../routes';
import { ConfirmDialog } from './Dialog';

interface DiscardChangesDialogProps {
  hasChanges: boolean;
  /** For a screen where leaving ends an activity but discards nothing. */
  wording?: { title: string; message: string; confirmLabel: string; cancelLabel: string };
}

/** Asks before the user leaves a form with unsaved changes, by the back button or the back gesture. */
export function DiscardChangesDialog({ hasChanges, wording }: DiscardChangesDialogProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      destructive={wording === undefined}
      visible={blockedAction !== null && !isConfirmed}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...wording}
      onConfirm={() => setIsConfirmed(true)}
      onClose={() => setBlockedAction(null)}
      onHidden={() => {
        if (isConfirmed && blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}

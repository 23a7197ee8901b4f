import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components';
import { useAppNavigation } from '../../../routes';
import type { Essay } from '../essay';
import { useFinishEssay } from '../queries';
import { useClips } from '../useClips';

/** Finish, behind a confirmation that names any recording that the text does not hold. The caller renders `dialog`. */
export function useEssayFinishing(essay: Essay) {
  const { t } = useTranslation('essays');
  const navigation = useAppNavigation();
  const finish = useFinishEssay(essay);
  const hasUnreadyClips = useClips(essay).some(({ state }) => state !== 'ready');
  const variant = hasUnreadyClips || essay.hasTranscriptChanges ? 'incomplete' : 'complete';
  const [isConfirming, setIsConfirming] = useState(false);

  function finishEssay() {
    setIsConfirming(false);
    // The finished view replaces the editor, and an unmounted component gets no `onSuccess`. `error` shows a failure.
    finish.mutateAsync().then(
      () => navigation.isFocused() && navigation.navigate('EssayPdf', { essayId: essay.id }),
      () => undefined,
    );
  }

  return {
    requestFinish: () => setIsConfirming(true),
    isPending: finish.isPending,
    error: finish.error,
    dialog: (
      <ConfirmDialog
        visible={isConfirming}
        title={t('finish.title')}
        message={t(`finish.${variant}.message`)}
        confirmLabel={t(`finish.${variant}.confirm`)}
        cancelLabel={t('finish.cancel')}
        onConfirm={finishEssay}
        onClose={() => setIsConfirming(false)}
      />
    ),
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Dialog } from '../../../components';
import type { Narrator } from '../playback/narrator';
import { selectBook, selectPage } from '../playback/narratorState';
import { useInstallHint } from '../voices/useInstallHint';

/** Shown when neither voice can read the page. */
export function FailureDialog({ narrator, onReadSilently }: { narrator: Narrator; onReadSilently: () => void }) {
  const { t } = useTranslation(['narration', 'common']);
  const failure = useStore(narrator.store, (state) => state.failure);
  const language = useStore(narrator.store, (state) => selectPage(state)?.language ?? selectBook(state).titleLanguage);
  const installHint = useInstallHint(language);
  const [isRetryPending, setIsRetryPending] = useState(false);

  function readSilently() {
    narrator.dismissFailure();
    onReadSilently();
  }

  function requestRetry() {
    setIsRetryPending(true);
    narrator.dismissFailure();
  }

  const dialogProps = {
    onClose: narrator.dismissFailure,
    // A retry can fail at once, and iOS cannot present a modal that it is still dismissing.
    onHidden() {
      if (!isRetryPending) return;
      setIsRetryPending(false);
      narrator.play();
    },
    actions: [
      { label: t('player.readByMyself'), onPress: readSilently },
      { label: t('common:retry'), variant: 'secondary' as const, onPress: requestRetry },
    ],
  };
  // One dialog for each failure keeps its text in place while it fades out.
  return (
    <>
      <Dialog visible={failure === 'missingVoice'} {...installHint} {...dialogProps} />
      <Dialog
        visible={failure === 'engineFailed'}
        title={t('engineFailed.title')}
        message={t('engineFailed.message')}
        {...dialogProps}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ConfirmDialog, Notice } from '../../../components';
import { useSyncItems } from '../../../sync';
import { useDiscardChange, useRequestChange } from '../queries';
import type { Story } from '../story';
import { pageTextEdit } from '../textEdits';
import { StatusLine } from './StatusLine';
import { useErrorToast } from './useErrorToast';

/** Shows an AI change while it is written or after it has failed, and offers Undo on the page that it changed. */
export function ChangeStatus({ story, currentIndex }: { story: Story; currentIndex: number }) {
  const { t } = useTranslation(['stories', 'common']);
  const errorToast = useErrorToast();
  const requestChange = useRequestChange(story.id);
  const discardChange = useDiscardChange(story.id);
  const { activeChange, undoableChange } = story;

  if (activeChange) {
    const { id, kind, pageIndex, status, failureReason } = activeChange;
    const discardAction = { loading: discardChange.isPending, onPress: () => discardChange.mutate(id, errorToast) };
    if (status === 'pending') {
      const message = t(`change.${kind}.pending`, { number: pageIndex + 1 });
      return <StatusLine isBusy message={message} action={{ label: t('common:cancel'), ...discardAction }} />;
    }
    return (
      <>
        <Notice tone="danger" title={t('change.failed')} message={t(`failure.reason.${failureReason ?? 'internal'}`)} />
        <ButtonRow>
          <Button variant="secondary" size="small" label={t('common:close')} {...discardAction} />
          <Button
            variant="secondary"
            size="small"
            label={t('common:retry')}
            loading={requestChange.isPending}
            onPress={() => requestChange.mutate(activeChange, errorToast)}
          />
        </ButtonRow>
      </>
    );
  }
  if (!undoableChange) return null;
  const { kind, pageIndex } = undoableChange;
  const isOnChangedPage = kind === 'continue' ? currentIndex >= pageIndex : currentIndex === pageIndex;
  return isOnChangedPage ? <UndoLine storyId={story.id} change={undoableChange} /> : null;
}

function UndoLine({ storyId, change }: { storyId: string; change: NonNullable<Story['undoableChange']> }) {
  const { t } = useTranslation(['stories', 'common']);
  const errorToast = useErrorToast();
  const discardChange = useDiscardChange(storyId);
  const hasUnsentEdits = useSyncItems(pageTextEdit, storyId).length > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  function undoChange() {
    setIsConfirming(false);
    discardChange.mutate(change.id, errorToast);
  }

  return (
    <>
      <StatusLine
        message={t(`change.${change.kind}.done`)}
        action={{
          label: t('common:undo'),
          loading: discardChange.isPending,
          onPress: change.isEditedSince || hasUnsentEdits ? () => setIsConfirming(true) : undoChange,
        }}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('change.undoTitle')}
        message={t('change.undoMessage')}
        confirmLabel={t('common:undo')}
        onConfirm={undoChange}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

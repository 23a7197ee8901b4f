import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Copy from 'lucide-react-native/icons/copy';
import Languages from 'lucide-react-native/icons/languages';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineReason } from '../../../api';
import { Button, ConfirmDialog, Row, RowGroup, Sheet, useToast } from '../../../components';
import { useDevice } from '../../../device';
import { languageNames } from '../../../locales';
import { useAppNavigation } from '../../../routes';
import { useDuplicateStory, useRemoveTranslation } from '../queries';
import type { Story } from '../story';
import { AddTranslationSheet } from './AddTranslationSheet';
import { BookDetailFields } from './BookDetailFields';
import { useErrorToast } from './useErrorToast';

type Choice = 'details' | 'addTranslation' | 'removeTranslation' | 'duplicate' | 'essay';

export function BookMenu({ story, visible, onClose }: { story: Story; visible: boolean; onClose: () => void }) {
  const { t } = useTranslation(['stories', 'common']);
  const { crypto } = useDevice();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const errorToast = useErrorToast();
  const offlineReason = useOfflineReason();
  const duplicate = useDuplicateStory(story.id);
  const removeTranslation = useRemoveTranslation(story.id);
  // A choice takes effect once the menu has left the screen.
  const [pendingChoice, setPendingChoice] = useState<Choice | null>(null);
  const [activeChoice, setActiveChoice] = useState<Choice | null>(null);
  const { translation, essayId, storytellerName } = story;
  const isEditable = story.status === 'ready';
  const closeChoice = () => setActiveChoice(null);

  function selectChoice(choice: Choice) {
    setPendingChoice(choice);
    onClose();
  }

  function openCopy() {
    duplicate.mutate(crypto.createUuid(), {
      ...errorToast,
      onSuccess: (copy) => {
        navigation.replace('Story', { storyId: copy.id });
        showToast(t('menu.duplicated'));
      },
    });
  }

  function applyChoice() {
    setPendingChoice(null);
    if (pendingChoice === 'duplicate') openCopy();
    else if (pendingChoice === 'essay' && essayId !== null) navigation.navigate('Essay', { essayId });
    else setActiveChoice(pendingChoice);
  }

  return (
    <>
      <Sheet visible={visible} title={t('menu.title')} onClose={onClose} onHidden={applyChoice}>
        <RowGroup footer={isEditable ? undefined : t('menu.finishedHint')}>
          {isEditable && <Row icon={PenLine} label={t('details.action')} onPress={() => selectChoice('details')} />}
          {isEditable && (
            <Row
              icon={Languages}
              label={t(translation ? 'translation.remove' : 'translation.add')}
              description={translation ? languageNames[translation.language] : undefined}
              disabledReason={offlineReason}
              onPress={() => selectChoice(translation ? 'removeTranslation' : 'addTranslation')}
            />
          )}
          <Row
            icon={Copy}
            label={t('menu.duplicate')}
            disabledReason={offlineReason}
            onPress={() => selectChoice('duplicate')}
          />
          {essayId !== null && (
            <Row
              icon={BookOpenText}
              label={t('fromEssay.openEssay')}
              description={storytellerName ?? undefined}
              onPress={() => selectChoice('essay')}
            />
          )}
        </RowGroup>
      </Sheet>
      <Sheet
        visible={activeChoice === 'details'}
        title={t('details.action')}
        onClose={closeChoice}
        footer={<Button label={t('common:done')} onPress={closeChoice} />}
      >
        <BookDetailFields story={story} />
      </Sheet>
      <AddTranslationSheet story={story} visible={activeChoice === 'addTranslation'} onClose={closeChoice} />
      <ConfirmDialog
        destructive
        visible={activeChoice === 'removeTranslation'}
        title={t('translation.remove')}
        message={t('translation.removeMessage')}
        confirmLabel={t('common:remove')}
        loading={removeTranslation.isPending}
        onConfirm={() => removeTranslation.mutate(undefined, { ...errorToast, onSettled: closeChoice })}
        onClose={closeChoice}
      />
    </>
  );
}

import { limits, type Schemas } from '@dotori/api-types';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, toApiError, useOfflineReason } from '../../../api';
import { Button, ErrorNotice, RowGroup, Screen, Section, useAnnouncement } from '../../../components';
import { useDevice } from '../../../device';
import { useAppNavigation } from '../../../routes';
import { ChildPicker } from '../../children';
import { DictationField } from '../../dictation';
import { AddPhotoRow } from '../../photos';
import { useCreateStory } from '../queries';
import { useLengthError } from '../useLengthError';
import { GuestPicker } from './GuestPicker';
import { MoodPicker } from './MoodPicker';
import { StyleRow } from './StyleRow';
import { useStoryDraft } from './useStoryDraft';

export interface StoryFormProps {
  title: string;
  profiles: [Schemas['Child'], ...Schemas['Child'][]];
  initialChildId?: string;
  /** The memory to retell, which takes the place of the idea. */
  essay?: { id: string; summary: ReactNode };
}

export function StoryForm({ title, profiles, initialChildId, essay }: StoryFormProps) {
  const { t } = useTranslation('stories');
  const { crypto, haptics } = useDevice();
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const draft = useStoryDraft(profiles, initialChildId);
  // One id for every attempt, so that a request whose response was lost makes no second story.
  const [storyId] = useState(() => crypto.createUuid());
  const createStory = useCreateStory(storyId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const ideaError = useLengthError(essay ? '' : draft.idea, limits.ideaMaxLength);
  const moodError = isSubmitted && !draft.mood ? t('form.moodRequired') : undefined;
  useAnnouncement(moodError);

  function openStory(retryAfterSeconds?: number) {
    if (!essay) draft.markSent();
    navigation.replace('Story', { storyId, retryAfterSeconds });
  }

  function submitDraft() {
    setIsSubmitted(true);
    const request = draft.toRequest();
    if (!request || ideaError) {
      haptics.play('error');
      return;
    }
    createStory.mutate(essay ? { ...request, idea: '', essayId: essay.id } : request, {
      onSuccess: () => openStory(),
      onError: (error) => {
        // A busy server keeps the story as a draft, whose screen shows the wait.
        if (hasErrorCode(error, 'generation_busy')) openStory(toApiError(error).retryAfterSeconds);
      },
    });
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={createStory.error} />
          <Button
            icon={Sparkles}
            label={t('form.generate')}
            loading={createStory.isPending}
            disabledReason={offlineReason ?? moodError}
            onPress={submitDraft}
          />
        </>
      }
    >
      {essay?.summary}
      <ChildPicker
        profiles={profiles}
        selectedId={draft.child.id}
        onSelect={draft.selectChild}
        onAdd={() => navigation.navigate('ChildForm')}
      />
      <MoodPicker childName={draft.child.name} selectedMood={draft.mood} onSelect={draft.setMood} />
      {!essay && (
        <Section title={t('form.idea')}>
          <DictationField
            label={t('form.idea')}
            labelHidden
            placeholder={t('form.ideaPlaceholder')}
            defaultValue={draft.idea}
            language={draft.language}
            characterLimit={limits.ideaMaxLength}
            error={ideaError}
            onChangeText={(idea) => void draft.setIdea(idea)}
          />
        </Section>
      )}
      <RowGroup>
        <AddPhotoRow childId={draft.child.id} photoId={draft.photoId} onChange={draft.setPhotoId} />
        <StyleRow
          artStyle={draft.artStyle}
          language={draft.language}
          onChangeArtStyle={(artStyle) => void draft.setArtStyle(artStyle)}
          onChangeLanguage={(language) => void draft.setLanguage(language)}
        />
      </RowGroup>
      <GuestPicker guests={draft.guests} selectedKeys={draft.guestKeys} onChange={draft.setGuestKeys} />
    </Screen>
  );
}

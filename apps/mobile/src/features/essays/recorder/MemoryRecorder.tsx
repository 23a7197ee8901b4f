import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DiscardChangesDialog, Notice, Row, RowGroup, Screen, TextSizeButton } from '../../../components';
import { languageNames } from '../../../locales';
import { useAppNavigation } from '../../../routes';
import type { Essay } from '../essay';
import { useClips } from '../useClips';
import { useTopicTitle } from '../useTopicTitle';
import { ClipCard } from './ClipCard';
import { getEssayCapacity } from './essayCapacity';
import { EssayDetailsSheet } from './EssayDetailsSheet';
import { MicrophoneDenied } from './MicrophoneDenied';
import { QuestionCard } from './QuestionCard';
import { RecorderPanel } from './RecorderPanel';
import { RecordingControls } from './RecordingControls';
import { TypeMemorySheet } from './TypeMemorySheet';
import { useClipRecorder } from './useClipRecorder';
import { useMemoryDraft } from './useMemoryDraft';
import { useQuestion } from './useQuestion';
import { WriteEssayFooter } from './WriteEssayFooter';

export function MemoryRecorder({ essay }: { essay: Essay }) {
  const { t } = useTranslation('essays');
  const navigation = useAppNavigation();
  const getTopicTitle = useTopicTitle();
  const clips = useClips(essay);
  const { question, followUpQuestions, chooseQuestion, skipQuestion } = useQuestion(essay, clips);
  const { recording, isBusy, outcome, isMicrophoneDenied, startRecording } = useClipRecorder(essay.id);
  const [draft, setDraft] = useMemoryDraft(essay.id);
  const [openSheet, setOpenSheet] = useState<'typing' | 'details' | null>(draft === '' ? null : 'typing');
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);

  const capacity = getEssayCapacity(essay.transcriptWordCount, clips.length);
  const canAddClip = capacity !== 'full' || isBusy;
  const openTyping = () => setOpenSheet('typing');
  const closeSheet = () => setOpenSheet(null);
  const startNextEssay = () => navigation.push('NewEssay', { storytellerName: essay.storytellerName });

  function askFollowUpQuestion(text: string) {
    chooseQuestion(text);
    scrollView.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      senior
      scrollRef={scrollView}
      title={getTopicTitle(essay.topic) ?? t('recorder.title')}
      headerRight={<TextSizeButton />}
      footer={
        recording ? (
          <RecordingControls recording={recording} />
        ) : (
          <WriteEssayFooter essay={essay} clips={clips} canType={canAddClip} onType={openTyping} />
        )
      }
    >
      {capacity !== 'available' && !isBusy && (
        <Notice
          tone="info"
          title={t(`capacity.${capacity}`)}
          message={t('capacity.message')}
          action={{ label: t('capacity.action'), onPress: startNextEssay }}
        />
      )}
      {canAddClip && (
        <QuestionCard
          question={question}
          language={essay.language}
          isLocked={isBusy}
          onSkip={skipQuestion}
          onChoose={chooseQuestion}
        >
          {isMicrophoneDenied ? (
            <MicrophoneDenied onType={openTyping} />
          ) : (
            <RecorderPanel
              recording={recording}
              isBusy={isBusy}
              outcome={outcome}
              onStart={() => startRecording(question)}
            />
          )}
        </QuestionCard>
      )}
      {canAddClip && !isBusy && followUpQuestions.length > 0 && (
        <RowGroup title={t('question.followUp')}>
          {followUpQuestions.map((text) => (
            <Row
              key={text}
              icon={MessageCircle}
              label={text}
              language={essay.language}
              onPress={() => askFollowUpQuestion(text)}
            />
          ))}
        </RowGroup>
      )}
      {clips.map((clip) => (
        <ClipCard key={clip.id} essay={essay} clips={clips} clip={clip} isLocked={isBusy} />
      ))}
      <RowGroup title={t('details.title')}>
        <Row
          icon={UserPen}
          label={essay.storytellerName}
          value={languageNames[essay.language]}
          disabled={isBusy || essay.status === 'generating'}
          onPress={() => setOpenSheet('details')}
        />
      </RowGroup>
      <TypeMemorySheet
        essay={essay}
        question={question}
        draft={draft}
        visible={openSheet === 'typing'}
        onChangeDraft={setDraft}
        onClose={closeSheet}
      />
      <EssayDetailsSheet essay={essay} visible={openSheet === 'details'} onClose={closeSheet} />
      <DiscardChangesDialog hasChanges={recording !== null} wording={t('recorder.leave', { returnObjects: true })} />
    </Screen>
  );
}

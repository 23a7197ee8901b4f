import History from 'lucide-react-native/icons/history';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../api';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  Notice,
  Screen,
  Text,
  TextSizeButton,
  useAnnouncement,
} from '../../../components';
import { useAppNavigation } from '../../../routes';
import { useSyncedText } from '../../../sync';
import { SyncIssue } from '../../unsentWork';
import { getEssayRecord, type Essay } from '../essay';
import { essayTextEdit } from '../operations';
import { useEssayWriting } from '../useEssayWriting';
import { EssayComparison } from './EssayComparison';
import { EssayTabs, type EssayTab } from './EssayTabs';
import { EssayTextFields } from './EssayTextFields';
import { EssayToolbar, type EssayAction } from './EssayToolbar';
import { PictureBookList } from './PictureBookList';
import { findTextError } from './textRules';
import { useEssayFinishing } from './useEssayFinishing';
import { usePictureBookAction } from './usePictureBookAction';
import { VersionsSheet } from './VersionsSheet';

function useEssayField(essay: Essay, field: 'title' | 'body') {
  const serverField = { text: essay[field], revision: essay.revision };
  return useSyncedText(essayTextEdit, getEssayRecord(essay.id), { essayId: essay.id, field }, serverField);
}

export function EssayEditor({ essay }: { essay: Essay }) {
  const { t } = useTranslation(['essays', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<EssayTab>('essay');
  const [isShowingVersions, setIsShowingVersions] = useState(false);
  const title = useEssayField(essay, 'title');
  const body = useEssayField(essay, 'body');
  const writing = useEssayWriting(essay, t('editor.refine'));
  const finishing = useEssayFinishing(essay);
  // The editor replaces the progress ring without a navigation, which a screen reader would not notice.
  const [initialTitle] = useState(essay.title);
  useAnnouncement(initialTitle);

  const textError = findTextError('title', title.text) ?? findTextError('body', body.text);
  // The notice is above the text, which can be many screens long, so the footer points to it.
  const hasConflict = title.status === 'conflict' || body.status === 'conflict';
  const blockingError = hasConflict ? 'editor.conflict' : textError;
  const disabledReason = isOnline ? blockingError && t(blockingError) : t('editor.offline');
  const actions: EssayAction[] = [
    {
      label: t('editor.recordMore.action'),
      description: t('editor.recordMore.description'),
      icon: Mic,
      onPress: () => navigation.navigate('MemoryRecorder', { essayId: essay.id }),
    },
    {
      label: t('versions.title'),
      description: t('versions.description'),
      icon: History,
      requiresConnection: true,
      onPress: () => setIsShowingVersions(true),
    },
    usePictureBookAction(essay.id),
  ];

  return (
    <Screen
      senior
      title={t('editor.title')}
      headerRight={<TextSizeButton />}
      footer={
        <>
          <ErrorNotice error={finishing.error ?? writing.error} />
          {disabledReason !== null && (
            <Text variant="caption" color="textMuted" align="center">
              {disabledReason}
            </Text>
          )}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('editor.refine')}
              disabled={!isOnline || hasConflict || finishing.isPending}
              loading={writing.isPending}
              onPress={writing.requestWriting}
            />
            <Button
              label={t('finish.action')}
              disabled={disabledReason !== null || writing.isPending}
              loading={finishing.isPending}
              onPress={finishing.requestFinish}
            />
          </ButtonRow>
        </>
      }
    >
      <EssayTabs value={tab} onChange={setTab} />
      <SyncIssue item={title.item} language={essay.language} />
      <SyncIssue item={body.item} language={essay.language} />
      {essay.failureReason !== null && (
        <Notice tone="warning" title={t('failure.refineTitle')} message={t('failure.refineMessage')} />
      )}
      {essay.hasTranscriptChanges && <Notice tone="info" message={t('editor.transcriptChanged')} />}
      {tab === 'essay' ? (
        <>
          <EssayToolbar essayId={essay.id} actions={actions} />
          <EssayTextFields title={title} body={body} language={essay.language} />
          <PictureBookList essayId={essay.id} />
        </>
      ) : (
        <EssayComparison essay={essay} />
      )}
      <VersionsSheet essay={essay} visible={isShowingVersions} onClose={() => setIsShowingVersions(false)} />
      {writing.dialog}
      {finishing.dialog}
    </Screen>
  );
}

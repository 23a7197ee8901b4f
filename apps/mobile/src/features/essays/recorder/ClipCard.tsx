import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ErrorNotice, Notice, Text } from '../../../components';
import { useSyncedText } from '../../../sync';
import { spacing } from '../../../theme';
import { SyncIssue } from '../../unsentWork';
import { isClipInProgress, type Clip } from '../clips';
import { getEssayRecord, type Essay } from '../essay';
import { transcriptEdit } from '../operations';
import { useRetryTranscription } from '../queries';
import { ClipHeader } from './ClipHeader';
import { ClipSheet } from './ClipSheet';
import { useTranscriptPreview } from './useTranscriptPreview';

interface ClipCardProps {
  essay: Essay;
  clips: Clip[];
  clip: Clip;
  isLocked: boolean;
}

export function ClipCard({ essay, clips, clip, isLocked }: ClipCardProps) {
  const { t } = useTranslation(['essays', 'common']);
  const [isEditing, setIsEditing] = useState(false);
  const number = clips.indexOf(clip) + 1;
  const transcript = useSyncedText(
    transcriptEdit,
    getEssayRecord(essay.id),
    { essayId: essay.id, clipId: clip.id },
    { text: clip.transcript, revision: clip.revision },
  );
  const retry = useRetryTranscription(essay.id);
  // The recognizer takes one file at a time, and none during a recording.
  const needsPreview = isClipInProgress(clip) && clip === clips.at(-1) && !isLocked;
  const preview = useTranscriptPreview(needsPreview ? clip.audioKey : null, essay.language);
  const isFailed = clip.state === 'failed' && transcript.text === '';
  const editLabelKey = isClipInProgress(clip) && clip.audioKey !== null ? 'clip.arrange' : 'clip.edit';

  return (
    <Card role="group" aria-label={t('clip.title', { number })} style={styles.card}>
      <ClipHeader clip={clip} number={number} isLocked={isLocked} />
      {transcript.text !== '' && (
        <Text language={essay.language} numberOfLines={3}>
          {transcript.text}
        </Text>
      )}
      {preview !== '' && (
        <View>
          <Text variant="captionLabel" color="textMuted">
            {t('clip.preview')}
          </Text>
          <Text color="textMuted" language={essay.language} numberOfLines={3}>
            {preview}
          </Text>
        </View>
      )}
      {isFailed && (
        <Notice
          tone="warning"
          title={t(`clip.failure.${clip.failureReason ?? 'timeout'}`)}
          message={t('clip.failureHint')}
        />
      )}
      <ErrorNotice error={retry.error} />
      <SyncIssue item={clip.creationItem ?? transcript.item} language={essay.language} />
      {clip.state !== 'refused' && (
        <View style={styles.actions}>
          {isFailed && (
            <Button
              variant="secondary"
              size="small"
              icon={RotateCw}
              label={t('common:retry')}
              loading={retry.isPending}
              onPress={() => retry.mutate(clip.id)}
            />
          )}
          <Button
            variant="text"
            icon={Pencil}
            label={t(isFailed ? 'clip.typeInstead' : editLabelKey)}
            disabled={isLocked}
            onPress={() => setIsEditing(true)}
          />
        </View>
      )}
      <ClipSheet
        essay={essay}
        clips={clips}
        clip={clip}
        transcript={transcript}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  actions: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -spacing.sm,
  },
});

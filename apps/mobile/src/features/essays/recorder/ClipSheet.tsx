import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, Notice, Sheet, Text } from '../../../components';
import type { SyncedText } from '../../../sync';
import { spacing } from '../../../theme';
import { isClipInProgress, type Clip } from '../clips';
import type { Essay } from '../essay';
import { useClipActions } from '../useClips';
import { MemoryField } from './MemoryField';

const SMALL_BUTTON = { variant: 'secondary', size: 'small' } as const;

interface ClipSheetProps {
  essay: Essay;
  clips: Clip[];
  clip: Clip;
  transcript: SyncedText;
  visible: boolean;
  onClose: () => void;
}

export function ClipSheet({ essay, clips, clip, transcript, visible, onClose }: ClipSheetProps) {
  const { t } = useTranslation(['essays', 'common']);
  const { moveClip, deleteClip } = useClipActions(essay.id);
  const [deletionStep, setDeletionStep] = useState<'none' | 'closingSheet' | 'confirming'>('none');
  const index = clips.indexOf(clip);
  const number = index + 1;
  const isAwaitingTranscript = clip.audioKey !== null && isClipInProgress(clip);

  function moveAndClose(offset: -1 | 1) {
    moveClip(clips, index, offset);
    onClose();
  }

  function requestDeletion() {
    setDeletionStep('closingSheet');
    onClose();
  }

  return (
    <>
      <Sheet
        visible={visible}
        title={t('clip.title', { number })}
        onClose={onClose}
        onHidden={() => setDeletionStep((step) => (step === 'closingSheet' ? 'confirming' : step))}
        footer={<Button label={t('common:done')} onPress={onClose} />}
      >
        <View style={styles.actions}>
          {index > 0 && (
            <Button {...SMALL_BUTTON} icon={ArrowUp} label={t('clip.moveUp')} onPress={() => moveAndClose(-1)} />
          )}
          {number < clips.length && (
            <Button {...SMALL_BUTTON} icon={ArrowDown} label={t('clip.moveDown')} onPress={() => moveAndClose(1)} />
          )}
          <Button {...SMALL_BUTTON} icon={Trash} label={t('clip.delete.action')} onPress={requestDeletion} />
        </View>
        {clip.question !== null && (
          <Text color="textMuted" language={essay.language}>
            {clip.question}
          </Text>
        )}
        {isAwaitingTranscript ? (
          <Notice tone="info" message={t('clip.awaitingTranscript')} />
        ) : (
          <MemoryField
            key={transcript.inputKey}
            label={t('clip.transcript')}
            language={essay.language}
            text={transcript.text}
            onChangeText={transcript.setText}
          />
        )}
      </Sheet>
      <ConfirmDialog
        visible={deletionStep === 'confirming'}
        title={t('clip.delete.title', { number })}
        message={t(clip.audioKey === null ? 'clip.delete.typedMessage' : 'clip.delete.recordedMessage')}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={() => deleteClip(clip)}
        onClose={() => setDeletionStep('none')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

import { limits } from '@dotori/api-types';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api';
import { Button, ButtonRow, ErrorNotice, Text, useChangeAnnouncement } from '../../../components';
import { useAppNavigation } from '../../../routes';
import { colors, radius, spacing } from '../../../theme';
import { isClipInProgress, type Clip } from '../clips';
import type { Essay } from '../essay';
import { useEssayWriting } from '../useEssayWriting';

interface WriteEssayFooterProps {
  essay: Essay;
  clips: Clip[];
  canType: boolean;
  onType: () => void;
}

export function WriteEssayFooter({ essay, clips, canType, onType }: WriteEssayFooterProps) {
  const { t } = useTranslation('essays');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const label = t(essay.body === '' ? 'write.action' : 'editor.refine');
  const writing = useEssayWriting(essay, label, () => navigation.popTo('Essay', { essayId: essay.id }));
  // Clips that are not transcribed yet may well supply the missing words.
  const isTooShort = essay.transcriptWordCount < limits.essayMinWords && !clips.some(isClipInProgress);

  return (
    <>
      <ErrorNotice error={writing.error} />
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('write.offline')}
        </Text>
      )}
      {isOnline && isTooShort && <WordProgress wordCount={essay.transcriptWordCount} hasClips={clips.length > 0} />}
      <ButtonRow>
        <Button variant="secondary" icon={Keyboard} label={t('typing.action')} disabled={!canType} onPress={onType} />
        <Button
          label={label}
          disabled={!isOnline || isTooShort}
          loading={writing.isPending}
          onPress={writing.requestWriting}
        />
      </ButtonRow>
      {writing.dialog}
    </>
  );
}

function WordProgress({ wordCount, hasClips }: { wordCount: number; hasClips: boolean }) {
  const { t } = useTranslation('essays');
  const minimum = limits.essayMinWords;
  const message = hasClips ? t('write.tooShort', { wordCount, minimum }) : t('write.empty');
  useChangeAnnouncement(message);
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="textMuted" align="center">
        {message}
      </Text>
      {hasClips && (
        <View aria-hidden style={styles.track}>
          <View style={[styles.fill, { width: `${(wordCount / minimum) * 100}%` }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  track: { backgroundColor: colors.mutedFill, borderRadius: radius.pill, height: spacing.sm, overflow: 'hidden' },
  fill: { backgroundColor: colors.accent, borderRadius: radius.pill, height: '100%' },
});

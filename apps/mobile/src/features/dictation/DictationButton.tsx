import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Text, useAnnouncement } from '../../components';
import { useDevice, type RecognizedSegment } from '../../device';
import type { Language } from '../../locales';
import { colors, spacing } from '../../theme';
import { useDictation } from './useDictation';

interface DictationButtonProps {
  language: Language;
  onSegment: (segment: RecognizedSegment) => void;
}

/** Renders nothing where the phone cannot recognize `language` without a network service. */
export function DictationButton({ language, onSegment }: DictationButtonProps) {
  const { t } = useTranslation(['dictation', 'common']);
  const { settingsLauncher } = useDevice();
  const { isAvailable, state, interimText, startListening, stopListening } = useDictation(language, onSegment);
  const isListening = state === 'listening';
  const problem = state === 'denied' || state === 'failed' ? t(state) : null;
  useAnnouncement(problem);
  if (!isAvailable) return null;

  return (
    <View style={styles.row}>
      {isListening && (
        <Text
          variant="caption"
          color="link"
          language={interimText ? language : undefined}
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.status}
        >
          {interimText || t('listening')}
        </Text>
      )}
      {problem && (
        <View style={[styles.status, styles.problem]}>
          <Text role="alert" variant="caption" color="danger" align="right">
            {problem}
          </Text>
          {state === 'denied' && (
            <Button
              variant="text"
              size="small"
              label={t('common:openSettings')}
              onPress={() => void settingsLauncher.openAppSettings()}
            />
          )}
        </View>
      )}
      <IconButton
        variant="tinted"
        icon={isListening ? Square : Mic}
        color={isListening ? 'onPrimary' : undefined}
        label={t(isListening ? 'stop' : 'start')}
        onPress={isListening ? stopListening : () => void startListening()}
        style={isListening && styles.listeningButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.sm, justifyContent: 'flex-end' },
  status: { flexShrink: 1 },
  problem: { alignItems: 'flex-end' },
  listeningButton: { backgroundColor: colors.primary },
});

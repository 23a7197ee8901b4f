import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMediaPlayback } from '../../api';
import { Card, ErrorNotice, IconButton, Text } from '../../components';
import { formatDuration } from '../../locales';
import { useSyncQueue, type SyncItem } from '../../sync';
import { spacing } from '../../theme';
import { SyncIssue } from './SyncIssue';

export function UnsentItemCard({ item }: { item: SyncItem }) {
  const { t } = useTranslation('unsentWork');
  const content = useSyncQueue().getContent(item);

  return (
    <Card style={styles.card}>
      {content?.type === 'audio' ? (
        <RecordingPreview {...content} />
      ) : (
        <View>
          <Text variant="captionLabel" color="textMuted">
            {t(item.record.type === 'story' ? 'storyText' : 'essayText')}
          </Text>
          <Text numberOfLines={6}>{content?.text || t('emptyText')}</Text>
        </View>
      )}
      <SyncIssue item={item} />
    </Card>
  );
}

function RecordingPreview({ mediaKey, durationSeconds }: { mediaKey: string; durationSeconds: number }) {
  const { t } = useTranslation('unsentWork');
  const { isPlaying, toggle, error } = useMediaPlayback(mediaKey);
  return (
    <>
      <View style={styles.recording}>
        <IconButton
          variant="tinted"
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'pause' : 'play')}
          onPress={toggle}
        />
        <Text variant="label" style={styles.label}>
          {durationSeconds > 0 ? `${t('recording')} · ${formatDuration(durationSeconds)}` : t('recording')}
        </Text>
      </View>
      <ErrorNotice error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  recording: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});

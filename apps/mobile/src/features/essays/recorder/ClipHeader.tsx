import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMediaPlayback } from '../../../api';
import { ErrorNotice, IconButton, Text, useCaptionIconSize, useChangeAnnouncement } from '../../../components';
import { formatDuration } from '../../../locales';
import { colors, radius, spacing, useSizeMode } from '../../../theme';
import type { Clip } from '../clips';

const stateMarks = {
  unsent: { icon: Smartphone, color: 'warning' },
  refused: { icon: CircleAlert, color: 'danger' },
  transcribing: { icon: PenLine, color: 'textMuted' },
  failed: { icon: CircleAlert, color: 'danger' },
  ready: { icon: Check, color: 'success' },
} as const;

interface ClipHeaderProps {
  clip: Clip;
  /** Starts at 1. */
  number: number;
  /** True during a recording, which playback would disturb. */
  isLocked: boolean;
}

export function ClipHeader(props: ClipHeaderProps) {
  const { touchTarget } = useSizeMode();
  const { audioKey } = props.clip;
  if (audioKey !== null) return <RecordedClipHeader {...props} audioKey={audioKey} />;
  return (
    <View style={styles.header}>
      <View style={[styles.typedMark, { height: touchTarget, width: touchTarget }]}>
        <Keyboard color={colors.textMuted} size={26} />
      </View>
      <ClipTitle {...props} />
    </View>
  );
}

function RecordedClipHeader({ audioKey, ...props }: ClipHeaderProps & { audioKey: string }) {
  const { t } = useTranslation('essays');
  const { isPlaying, isLoading, error, toggle } = useMediaPlayback(audioKey);
  return (
    <>
      <View style={styles.header}>
        <IconButton
          variant="tinted"
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'clip.pause' : 'clip.play', { number: props.number })}
          disabled={props.isLocked || isLoading}
          onPress={toggle}
        />
        <ClipTitle {...props} />
      </View>
      <ErrorNotice error={error} />
    </>
  );
}

function ClipTitle({ clip, number }: ClipHeaderProps) {
  const { t } = useTranslation('essays');
  const { icon: StateIcon, color } = stateMarks[clip.state];
  const iconSize = useCaptionIconSize();
  const title = t('clip.title', { number });
  const stateLabel = t(`clip.state.${clip.state}`);
  // Without the title, since deleting or moving one clip renumbers the others.
  useChangeAnnouncement(stateLabel);
  return (
    <View accessible style={styles.titles}>
      <Text variant="label">{clip.durationSec > 0 ? `${title} · ${formatDuration(clip.durationSec)}` : title}</Text>
      <View style={styles.state}>
        <StateIcon color={colors[color]} size={iconSize} />
        <Text variant="caption" color={color} style={styles.stateText}>
          {stateLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  typedMark: {
    alignItems: 'center',
    backgroundColor: colors.mutedFill,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
  titles: { flex: 1 },
  state: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  stateText: { flexShrink: 1 },
});

import BookOpen from 'lucide-react-native/icons/book-open';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Text, Touchable } from '../../../components';
import { colors, radius, spacing } from '../../../theme';
import type { Narrator } from '../playback/narrator';

/** Stored audio loads within the delay, so the status does not flash between pages, also under reduced motion. */
const DELAYED_FADE = FadeIn.delay(400).reduceMotion(ReduceMotion.Never);

export interface ModeProps {
  narrator: Narrator;
  isSilent: boolean;
  onChangeSilent: (isSilent: boolean) => void;
}

/** Says which voice is reading, and switches between listening and reading silently. */
export function ModeBar({ narrator, isSilent, onChangeSilent }: ModeProps) {
  const { t } = useTranslation('narration');
  const isLoading = useStore(narrator.store, (state) => state.phase === 'loading');
  const isDeviceVoice = useStore(narrator.store, (state) => state.source === 'device') && !isSilent;
  const ModeIcon = isSilent ? Volume2 : BookOpen;

  return (
    <View style={styles.bar}>
      {(isLoading || isDeviceVoice) && (
        <Animated.View entering={DELAYED_FADE} style={styles.status}>
          {isLoading && <ActivityIndicator aria-hidden color={colors.nightTextMuted} size="small" />}
          <Text variant="caption" color="nightTextMuted" numberOfLines={2} style={styles.statusText}>
            {t(isLoading ? 'player.preparingVoice' : 'player.deviceVoice')}
          </Text>
        </Animated.View>
      )}
      <Touchable hitSlop={spacing.sm} onPress={() => onChangeSilent(!isSilent)} style={styles.toggle}>
        <ModeIcon color={colors.nightText} size={16} />
        <Text variant="captionLabel" color="nightText">
          {t(isSilent ? 'player.readToMe' : 'player.readByMyself')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, justifyContent: 'flex-end' },
  status: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: spacing.sm },
  statusText: { flexShrink: 1 },
  toggle: {
    alignItems: 'center',
    backgroundColor: colors.nightSurface,
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: spacing.md,
  },
});

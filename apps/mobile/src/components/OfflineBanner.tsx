import { useQueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline, useIsServerUnreachable } from '../api';
import { colors, radius, spacing, useIsCompact } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useChangeAnnouncement } from './useAnnouncement';

/** Shows while the phone is offline or the server cannot be reached. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isServerUnreachable = useIsServerUnreachable();
  const isCompact = useIsCompact();
  const isMessageVisible = !(isOnline && isCompact);
  const isVisible = !isOnline || isServerUnreachable;
  const title = isOnline ? t('offline.unreachableTitle') : t('offline.title');
  useChangeAnnouncement(isVisible ? title : null);
  if (!isVisible) return null;

  return (
    <View style={[styles.banner, style]}>
      <View accessible role="status" style={styles.status}>
        <CloudOff color={colors.warning} size={18} />
        <View style={styles.texts}>
          <Text variant="captionLabel" color="warning" style={styles.text}>
            {title}
          </Text>
          {isMessageVisible && (
            <Text variant="caption" color="warning" style={styles.text}>
              {t('offline.message')}
            </Text>
          )}
        </View>
      </View>
      {isOnline && (
        <Touchable hitSlop={spacing.lg} onPress={() => void queryClient.refetchQueries({ type: 'active' })}>
          <Text variant="captionLabel" color="link">
            {t('offline.reconnect')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.warningTint,
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  status: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: spacing.sm },
  texts: { columnGap: spacing.xs, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  text: { flexShrink: 1 },
});

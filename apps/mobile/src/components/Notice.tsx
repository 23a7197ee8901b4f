import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing, tones, useIsWide, useSizeMode, type Tone } from '../theme';
import { Button } from './Button';
import type { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const toneIcons: Record<Tone, Icon> = { info: Info, success: BadgeCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: Icon;
  action?: { label: string; onPress: () => void };
  /** Screen readers speak the title, or else the message, when it appears. Defaults to true for a problem. */
  announced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone,
  title,
  message,
  icon,
  action,
  announced = tone === 'danger' || tone === 'warning',
  style,
}: NoticeProps) {
  const { isSenior } = useSizeMode();
  const isWide = useIsWide();
  const { text: color, background } = tones[tone];
  const ToneIcon = icon ?? toneIcons[tone];
  useAnnouncement(announced ? (title ?? message) : null);

  return (
    <View style={[styles.notice, isWide && styles.wideNotice, { backgroundColor: colors[background] }, style]}>
      <View accessible role={tone === 'danger' ? 'alert' : 'status'} style={[styles.body, isWide && styles.fill]}>
        <ToneIcon color={colors[color]} size={isSenior ? 24 : 20} />
        <View style={styles.fill}>
          {title ? (
            <Text variant="captionLabel" color={color}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={color}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="secondary" size="small" {...action} style={!isWide && styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.md, gap: spacing.sm, padding: spacing.md },
  wideNotice: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg },
  body: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: spacing.xxxl },
});

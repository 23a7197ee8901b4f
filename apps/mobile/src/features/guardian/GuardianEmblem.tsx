import { StyleSheet, View } from 'react-native';

import type { Icon } from '../../components';
import { Mascot } from '../../sprites';
import { colors, layout, radius, spacing, useSizeClassValue } from '../../theme';

/** In sprite pixels. */
const FRAME_SIZE = 38;
const BADGE_SIZE = 14;

/** The mascot with a badge that shows what it guards. */
export function GuardianEmblem({ icon: BadgeIcon }: { icon: Icon }) {
  const scale = useSizeClassValue({ compact: 2, regular: 3, wide: 5 });
  const badgeSize = BADGE_SIZE * scale;
  return (
    <View aria-hidden style={[styles.artFrame, { height: FRAME_SIZE * scale, width: FRAME_SIZE * scale }]}>
      <Mascot scale={scale} />
      <View style={[styles.badge, { height: badgeSize, width: badgeSize }]}>
        <BadgeIcon color={colors.text} size={badgeSize / 2} strokeWidth={2.25} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artFrame: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.highlight,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    borderWidth: layout.outlineWidth,
    bottom: 0,
    justifyContent: 'center',
    position: 'absolute',
    right: -spacing.xs,
  },
});

import { StyleSheet, View } from 'react-native';

import type { Icon } from '../../components';
import { Mascot } from '../../sprites';
import { colors, layout, radius } from '../../theme';

/** The mascot with a badge that shows what it guards. */
export function GuardianEmblem({ icon: BadgeIcon }: { icon: Icon }) {
  return (
    <View aria-hidden style={styles.artFrame}>
      <Mascot scale={3} />
      <View style={styles.badge}>
        <BadgeIcon color={colors.text} size={20} strokeWidth={2.25} />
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
    height: 112,
    justifyContent: 'center',
    width: 112,
  },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.highlight,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    borderWidth: layout.outlineWidth,
    bottom: 0,
    height: 40,
    justifyContent: 'center',
    position: 'absolute',
    right: -4,
    width: 40,
  },
});

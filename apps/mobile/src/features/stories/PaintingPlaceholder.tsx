import { LinearGradient } from 'expo-linear-gradient';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, spacing } from '../../theme';

const STROKE_DEGREES = 24;

/** Fills its parent with blank paper and a moving brush, in place of an illustration that is being painted. */
export function PaintingPlaceholder({ iconSize, children }: { iconSize: number; children?: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  const angle = useSharedValue(0);
  const brushStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  useEffect(() => {
    if (!isMotionReduced) angle.set(withRepeat(withTiming(-STROKE_DEGREES, { duration: 700 }), -1, true));
  }, [angle, isMotionReduced]);

  return (
    <LinearGradient
      colors={[colors.primaryTint, colors.surface, colors.primaryTint]}
      start={{ x: 0, y: 0.3 }}
      end={{ x: 1, y: 0.7 }}
      style={styles.paper}
    >
      <Animated.View style={brushStyle}>
        <Paintbrush size={iconSize} color={colors.link} />
      </Animated.View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  paper: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radius as radii, spacing } from '../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A block in the shape of content that is loading. With no size it stands for a line of text. */
export function Skeleton({ width, aspectRatio, height = aspectRatio ? undefined : 16, radius, style }: SkeletonProps) {
  return <View style={[styles.block, { width, height, aspectRatio, borderRadius: radius ?? radii.md }, style]} />;
}

const LINE_WIDTHS = ['100%', '94%', '98%', '60%', '100%', '88%'] as const;

/** A heading and two paragraphs that are loading. */
export function ProseSkeleton() {
  return (
    <View style={styles.layout}>
      <Skeleton width="70%" height={32} />
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} width={width} height={20} />
      ))}
    </View>
  );
}

/** Pulses a layout of skeletons, and is announced as one loading indicator. */
export function LoadingState({ children, style }: { children?: ReactNode; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[styles.layout, style, pulseStyle]}>
      {children ?? (
        <>
          <Skeleton height={160} />
          <Skeleton width="60%" height={24} />
          <Skeleton />
          <Skeleton width="80%" />
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.mutedFill },
  layout: { gap: spacing.lg },
});

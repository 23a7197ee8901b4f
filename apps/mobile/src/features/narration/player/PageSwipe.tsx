import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const TURN_DISTANCE = 56;
/** The page trails the finger, since no neighboring page is drawn beside it. */
const DRAG_FACTOR = 0.3;

interface PageSwipeProps {
  onNext: () => void;
  onPrevious: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PageSwipe({ onNext, onPrevious, style, children }: PageSwipeProps) {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const gesture = usePanGesture({
    testID: 'page-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      offset.set(translationX * DRAG_FACTOR);
    },
    onDeactivate: ({ translationX }) => {
      offset.set(withTiming(0));
      if (Math.abs(translationX) >= TURN_DISTANCE) scheduleOnRN(translationX < 0 ? onNext : onPrevious);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.page, style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});

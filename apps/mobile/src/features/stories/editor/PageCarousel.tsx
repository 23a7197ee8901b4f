import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { layout, spacing } from '../../../theme';
import { getSwipeTarget } from './swipe';

/** The neighbors show in this margin. */
const SIDE_MARGIN = spacing.xxl;
const PAGE_GAP = spacing.sm;
/** How much narrower a neighbor is than the current page, in points. */
const NEIGHBOR_SHRINK = 20;
const TURN_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };

interface PageCarouselProps {
  pageCount: number;
  currentIndex: number;
  /** False while the user types, when a horizontal drag moves the caret. */
  isSwipeEnabled: boolean;
  onChangeIndex: (index: number) => void;
  renderPage: (index: number) => ReactNode;
}

export function PageCarousel({
  pageCount,
  currentIndex,
  isSwipeEnabled,
  onChangeIndex,
  renderPage,
}: PageCarouselProps) {
  const [width, setWidth] = useState(0);
  const stride = Math.max(width - 2 * SIDE_MARGIN + PAGE_GAP, NEIGHBOR_SHRINK);
  // On a tablet the neighbors extend past the content column, to the screen's edges.
  const bleed = Math.max(useWindowDimensions().width - layout.maxContentWidth, 0) / 2;
  // In pages: 1.5 is halfway between the second and the third.
  const position = useSharedValue(currentIndex);

  useEffect(() => {
    position.set(withTiming(currentIndex, TURN_TIMING));
  }, [currentIndex, position]);

  const pan = usePanGesture({
    testID: 'page-swipe',
    enabled: isSwipeEnabled,
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onUpdate: ({ translationX }) => {
      position.set(Math.min(Math.max(currentIndex - translationX / stride, -0.1), pageCount - 0.9));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      const targetIndex = getSwipeTarget({ currentIndex, pageCount, stride, translationX, velocityX });
      position.set(withTiming(targetIndex, TURN_TIMING));
      scheduleOnRN(onChangeIndex, targetIndex);
    },
  });

  return (
    <View style={[styles.clip, { marginHorizontal: -bleed, paddingHorizontal: bleed }]}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.viewport}
        >
          {Array.from({ length: pageCount }, (_, index) => (
            <Slide
              key={index}
              index={index}
              isCurrent={index === currentIndex}
              position={position}
              stride={stride}
              isMeasured={width > 0}
            >
              {renderPage(index)}
            </Slide>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

interface SlideProps {
  index: number;
  isCurrent: boolean;
  isMeasured: boolean;
  position: SharedValue<number>;
  stride: number;
  children: ReactNode;
}

function Slide({ index, isCurrent, isMeasured, position, stride, children }: SlideProps) {
  const slideStyle = useAnimatedStyle(() => {
    const offset = index - position.get();
    const distance = Math.min(Math.abs(offset), 1);
    return {
      opacity: 1 - distance / 2,
      transform: [{ translateX: offset * stride }, { scale: 1 - (distance * NEIGHBOR_SHRINK) / stride }],
    };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.slide, !isCurrent && styles.inactive, slideStyle]}>
      {(isCurrent || isMeasured) && children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  viewport: { flex: 1 },
  slide: { position: 'absolute', top: 0, bottom: spacing.xs, left: SIDE_MARGIN, right: SIDE_MARGIN },
  inactive: { pointerEvents: 'none' },
});

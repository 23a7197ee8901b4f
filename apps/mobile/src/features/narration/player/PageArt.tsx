import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, useIsCompact, useIsLandscape, useIsWide } from '../../../theme';

/** The pictures are square; a wider frame would crop their subjects. */
const MAX_ASPECT_RATIO = 1.45;
const HEADER_SHADE_HEIGHT = 104;

const { night } = colors;

function useArtSize(isShort: boolean): { width: number; height: number } {
  const window = useWindowDimensions();
  const isCompact = useIsCompact();
  const isWide = useIsWide();
  const phoneShare = isCompact || isShort ? 0.41 : 0.49;
  const share = isWide ? 0.58 : phoneShare;
  const height = Math.min(window.width * 1.1, window.height * share);
  return { height, width: Math.min(window.width, height * MAX_ASPECT_RATIO) };
}

interface PageArtProps {
  pageKey: string;
  /** Leaves more of the screen to the text. */
  isShort: boolean;
  children: ReactNode;
}

/** The page's picture. It darkens behind the header, so that the title stays legible, and fades into the text below. */
export function PageArt({ pageKey, isShort, children }: PageArtProps) {
  const insets = useSafeAreaInsets();
  const size = useArtSize(isShort);
  const isLandscape = useIsLandscape();
  const picture = (
    <Animated.View key={pageKey} entering={FadeIn.duration(450)} style={StyleSheet.absoluteFill}>
      {children}
    </Animated.View>
  );

  // In landscape it stands beside the text and below the header, so it needs no shades.
  if (isLandscape) return <View style={styles.sideFrame}>{picture}</View>;
  return (
    <View style={[styles.frame, size]}>
      {picture}
      <LinearGradient
        colors={[`${night}D9`, `${night}A6`, `${night}33`, `${night}00`]}
        locations={[0, 0.42, 0.76, 1]}
        style={[styles.shade, { height: insets.top + HEADER_SHADE_HEIGHT, top: 0 }]}
      />
      <LinearGradient
        colors={[`${night}00`, `${night}40`, `${night}CC`, night]}
        style={[styles.shade, styles.bottomShade]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden' },
  sideFrame: { borderRadius: radius.lg, flex: 1, overflow: 'hidden' },
  shade: { left: 0, position: 'absolute', right: 0 },
  bottomShade: { bottom: -1, height: '13%' },
});

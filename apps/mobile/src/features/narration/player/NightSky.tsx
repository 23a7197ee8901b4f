import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, spacing } from '../../../theme';

const HEADER_HEIGHT = 56;
const MOONLIGHT = '#FCEFC0';
const STARS = 'M40 110h.1M96 52h.1M150 96h.1M228 40h.1M286 104h.1M352 64h.1M378 104h.1M66 214h.1M334 250h.1M28 286h.1';

/** The picture of a page that has no illustration. `children` stand beside the moon, below the header. */
export function NightSky({ children }: { children?: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={[colors.night, '#5C68A4']} style={[styles.sky, { paddingTop: insets.top + HEADER_HEIGHT }]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 400 400"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d={STARS} stroke={MOONLIGHT} strokeWidth={3} strokeLinecap="round" />
        <Circle cx={356} cy={176} r={46} fill={MOONLIGHT} opacity={0.09} />
        <Circle cx={356} cy={176} r={34} fill={MOONLIGHT} opacity={0.15} />
        <Circle cx={356} cy={176} r={23} fill={MOONLIGHT} />
        <Path d="M0 310C90 270 160 280 230 312S350 326 400 300V400H0z" fill="#38527A" />
        <Path d="M0 352C90 334 160 338 230 350S350 356 400 340V400H0z" fill="#2C4C5A" />
      </Svg>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xxl },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MediaImage } from '../api';
import type { Language } from '../locales';
import { Scene, type SceneName } from '../scenes';
import { Mascot } from '../sprites';
import { countCharacters } from '../text';
import { clothColors, colors, radius, spacing, surfaces, type Tone } from '../theme';
import { Badge } from './Badge';
import { Text } from './Text';

export const COVER_ASPECT_RATIO = 0.9;
/** A longer title is stamped in smaller type. */
const SHORT_TITLE_MAX_LENGTH = 20;

const fallbackScenes = ['rocket', 'cottage', 'moonRabbit', 'moonDinosaur'] as const satisfies SceneName[];

interface CoverProps {
  /** The record's id. It picks the scene or the cloth, so that a book always looks the same. */
  seed: string;
  badge?: string;
  badgeTone?: Tone;
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
}

/** A picture book: its illustration, or a painted scene while it has none. */
export function PictureCover({ imageKey, ...coverProps }: CoverProps & { imageKey: string | null }) {
  return (
    <BookBinding {...coverProps}>
      {imageKey === null ? (
        <Scene name={pickBySeed(fallbackScenes, coverProps.seed)} />
      ) : (
        <MediaImage mediaKey={imageKey} alt="" fallback={<Mascot scale={2} />} style={styles.picture} />
      )}
    </BookBinding>
  );
}

/** An essay or a life book: cloth with a stamped title. */
export function ClothCover({ title, language, ...coverProps }: CoverProps & { title: string; language: Language }) {
  const [width, setWidth] = useState(0);
  const fontRatio = getTitleFontRatio(title, language);
  const fontSize = Math.min(Math.max(Math.round(width * fontRatio), 8), 28);
  return (
    <BookBinding {...coverProps}>
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.cloth, { backgroundColor: pickBySeed(clothColors, coverProps.seed) }]}
      >
        <View style={[styles.stampLine, styles.outerStamp]}>
          <View style={[styles.stampLine, styles.innerStamp]}>
            <Text
              role="none"
              variant="heading"
              color="nightText"
              language={language}
              align="center"
              numberOfLines={4}
              allowFontScaling={false}
              style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
            >
              {title}
            </Text>
          </View>
        </View>
      </View>
    </BookBinding>
  );
}

/** A screen reader reads only the badge, so the control that holds a cover must also hold its title. */
export function BookBinding({
  badge,
  badgeTone,
  aspectRatio,
  style,
  children,
}: Omit<CoverProps, 'seed'> & { children: ReactNode }) {
  return (
    <View style={[styles.binding, { aspectRatio: aspectRatio ?? COVER_ASPECT_RATIO }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {children}
      </View>
      <View style={styles.spine} />
      {badge ? <Badge label={badge} tone={badgeTone} style={styles.badge} /> : null}
    </View>
  );
}

/** Returns the font size as a fraction of the cover's width. CJK characters are wider than Latin letters. */
function getTitleFontRatio(title: string, language: Language): number {
  if (countCharacters(title) > SHORT_TITLE_MAX_LENGTH) return 0.09;
  return language === 'en' ? 0.115 : 0.1;
}

function pickBySeed<Item>(items: readonly [Item, ...Item[]], seed: string): Item {
  const checksum = Array.from(seed).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return items[checksum % items.length] ?? items[0];
}

const styles = StyleSheet.create({
  binding: {
    ...surfaces.raised,
    backgroundColor: colors.primaryTint,
    borderBottomLeftRadius: radius.sm / 2,
    borderTopLeftRadius: radius.sm / 2,
    overflow: 'hidden',
  },
  spine: {
    backgroundColor: 'rgba(0, 0, 0, 0.14)',
    borderRightColor: 'rgba(255, 255, 255, 0.35)',
    borderRightWidth: 1,
    bottom: 0,
    left: 0,
    position: 'absolute',
    top: 0,
    width: '7%',
  },
  badge: { left: '11%', maxWidth: '85%', position: 'absolute', top: spacing.sm },
  picture: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  cloth: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  stampLine: { borderColor: 'rgba(255, 236, 190, 0.85)', borderWidth: 1 },
  outerStamp: { marginLeft: '12%', marginRight: '6%', padding: 2 },
  innerStamp: { paddingHorizontal: 2, paddingVertical: '9%' },
});

import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Text } from '../../../components';
import { preventKanaWordBreaks } from '../../../text';
import { colors, layout, spacing, useIsWide } from '../../../theme';
import type { Narrator } from '../playback/narrator';
import { selectPage } from '../playback/narratorState';
import { splitSentences } from '../text/splitSentences';

/** Scrolls a page that is taller than its viewport along with the voice, until the user scrolls it. */
function useFollowingScroll({ store }: Narrator) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const [isFollowing, setIsFollowing] = useState(true);
  const step = viewportHeight / 3;
  const targetY = useStore(store, ({ pageProgress }) => {
    if (step === 0 || textHeight <= viewportHeight) return 0;
    return Math.max(0, Math.floor((pageProgress * textHeight) / step) - 1) * step;
  });

  useEffect(() => {
    if (isFollowing) scrollRef.current?.scrollTo({ y: targetY, animated: !isMotionReduced });
  }, [isFollowing, isMotionReduced, targetY]);

  return { scrollRef, setViewportHeight, setTextHeight, stopFollowing: () => setIsFollowing(false) };
}

/** The page, with what is being read highlighted: all of it for server audio, one sentence for the device voice. */
export function PageText({ narrator, isSilent }: { narrator: Narrator; isSilent: boolean }) {
  const page = useStore(narrator.store, selectPage);
  const source = useStore(narrator.store, (state) => (isSilent ? null : state.source));
  const sentenceIndex = useStore(narrator.store, (state) => state.sentenceIndex);
  const { scrollRef, setViewportHeight, setTextHeight, stopFollowing } = useFollowingScroll(narrator);
  const isWide = useIsWide();
  if (page === undefined) return null;

  const displayText = preventKanaWordBreaks(page.text);
  const segments = source === 'device' ? splitSentences(displayText) : [displayText];
  const highlightedIndex = source && { server: 0, device: sentenceIndex }[source];

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      indicatorStyle="white"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onScrollBeginDrag={stopFollowing}
      contentContainerStyle={styles.content}
    >
      <View onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}>
        <Text
          aria-label={displayText === page.text ? undefined : page.text}
          variant="book"
          language={page.language}
          color={source === 'device' ? 'nightTextMuted' : 'nightText'}
          style={isWide && styles.wideText}
        >
          {segments.map((segment, index) =>
            index === highlightedIndex ? (
              <Text key={index} testID="highlighted-text" color="nightText" style={styles.highlight}>
                {segment}
              </Text>
            ) : (
              segment
            ),
          )}
        </Text>
      </View>
      {page.parallelPassage && (
        <Text language={page.parallelPassage.language} color="nightTextMuted">
          {page.parallelPassage.text}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingBottom: spacing.xl,
    paddingHorizontal: layout.gutter + spacing.xs,
    paddingTop: spacing.sm,
  },
  wideText: { fontSize: 28, lineHeight: 44 },
  highlight: { backgroundColor: `${colors.highlight}2E` },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components';
import { colors, radius, useIsWide } from '../../../theme';
import { PageThumbnail } from '../PageThumbnail';
import type { StoryPage } from '../story';

interface ThumbnailStripProps {
  slots: (StoryPage | null)[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

export function ThumbnailStrip({ slots, currentIndex, onSelect }: ThumbnailStripProps) {
  const { t } = useTranslation('stories');
  const isWide = useIsWide();
  return (
    <View role="tablist" aria-label={t('page.list')} style={styles.strip}>
      {slots.map((page, index) => (
        <Touchable
          key={index}
          role="tab"
          aria-label={t('page.label', { number: index + 1 })}
          aria-selected={index === currentIndex}
          onPress={() => onSelect(index)}
          style={[styles.tab, isWide && styles.wideTab]}
        >
          <View style={[styles.thumbnail, index === currentIndex && styles.current]}>
            <PageThumbnail page={page} index={index} size="small" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'center' },
  tab: { flex: 1, maxWidth: 50, height: 52, justifyContent: 'center', paddingHorizontal: 3 },
  wideTab: { maxWidth: 76, height: 80 },
  thumbnail: { aspectRatio: 1, borderRadius: radius.sm, backgroundColor: colors.mutedFill, overflow: 'hidden' },
  current: { margin: -3, borderWidth: 3, borderColor: colors.primary, borderRadius: radius.md },
});

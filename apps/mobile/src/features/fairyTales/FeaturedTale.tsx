import dayjs from 'dayjs';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Card, Text } from '../../components';
import { useLanguage } from '../../locales';
import { colors, radius, spacing, useIsCompact, useIsWide, useSizeClassValue } from '../../theme';
import { useListeningPositions } from '../narration';
import { fairyTales, findTale } from './catalog';
import { TaleScene } from './TaleScene';

/** The latest unfinished tale, or else a suggestion that changes daily. */
export function FeaturedTale({ onOpen }: { onOpen: (taleId: string) => void }) {
  const { t } = useTranslation(['fairyTales', 'narration']);
  const language = useLanguage();
  const isCompact = useIsCompact();
  const isWide = useIsWide();
  const artStyle = useSizeClassValue<ViewStyle>({
    compact: styles.compactArt,
    regular: styles.art,
    wide: styles.wideArt,
  });
  const [suggestedTale] = useState(() => fairyTales[dayjs().date() % fairyTales.length]);
  const position = useListeningPositions().positions.find(({ bookId }) => findTale(bookId) !== undefined);
  const tale = position ? findTale(position.bookId) : suggestedTale;
  if (tale === undefined) return null;

  const { title, origin, pages } = tale.editions[language];
  const heading = t(position ? 'continueListening' : 'tonight');
  const detail = position
    ? t('narration:player.pageOf', { page: position.pageIndex + 1, pageCount: pages.length })
    : origin;

  return (
    <Card
      variant="raised"
      padded={false}
      backgroundColor={colors.night}
      aria-label={`${heading}, ${title}, ${detail}`}
      onPress={() => onOpen(tale.id)}
      style={!isCompact && styles.row}
    >
      <View style={artStyle}>
        <TaleScene tale={tale} pageIndex={position?.pageIndex ?? tale.coverPageIndex} framing="cover" />
      </View>
      <View style={[styles.texts, !isCompact && styles.fill, isWide && styles.wideTexts]}>
        <Text variant="captionLabel" color="highlight">
          {heading}
        </Text>
        <Text role="none" variant={isWide ? 'title' : 'heading'} color="nightText">
          {title}
        </Text>
        <View style={styles.footer}>
          <Text variant="caption" color="nightTextMuted" style={styles.detail}>
            {detail}
          </Text>
          <View style={[styles.playMark, isWide && styles.widePlayMark]}>
            <Play color={colors.night} fill={colors.night} size={isWide ? 28 : 18} />
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 144 },
  art: { maxWidth: 176, width: '40%' },
  compactArt: { aspectRatio: 1.5 },
  wideArt: { aspectRatio: 1.15, width: '50%' },
  texts: { gap: spacing.xs, padding: spacing.md, paddingLeft: spacing.lg },
  wideTexts: { gap: spacing.sm, padding: spacing.xxl, paddingLeft: spacing.xxxl },
  fill: { flex: 1 },
  footer: { alignItems: 'flex-end', flexDirection: 'row', flexGrow: 1, gap: spacing.sm },
  detail: { flex: 1 },
  playMark: {
    alignItems: 'center',
    backgroundColor: colors.highlight,
    borderRadius: radius.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
  widePlayMark: { height: 64, width: 64 },
});

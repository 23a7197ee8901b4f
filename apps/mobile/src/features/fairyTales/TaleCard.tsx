import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BookBinding, Text, Touchable } from '../../components';
import { useLanguage } from '../../locales';
import { spacing } from '../../theme';
import { estimateListeningMinutes } from '../narration';
import { toNarratedBook, type FairyTale } from './catalog';
import { DownloadButton } from './DownloadButton';
import { TaleScene } from './TaleScene';

interface TaleCardProps {
  tale: FairyTale;
  onOpen: (taleId: string) => void;
  style: StyleProp<ViewStyle>;
}

export function TaleCard({ tale, onOpen, style }: TaleCardProps) {
  const { t } = useTranslation('fairyTales');
  const language = useLanguage();
  const book = toNarratedBook(tale, language);
  const { origin } = tale.editions[language];
  const length = t('length', { minutes: estimateListeningMinutes(book.pages), pageCount: book.pages.length });

  return (
    <View style={style}>
      <Touchable aria-label={`${book.title}, ${origin}, ${length}`} onPress={() => onOpen(tale.id)}>
        <BookBinding style={styles.cover}>
          <TaleScene tale={tale} pageIndex={tale.coverPageIndex} framing="cover" />
        </BookBinding>
        <Text variant="label">{book.title}</Text>
        <Text variant="caption" color="textMuted">
          {origin}
        </Text>
        <Text variant="caption" color="textMuted">
          {length}
        </Text>
      </Touchable>
      <View style={styles.download}>
        <DownloadButton book={book} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { marginBottom: spacing.sm },
  download: { position: 'absolute', right: 0, top: 0 },
});

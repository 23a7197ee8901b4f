import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimit, ScreenHeader, Text } from '../../../components';
import { spacing } from '../../../theme';
import type { NarratedBook } from '../book';

export function PlayerHeader({ book, pageIndex }: { book: NarratedBook; pageIndex: number }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Screen readers get the page from the progress bar.
  const counter = (
    <Text aria-hidden variant="label" color="nightText" language="en" style={styles.counter}>
      {`${pageIndex + 1} / ${book.pages.length}`}
    </Text>
  );
  return (
    <View style={[styles.header, { left: insets.left, right: insets.right, top: insets.top }]}>
      <FontScaleLimit>
        <ScreenHeader
          night
          title={book.title || t('untitled')}
          titleLanguage={book.titleLanguage}
          headerRight={counter}
        />
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', zIndex: 1 },
  counter: { paddingHorizontal: spacing.md },
});

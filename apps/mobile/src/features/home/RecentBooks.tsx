import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, ErrorNotice, LoadingState, Section, Text } from '../../components';
import { useAppNavigation } from '../../routes';
import { spacing, useIsWide } from '../../theme';
import { BookShelf, BookShelfSkeleton, useCoverPrefetch, useLibrary } from '../library';

export function RecentBooks() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { data: items, error, refetch } = useLibrary();
  useCoverPrefetch(items);

  return (
    <Section
      title={t('library.title')}
      action={{ label: t('library.seeAll'), onPress: () => navigation.navigate('Tabs', { screen: 'Library' }) }}
      style={styles.section}
    >
      {items && items.length > 0 && <BookShelf items={items} />}
      {items?.length === 0 && (
        <Card variant="dashed" style={[styles.firstBook, isWide && styles.wideFirstBook]}>
          <Text color="textMuted" align="center">
            {t('firstBook.message')}
          </Text>
          <Button
            label={t('firstBook.action')}
            icon={Sparkles}
            onPress={() => navigation.navigate('NewStory')}
            style={isWide && styles.wideAction}
          />
        </Card>
      )}
      {!items && <ErrorNotice error={error} onRetry={() => void refetch()} />}
      {!items && !error && (
        <LoadingState>
          <BookShelfSkeleton />
        </LoadingState>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  firstBook: { gap: spacing.md },
  wideFirstBook: { alignItems: 'center', paddingVertical: spacing.xxxl },
  wideAction: { minWidth: 320 },
});

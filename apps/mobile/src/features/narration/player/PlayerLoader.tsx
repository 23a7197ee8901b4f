import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../../api';
import { EmptyState, ErrorState, LoadingState, QueryState, Screen, Skeleton } from '../../../components';
import { useAppNavigation } from '../../../routes';
import { colors, spacing } from '../../../theme';

interface PlayerLoaderProps<Data> {
  query: ComponentProps<typeof QueryState<Data>>['query'];
  hasText: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

/** The player's screen until its record has loaded, and when the record has nothing to read. */
export function PlayerLoader<Data>({ query, hasText, children }: PlayerLoaderProps<Data>) {
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen>
        <ErrorState error={query.error} />
      </Screen>
    );
  }
  if (query.data !== undefined && hasText(query.data)) return children(query.data);
  if (query.data === undefined && (!query.error || query.isFetching)) return <PlayerSkeleton />;
  return (
    <Screen>
      <QueryState query={query}>{() => <NothingToRead />}</QueryState>
    </Screen>
  );
}

function NothingToRead() {
  const { t } = useTranslation('narration');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => navigation.goBack() }}
    />
  );
}

function PlayerSkeleton() {
  return (
    <Screen night scroll={false} offlineBanner={false}>
      <LoadingState>
        <View style={styles.skeleton}>
          <Skeleton aspectRatio={1.2} style={styles.shape} />
          <Skeleton height={22} style={styles.shape} />
          <Skeleton height={22} style={styles.shape} />
          <Skeleton height={22} width="60%" style={styles.shape} />
        </View>
      </LoadingState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  shape: { backgroundColor: colors.nightSurface },
});

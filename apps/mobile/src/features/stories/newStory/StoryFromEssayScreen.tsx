import type { Schemas } from '@dotori/api-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ClothCover, QueryState, Screen, Text } from '../../../components';
import type { ScreenProps } from '../../../routes';
import { colors, spacing, useHasLargeText } from '../../../theme';
import { useEssay } from '../../essays';
import { storyFormSkeleton, StoryFormLoader } from './StoryFormLoader';

export function StoryFromEssayScreen({ route }: ScreenProps<'StoryFromEssay'>) {
  const { t } = useTranslation('stories');
  const query = useEssay(route.params.essayId);
  const essay = query.data;
  if (!essay) {
    return (
      <Screen title={t('fromEssay.title')}>
        <QueryState query={query} skeleton={storyFormSkeleton}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  return (
    <StoryFormLoader title={t('fromEssay.title')} essay={{ id: essay.id, summary: <EssaySummary essay={essay} /> }} />
  );
}

function EssaySummary({ essay }: { essay: Schemas['Essay'] }) {
  const { t } = useTranslation('stories');
  const hasLargeText = useHasLargeText();
  return (
    <Card variant="raised" backgroundColor={colors.successTint} style={styles.card}>
      {!hasLargeText && (
        <ClothCover title={essay.title} language={essay.language} seed={essay.id} style={styles.cover} />
      )}
      <View style={styles.texts}>
        <Text variant="heading" language={essay.language} numberOfLines={2}>
          {essay.title}
        </Text>
        <Text variant="caption">{t('fromEssay.message', { name: essay.storytellerName })}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  cover: { width: 76 },
  texts: { flex: 1, gap: spacing.xs },
});

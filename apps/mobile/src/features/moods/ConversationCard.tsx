import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { Mascot } from '../../sprites';
import { colors, radius, spacing, useHasLargeText } from '../../theme';
import type { Mood } from './report';

/** A question for the guardian to ask the child about the period's top mood. */
export function ConversationCard({ mood }: { mood: Mood }) {
  const { t } = useTranslation('moods');
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.card}>
      {!hasLargeText && <Mascot scale={2} />}
      <View style={styles.texts}>
        <Text role="heading" variant="captionLabel" color="link">
          {t('question.title')}
        </Text>
        <Text>{t(`question.${mood}`)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xs },
});

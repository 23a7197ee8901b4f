import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressRing, Screen, Text } from '../../../components';
import { useAppNavigation } from '../../../routes';
import { spacing } from '../../../theme';
import type { Essay } from '../essay';

export function GeneratingEssay({ essay }: { essay: Essay }) {
  const { t } = useTranslation('essays');
  const navigation = useAppNavigation();
  const { completedSectionCount = 0, sectionCount = 0 } = essay.progress ?? {};
  const label =
    sectionCount > 1
      ? t('generating.section', { number: Math.min(completedSectionCount + 1, sectionCount), total: sectionCount })
      : t('generating.reading');

  return (
    <Screen
      senior
      footer={
        <>
          <Text variant="caption" color="textMuted" align="center">
            {t('generating.canLeave')}
          </Text>
          <Button
            variant="secondary"
            label={t('openLibrary')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
          />
        </>
      }
    >
      <View style={styles.content}>
        {/* Starting and storing count as one step each, so the ring is never empty or full while work remains. */}
        <ProgressRing progress={(completedSectionCount + 1) / (Math.max(sectionCount, 1) + 2)} label={label} />
        <Text variant="title" align="center">
          {t('generating.title')}
        </Text>
        <Text aria-hidden variant="label" color="link" align="center">
          {label}
        </Text>
        <Text color="textMuted" align="center">
          {t('generating.promise')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, justifyContent: 'center', paddingBottom: spacing.xxxl },
});

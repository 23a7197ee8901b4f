import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '../../../components';
import { languageNames } from '../../../locales';
import { colors, spacing } from '../../../theme';
import type { Story, StoryPage } from '../story';
import { pageTranslationEdit } from '../textEdits';
import { PageText } from './PageText';
import { UpdateTranslationButton } from './UpdateTranslationButton';

interface PageTranslationProps {
  storyId: string;
  page: StoryPage;
  translation: NonNullable<Story['translation']>;
  isEditable: boolean;
}

export function PageTranslation({ storyId, page, translation, isEditable }: PageTranslationProps) {
  const { t } = useTranslation('stories');
  const { language, status } = translation;
  const needsUpdate = isEditable && (page.translation?.isOutdated ?? true);
  if (!page.translation && !isEditable) return null;

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Text variant="captionLabel" color="link" language={language}>
          {languageNames[language]}
        </Text>
        {needsUpdate && status === 'pending' && <Badge tone="info" label={t('translation.pending')} />}
        {needsUpdate && status !== 'pending' && (
          <Badge tone="warning" label={t(page.translation ? 'translation.outdated' : 'translation.missing')} />
        )}
      </View>
      {page.translation && (
        <PageText
          operation={pageTranslationEdit}
          storyId={storyId}
          index={page.index}
          serverField={page.translation}
          label={t('translation.textLabel', { number: page.index + 1 })}
          language={language}
          isEditable={isEditable}
        />
      )}
      {needsUpdate && status !== 'pending' && (
        <View style={styles.action}>
          <UpdateTranslationButton
            storyId={storyId}
            language={language}
            isEdited={page.translation?.isEdited ?? false}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.hairline },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
});

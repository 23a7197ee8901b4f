import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorNotice, Screen, Text, TextSizeButton, useToast } from '../../../components';
import { useAppNavigation } from '../../../routes';
import { colors, spacing } from '../../../theme';
import { splitParagraphs, type Essay } from '../essay';
import { useDuplicateEssay } from '../queries';
import { EssayComparison } from './EssayComparison';
import { EssayPageCard } from './EssayPageCard';
import { EssayTabs, type EssayTab } from './EssayTabs';
import { EssayToolbar, type EssayAction } from './EssayToolbar';
import { PictureBookList } from './PictureBookList';
import { usePictureBookAction } from './usePictureBookAction';

export function FinishedEssay({ essay }: { essay: Essay }) {
  const { t } = useTranslation('essays');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const duplication = useDuplicateEssay(essay.id);
  const [tab, setTab] = useState<EssayTab>('essay');

  function openCopy(copy: Essay) {
    navigation.replace('Essay', { essayId: copy.id });
    showToast(t('finished.duplicate.done'), { tone: 'success' });
  }

  const actions: EssayAction[] = [
    usePictureBookAction(essay.id),
    {
      label: t('finished.lifeBook.action'),
      description: t('finished.lifeBook.description'),
      icon: BookOpen,
      requiresConnection: true,
      onPress: () => navigation.navigate('EssayCollectionForm'),
    },
    {
      label: t('finished.duplicate.action'),
      description: t('finished.duplicate.description'),
      icon: Copy,
      requiresConnection: true,
      onPress: () => duplication.mutate(undefined, { onSuccess: openCopy }),
    },
  ];

  return (
    <Screen
      senior
      title={t('editor.title')}
      headerRight={<TextSizeButton />}
      footer={
        <>
          <ErrorNotice error={duplication.error} />
          <Button
            icon={FileText}
            label={t('finished.openPdf')}
            loading={duplication.isPending}
            onPress={() => navigation.navigate('EssayPdf', { essayId: essay.id })}
          />
        </>
      }
    >
      <EssayTabs value={tab} onChange={setTab} />
      {tab === 'essay' ? (
        <>
          <EssayToolbar essayId={essay.id} actions={actions} />
          <EssayPage essay={essay} />
          <PictureBookList essayId={essay.id} />
        </>
      ) : (
        <EssayComparison essay={essay} />
      )}
    </Screen>
  );
}

function EssayPage({ essay: { title, storytellerName, body, language } }: { essay: Essay }) {
  return (
    <EssayPageCard>
      <View style={styles.heading}>
        <Text variant="title" language={language} align="center">
          {title}
        </Text>
        <Text color="textMuted" language={language} align="center">
          {storytellerName}
        </Text>
        <View style={styles.rule} />
      </View>
      {splitParagraphs(body).map((paragraph, index) => (
        <Text key={index} variant="book" language={language} selectable>
          {paragraph}
        </Text>
      ))}
    </EssayPageCard>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingBottom: spacing.xs, paddingTop: spacing.md },
  rule: { alignSelf: 'center', backgroundColor: colors.accent, height: 2, marginTop: spacing.sm, width: 48 },
});

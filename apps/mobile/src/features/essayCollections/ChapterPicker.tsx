import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, FontScaleLimit, IconButton, Row, RowGroup, Section, Text } from '../../components';
import { colors, spacing } from '../../theme';
import { moveItem } from '../essays';
import type { FinishedEssay } from './collection';

interface ChapterPickerProps {
  essays: FinishedEssay[];
  chapters: FinishedEssay[];
  onChange: (chapters: FinishedEssay[]) => void;
}

/** Orders by buttons rather than by dragging, which is hard with an unsteady hand or a screen reader. */
export function ChapterPicker({ essays, chapters, onChange }: ChapterPickerProps) {
  const { t } = useTranslation('essayCollections');
  const otherEssays = essays.filter((essay) => !chapters.includes(essay));

  return (
    <Section title={t('chapters.title')}>
      {chapters.length === 0 && (
        <Card variant="dashed">
          <Text color="textMuted" align="center">
            {t('chapters.empty')}
          </Text>
        </Card>
      )}
      {chapters.map((chapter, index) => {
        const { id, title, language } = chapter;
        return (
          <Card key={id} padded={false}>
            <View style={styles.header}>
              <FontScaleLimit>
                <Text variant="captionLabel" color="link" style={styles.number}>
                  {t('chapterNumber', { number: index + 1 })}
                </Text>
              </FontScaleLimit>
              <IconButton
                icon={ArrowUp}
                label={t('chapters.moveUp', { title })}
                disabled={index === 0}
                onPress={() => onChange(moveItem(chapters, index, -1))}
              />
              <IconButton
                icon={ArrowDown}
                label={t('chapters.moveDown', { title })}
                disabled={index === chapters.length - 1}
                onPress={() => onChange(moveItem(chapters, index, 1))}
              />
              <IconButton
                icon={X}
                label={t('chapters.remove', { title })}
                color="textMuted"
                onPress={() => onChange(chapters.filter((other) => other !== chapter))}
              />
            </View>
            <Text variant="label" language={language} style={styles.title}>
              {title}
            </Text>
          </Card>
        );
      })}
      {otherEssays.length > 0 && (
        <RowGroup title={t('chapters.add')}>
          {otherEssays.map((essay) => (
            <Row
              key={essay.id}
              label={essay.title}
              description={essay.personName}
              language={essay.language}
              trailing={<Plus color={colors.link} size={24} />}
              onPress={() => onChange([...chapters, essay])}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', paddingLeft: spacing.lg },
  number: { flex: 1 },
  title: { marginTop: -spacing.xs, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg, pointerEvents: 'none' },
});

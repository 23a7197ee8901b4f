import { moodValues, type Schemas } from '@dotori/api-types';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Section, Text } from '../../../components';
import { useDevice } from '../../../device';
import { MoodFace } from '../../../sprites';
import { colors, moodTints, radius, spacing, useHasLargeText, useIsWide } from '../../../theme';

type Mood = Schemas['Mood'];

interface MoodPickerProps {
  childName: string;
  selectedMood: Mood | null;
  onSelect: (mood: Mood) => void;
}

export function MoodPicker({ childName, selectedMood, onSelect }: MoodPickerProps) {
  const { t } = useTranslation(['stories', 'common']);
  const { haptics } = useDevice();
  const hasLargeText = useHasLargeText();
  const isWide = useIsWide();
  const question = t('form.moodQuestion', { name: childName });

  function selectMood(mood: Mood) {
    haptics.play('selection');
    onSelect(mood);
  }

  return (
    <Section title={question}>
      <View role="radiogroup" aria-label={question} style={styles.grid}>
        {moodValues.map((mood) => {
          const isSelected = mood === selectedMood;
          return (
            <Card
              key={mood}
              selected={isSelected}
              padded={false}
              backgroundColor={isSelected ? moodTints[mood] : undefined}
              onPress={() => selectMood(mood)}
              style={[styles.tile, isWide && styles.wideTile, { flexBasis: hasLargeText ? '45%' : '30%' }]}
            >
              <MoodFace mood={mood} scale={isWide ? 5 : 3} />
              <Text variant="captionLabel" align="center">
                {t(`common:mood.${mood}`)}
              </Text>
              {isSelected && (
                <View style={styles.check}>
                  <Check size={14} strokeWidth={3} color={colors.surface} />
                </View>
              )}
            </Card>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 100,
    paddingVertical: spacing.xs,
  },
  wideTile: { gap: spacing.sm, paddingVertical: spacing.lg },
  check: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});

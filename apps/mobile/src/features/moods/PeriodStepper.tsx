import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, useChangeAnnouncement } from '../../components';
import { formatDate, useLanguage } from '../../locales';
import { spacing } from '../../theme';
import type { Period } from './period';

interface PeriodStepperProps {
  period: Period;
  isCurrent: boolean;
  onStep: (step: -1 | 1) => void;
}

function usePeriodLabel({ unit, from, to }: Period): string {
  const { t } = useTranslation();
  const language = useLanguage();
  if (unit === 'month') return formatDate(from, language, 'month');
  const format = dayjs(to).isBefore(dayjs(), 'year') ? 'shortWithYear' : 'short';
  return t('range', { from: formatDate(from, language, format), to: formatDate(to, language, format) });
}

export function PeriodStepper({ period, isCurrent, onStep }: PeriodStepperProps) {
  const { t } = useTranslation('moods');
  const label = usePeriodLabel(period);
  useChangeAnnouncement(label);
  return (
    <View style={styles.stepper}>
      <IconButton icon={ChevronLeft} label={t(`period.${period.unit}.previous`)} onPress={() => onStep(-1)} />
      <Text variant="label" align="center" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t(`period.${period.unit}.next`)}
        disabled={isCurrent}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignItems: 'center',
    flexDirection: 'row',
    marginBottom: -spacing.md,
    marginHorizontal: -spacing.md,
    marginTop: spacing.xs,
  },
  label: { flex: 1 },
});

import type { Schemas } from '@dotori/api-types';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, Skeleton, Text } from '../../components';
import { Avatar } from '../../sprites';
import { moodTints, radius, spacing, useIsRowStacked, useIsSmallPhone, useIsWide } from '../../theme';
import { useInterestLabel } from './useInterestLabel';

interface ChildCardProps {
  child: Schemas['Child'];
  onEdit: () => void;
  onNewStory: () => void;
}

export function ChildCard({ child, onEdit, onNewStory }: ChildCardProps) {
  const { t } = useTranslation(['children', 'common']);
  const getInterestLabel = useInterestLabel();
  const isSmallPhone = useIsSmallPhone();
  const isStacked = useIsRowStacked();
  const isWide = useIsWide();
  const { name } = child;
  return (
    <Card variant="raised" style={[styles.card, isWide && styles.wideCard]}>
      <View style={[styles.profile, !isStacked && styles.row, isWide && styles.fill]}>
        <View style={styles.avatar}>
          <Avatar appearance={child.appearance} scale={isSmallPhone ? 2 : 3} />
        </View>
        <View style={styles.details}>
          <Text variant="heading">{name}</Text>
          <Text variant="captionLabel" color="textMuted">
            {t('common:age', { count: child.age })}
          </Text>
          <Text variant="caption" color="textMuted">
            {child.interests.map(getInterestLabel).join('\u00A0· ')}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon={Sparkles}
          label={t('newStory')}
          aria-label={t('newStoryLabel', { name })}
          onPress={onNewStory}
          style={!isWide && styles.fill}
        />
        <IconButton variant="raised" icon={Pencil} label={t('editLabel', { name })} onPress={onEdit} />
      </View>
    </Card>
  );
}

export function ChildCardSkeleton() {
  return (
    <Card style={styles.card}>
      <View style={[styles.profile, styles.row]}>
        <Skeleton width={76} height={76} />
        <View style={[styles.profile, styles.fill]}>
          <Skeleton width="50%" height={20} />
          <Skeleton width="25%" />
          <Skeleton width="75%" />
        </View>
      </View>
      <Skeleton height={52} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  profile: { gap: spacing.md },
  row: { flexDirection: 'row' },
  avatar: { alignSelf: 'flex-start', padding: spacing.sm, borderRadius: radius.md, backgroundColor: moodTints.happy },
  details: { flexShrink: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  fill: { flex: 1 },
});

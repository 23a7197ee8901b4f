import type { Schemas } from '@dotori/api-types';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, Text } from '../../components';
import { Avatar } from '../../sprites';
import { moodTints, radius, spacing } from '../../theme';
import { useInterestLabel } from './useInterestLabel';

interface ChildCardProps {
  child: Schemas['Child'];
  onEdit: () => void;
  onNewStory: () => void;
}

export function ChildCard({ child, onEdit, onNewStory }: ChildCardProps) {
  const { t } = useTranslation(['children', 'common']);
  const getInterestLabel = useInterestLabel();
  const { name } = child;
  return (
    <Card variant="raised" style={styles.card}>
      <View style={styles.profile}>
        <View style={styles.avatar}>
          <Avatar appearance={child.appearance} scale={3} />
        </View>
        <View style={styles.details}>
          <Text variant="heading">{name}</Text>
          <Text variant="captionLabel" color="textMuted">
            {t('common:age', { count: child.age })}
          </Text>
          <Text variant="caption" color="textMuted">
            {child.interests.map(getInterestLabel).join(' · ')}
          </Text>
        </View>
        <IconButton icon={Pencil} label={t('editLabel', { name })} onPress={onEdit} />
      </View>
      <Button
        variant="secondary"
        icon={Sparkles}
        label={t('newStory')}
        aria-label={t('newStoryLabel', { name })}
        onPress={onNewStory}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  profile: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  avatar: { padding: spacing.sm, borderRadius: radius.md, backgroundColor: moodTints.happy },
  details: { flex: 1, gap: 2 },
});

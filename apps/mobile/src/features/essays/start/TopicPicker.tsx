import Hammer from 'lucide-react-native/icons/hammer';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Text, type Icon } from '../../../components';
import { colors, moodTints, radius, spacing, useSizeMode } from '../../../theme';
import { topics, type Topic } from '../questions';

const MIN_TILE_WIDTH = 150;

const topicArt: Record<Topic | 'none', { icon: Icon; tint: string }> = {
  childhood: { icon: Sprout, tint: moodTints.calm },
  family: { icon: Users, tint: moodTints.angry },
  work: { icon: Hammer, tint: moodTints.sad },
  love: { icon: Heart, tint: moodTints.excited },
  places: { icon: MapPin, tint: moodTints.scared },
  lessons: { icon: Lightbulb, tint: moodTints.happy },
  none: { icon: MessageCircle, tint: colors.mutedFill },
};

interface TopicPickerProps {
  value: string | null;
  onChange: (topic: Topic | null) => void;
}

export function TopicPicker({ value, onChange }: TopicPickerProps) {
  const { t } = useTranslation(['essays', 'common']);
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale * useSizeMode().textScale;

  return (
    <View role="radiogroup" aria-label={t('details.topic')} style={styles.grid}>
      {[...topics, null].map((topic) => {
        const { icon: TopicIcon, tint } = topicArt[topic ?? 'none'];
        return (
          <Card
            key={topic ?? 'none'}
            padded={false}
            selected={topic === value}
            onPress={() => onChange(topic)}
            style={[styles.tile, { flexBasis: minWidth }]}
          >
            <View style={[styles.icon, { backgroundColor: tint }]}>
              <TopicIcon color={colors.text} size={22} />
            </View>
            <Text variant="label" style={styles.label}>
              {topic === null ? t('details.noTopic') : t(`common:topic.${topic}`)}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: 64,
    padding: spacing.sm,
  },
  icon: { alignItems: 'center', borderRadius: radius.pill, height: 40, justifyContent: 'center', width: 40 },
  label: { flex: 1 },
});

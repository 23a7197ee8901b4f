import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../../components';
import { MoodFace } from '../../../sprites';
import { spacing } from '../../../theme';
import type { Story } from '../story';

/** Shows what was asked for, as proof that it is kept. */
export function IdeaSummary({ story }: { story: Story }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <MoodFace mood={story.mood} scale={2} />
      <View style={styles.texts}>
        <Text variant="label">{`${story.childName} · ${t(`mood.${story.mood}`)}`}</Text>
        {story.idea !== '' && (
          <Text color="textMuted" language={story.language}>
            {story.idea}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

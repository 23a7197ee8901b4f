import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { spacing } from '../../theme';

export function FormIntro({ title, message }: { title?: string; message: string }) {
  return (
    <View style={styles.intro}>
      {title !== undefined && (
        <Text variant="heading" align="center">
          {title}
        </Text>
      )}
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignSelf: 'center', gap: spacing.sm, maxWidth: 340 },
});

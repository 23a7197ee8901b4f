import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { spacing, useSizeMode } from '../../theme';

const MAX_WIDTH = 340;

export function FormIntro({ title, message }: { title?: string; message: string }) {
  const { textScale } = useSizeMode();
  return (
    <View style={[styles.intro, { maxWidth: MAX_WIDTH * textScale }]}>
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
  intro: { alignSelf: 'center', gap: spacing.sm },
});

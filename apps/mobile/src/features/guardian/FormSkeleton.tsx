import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components';
import { radius, spacing } from '../../theme';

export function FormSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width={112} height={112} radius={radius.pill} />
      <Skeleton width={180} height={26} />
      <Skeleton width={260} height={44} />
      <Skeleton width={248} height={60} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.xxl },
});

import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MediaImage, useIsOnline } from '../../api';
import { colors } from '../../theme';
import type { Photo } from './queries';

/** A square that is never written to disk, so offline it shows a figure. Its caller supplies the label. */
export function PhotoImage({ photo, style }: { photo: Photo; style?: StyleProp<ViewStyle> }) {
  const isOnline = useIsOnline();
  return (
    <MediaImage
      mediaKey={isOnline ? photo.storageKey : null}
      alt=""
      isCached={false}
      fallback={
        <View style={styles.fallback}>
          <UserRound color={colors.accent} size="45%" strokeWidth={1.5} />
        </View>
      }
      style={[styles.image, style]}
    />
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1, backgroundColor: colors.primaryTint },
  fallback: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});

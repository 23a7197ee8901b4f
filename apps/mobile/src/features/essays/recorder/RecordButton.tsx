import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, layout, radius, spacing, useSizeClassValue } from '../../../theme';

const SHADOW_DEPTH = 5;

interface RecordButtonProps {
  isRecording: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, disabled, onPress }: RecordButtonProps) {
  const { t } = useTranslation('essays');
  const size = useSizeClassValue({ compact: 104, regular: 124, wide: 176 });
  return (
    <View style={styles.halo}>
      <Pressable
        role="button"
        aria-label={t(isRecording ? 'recorder.stop' : 'recorder.record')}
        disabled={disabled}
        hitSlop={spacing.lg}
        onPress={onPress}
        style={({ pressed }) => [
          styles.button,
          { height: size, width: size },
          pressed && styles.pressed,
          disabled && styles.disabled,
        ]}
      >
        {isRecording ? (
          <View style={[styles.stopMark, { width: size * 0.29 }]} />
        ) : (
          <Mic color={colors.onPrimary} size={size * 0.39} />
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { backgroundColor: colors.primaryTint, borderRadius: radius.pill, padding: spacing.lg },
  button: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    borderWidth: layout.outlineWidth,
    boxShadow: `0 ${SHADOW_DEPTH}px 0 ${colors.outline}`,
    justifyContent: 'center',
  },
  pressed: { boxShadow: 'none', transform: [{ translateY: SHADOW_DEPTH }] },
  disabled: { opacity: 0.6 },
  stopMark: { backgroundColor: colors.onPrimary, borderRadius: radius.sm, aspectRatio: 1 },
});

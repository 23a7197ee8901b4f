import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, layout, radius, spacing } from '../../../theme';

const BUTTON_SIZE = 124;
const SHADOW_DEPTH = 5;

interface RecordButtonProps {
  isRecording: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function RecordButton({ isRecording, disabled, onPress }: RecordButtonProps) {
  const { t } = useTranslation('essays');
  return (
    <View style={styles.halo}>
      <Pressable
        role="button"
        aria-label={t(isRecording ? 'recorder.stop' : 'recorder.record')}
        disabled={disabled}
        hitSlop={spacing.lg}
        onPress={onPress}
        style={({ pressed }) => [styles.button, pressed && styles.pressed, disabled && styles.disabled]}
      >
        {isRecording ? <View style={styles.stopMark} /> : <Mic color={colors.onPrimary} size={48} />}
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
    height: BUTTON_SIZE,
    justifyContent: 'center',
    width: BUTTON_SIZE,
  },
  pressed: { boxShadow: 'none', transform: [{ translateY: SHADOW_DEPTH }] },
  disabled: { opacity: 0.6 },
  stopMark: { backgroundColor: colors.onPrimary, borderRadius: radius.sm, height: 36, width: 36 },
});

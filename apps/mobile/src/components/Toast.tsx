import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radius, spacing } from '../theme';
import { FontScaleLimit } from './FontScaleLimit';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a one-button footer. */
const BOTTOM_OFFSET = 88;

interface ToastOptions {
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

type ShowToast = (message: string, options?: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<(ToastOptions & { message: string }) | null>(null);
  const showToast = useCallback<ShowToast>((message, options) => setToast({ message, ...options }), []);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const needsAttention = toast.action !== undefined || toast.tone === 'danger';
    const timer = setTimeout(() => setToast(null), needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const ToneIcon = toast?.tone === 'danger' ? CircleAlert : CircleCheck;
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.frame, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <View style={[styles.toast, toast.tone === 'danger' && styles.danger]}>
            <FontScaleLimit>
              <View accessible role="status" style={styles.body}>
                <ToneIcon color={colors.onPrimary} size={20} />
                <Text color="onPrimary" style={styles.message}>
                  {toast.message}
                </Text>
              </View>
              {toast.action && (
                <Touchable
                  hitSlop={spacing.lg}
                  onPress={() => {
                    setToast(null);
                    toast.action?.onPress();
                  }}
                >
                  <Text variant="label" color="onPrimary" style={styles.action}>
                    {toast.action.label}
                  </Text>
                </Touchable>
              )}
            </FontScaleLimit>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    left: layout.gutter,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: layout.gutter,
  },
  toast: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.lg,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  danger: { backgroundColor: colors.danger },
  body: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.sm, pointerEvents: 'none' },
  message: { flexShrink: 1 },
  action: { textDecorationLine: 'underline' },
});

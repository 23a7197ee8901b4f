import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radius, spacing, surfaces, useIsWide } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface DialogProps extends OverlayProps {
  message?: string;
  actions: ButtonProps[];
  children?: ReactNode;
}

export function Dialog({ message, actions, children, ...overlayProps }: DialogProps) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Overlay {...overlayProps}>
      <View style={[styles.frame, { marginBottom: insets.bottom, marginTop: insets.top }]}>
        <View style={[styles.dialog, isWide && styles.wideDialog]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text variant="heading">{overlayProps.title}</Text>
            {message ? <Text color="textMuted">{message}</Text> : null}
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

interface ConfirmDialogProps extends OverlayProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  error?: string | null;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  error,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const actions: ButtonProps[] = [
    { label: confirmLabel, variant: destructive ? 'danger' : 'primary', loading, onPress: onConfirm },
    { label: cancelLabel ?? t('cancel'), variant: 'secondary', onPress: dialogProps.onClose },
  ];
  return (
    <Dialog {...dialogProps} actions={actions}>
      {error ? <Notice tone="danger" message={error} /> : null}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: layout.gutter, pointerEvents: 'box-none' },
  dialog: { ...surfaces.raised, borderRadius: radius.lg, flexShrink: 1, maxWidth: 400, width: '100%' },
  wideDialog: { maxWidth: 460, padding: spacing.sm },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});

import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type ViewInstance } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../theme';
import { FontScaleLimit } from './FontScaleLimit';

export interface OverlayProps {
  visible: boolean;
  title: string;
  /** The user asked to close it: by the back button, the scrim or the escape gesture. */
  onClose: () => void;
  /** It has left the screen. Open the next modal or navigate here: iOS presents one modal at a time. */
  onHidden?: () => void;
}

/** The modal window and scrim behind a dialog or a sheet. Its content stays above the keyboard. */
export function Overlay({ visible, title, onClose, onHidden, children }: OverlayProps & { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  // A modal unmounts its content once it has left the screen, on every platform; `onDismiss` exists only on iOS.
  const [content, setContent] = useState<ViewInstance | null>(null);
  const wasShown = useRef(false);
  const notifyHidden = useEffectEvent(() => onHidden?.());

  useEffect(() => {
    if (wasShown.current && !content) notifyHidden();
    wasShown.current = content !== null;
  }, [content]);

  return (
    <Modal
      visible={visible}
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View ref={setContent} onAccessibilityEscape={onClose} style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
          {/* The overlay may be rendered by a control in a header or a footer. */}
          <FontScaleLimit enabled={false}>{children}</FontScaleLimit>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  content: { flex: 1 },
});

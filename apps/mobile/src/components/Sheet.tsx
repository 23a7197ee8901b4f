import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radius, spacing, useIsWide } from '../theme';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useScrollOverflow } from './useScrollOverflow';

const SLIDE_DISTANCE = 160;
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

interface SheetProps extends OverlayProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** Attached to the bottom edge on a phone, and a centered card on a tablet. */
export function Sheet({ footer, children, ...overlayProps }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { isOverflowing, scrollProps } = useScrollOverflow();
  const { visible, title, onClose } = overlayProps;
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(visible ? 0 : SLIDE_DISTANCE, SLIDE_TIMING));
  }, [offset, visible]);

  return (
    <Overlay {...overlayProps}>
      <View style={[styles.frame, { paddingTop: insets.top + spacing.xxl }, isWide && styles.wideFrame]}>
        <Animated.View style={[styles.sheet, isWide ? styles.wideSheet : { paddingBottom: insets.bottom }, slideStyle]}>
          <View style={styles.header}>
            <FontScaleLimit>
              <Text variant="heading" style={styles.title}>
                {title}
              </Text>
            </FontScaleLimit>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </View>
          <SheetScrollView {...scrollProps} contentContainerStyle={styles.content}>
            {children}
          </SheetScrollView>
          {footer ? (
            <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>
              <FontScaleLimit>{footer}</FontScaleLimit>
            </View>
          ) : null}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center', paddingBottom: spacing.xxxl },
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    boxShadow: `0 0 0 ${layout.outlineWidth}px ${colors.outline}`,
    flexShrink: 1,
    maxWidth: layout.maxContentWidth,
    width: '100%',
  },
  wideSheet: { borderRadius: radius.lg, maxWidth: layout.maxFormWidth },
  header: { alignItems: 'center', flexDirection: 'row', padding: spacing.sm, paddingLeft: layout.gutter },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, padding: layout.gutter, paddingTop: spacing.xs },
  footer: {
    borderTopColor: 'transparent',
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.sm,
  },
  dividedFooter: { borderTopColor: colors.hairline },
});

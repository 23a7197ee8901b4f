import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, SeniorMode, spacing, useIsLandscape, useIsWide } from '../theme';
import { FontScaleLimit } from './FontScaleLimit';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenStatusBar } from './ScreenStatusBar';
import { useScrollOverflow } from './useScrollOverflow';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the header. `null` removes it. */
  header?: ReactNode;
  /** The primary action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  scroll?: boolean;
  padded?: boolean;
  /** For a short form: on a tablet it gets the footer's width and starts lower. */
  narrow?: boolean;
  senior?: boolean;
  offlineBanner?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  padded = true,
  narrow = false,
  senior = false,
  offlineBanner = true,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isLandscape = useIsLandscape();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, scrollProps } = useScrollOverflow();
  // On a tab's root screen, the tab bar covers the home indicator.
  const bottomInset = headerProps.largeTitle ? 0 : insets.bottom;
  const contentStyle = [
    styles.column,
    styles.content,
    padded && styles.padded,
    padded && isWide && styles.wideContent,
    narrow && isWide && [styles.narrow, !isLandscape && styles.lowered],
  ];
  const backgroundColor = headerProps.night ? colors.night : colors.background;

  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footerBar, { backgroundColor }, isOverflowing && styles.dividedFooterBar]}
    >
      <View style={[styles.column, styles.footer, isWide && styles.wideFooter]}>
        <FontScaleLimit>{footer}</FontScaleLimit>
      </View>
    </View>
  ) : null;

  return (
    <SeniorMode enabled={senior}>
      <View
        style={[
          styles.fill,
          { backgroundColor, paddingBottom: bottomInset, paddingTop: insets.top },
          { paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <ScreenStatusBar style={headerProps.night ? 'light' : 'dark'} />
        <View style={styles.column}>
          <FontScaleLimit>
            {offlineBanner && <OfflineBanner style={styles.banner} />}
            {header === undefined ? <ScreenHeader {...headerProps} /> : header}
          </FontScaleLimit>
        </View>
        {scroll ? (
          <>
            <KeyboardAwareScrollView
              {...scrollProps}
              ref={scrollRef}
              bottomOffset={footerHeight + spacing.xxxl}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[contentStyle, padded && styles.scrollEnd]}
              style={styles.fill}
            >
              {children}
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
          </>
        ) : (
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={[contentStyle, styles.fill]}>{children}</View>
            {footerView}
          </KeyboardAvoidingView>
        )}
      </View>
    </SeniorMode>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', maxWidth: layout.maxContentWidth, width: '100%' },
  banner: { marginHorizontal: layout.gutter, marginTop: spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg },
  padded: { paddingHorizontal: layout.gutter, paddingTop: spacing.xs },
  wideContent: { gap: spacing.xxl, paddingTop: spacing.md },
  narrow: { maxWidth: layout.maxFormWidth },
  lowered: { paddingTop: 96 },
  scrollEnd: { paddingBottom: spacing.xl },
  footerBar: { borderTopColor: 'transparent', borderTopWidth: 1 },
  dividedFooterBar: { borderTopColor: colors.hairline },
  footer: { gap: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: layout.gutter, paddingTop: spacing.sm },
  wideFooter: { maxWidth: layout.maxFormWidth, paddingBottom: spacing.xxl, paddingTop: spacing.md },
});

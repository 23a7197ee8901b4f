import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Language } from '../locales';
import { useAppNavigation } from '../routes';
import { layout, spacing, useSizeMode } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  titleLanguage?: Language;
  /** For a tab's root screen: a large title and no back button. */
  largeTitle?: boolean;
  headerRight?: ReactNode;
  night?: boolean;
}

export function ScreenHeader({ title, titleLanguage, largeTitle, headerRight, night }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { touchTarget } = useSizeMode();
  const [actionsWidth, setActionsWidth] = useState(0);
  const color = night ? 'nightText' : 'text';

  if (largeTitle) {
    return (
      <View style={[styles.bar, styles.largeBar]}>
        <Text variant="title" style={styles.largeTitle}>
          {title}
        </Text>
        {headerRight}
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeft} label={t('back')} color={color} onPress={() => navigation.goBack()} />
      <View style={styles.titleArea}>
        {/* Centers a short title on the screen, and gives way to a long one. */}
        <View style={[styles.spacer, { flexBasis: Math.max(actionsWidth - touchTarget, 0) }]} />
        {title ? (
          <Text
            role="heading"
            variant="label"
            color={color}
            language={titleLanguage}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View
        onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
        style={[styles.actions, { minWidth: touchTarget }]}
      >
        {headerRight}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', minHeight: 56, paddingHorizontal: spacing.xs },
  largeBar: { gap: spacing.md, marginTop: spacing.xs, paddingHorizontal: layout.gutter },
  largeTitle: { flexGrow: 1, flexShrink: 0 },
  titleArea: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  spacer: { flexShrink: 1000 },
  title: { flexShrink: 1 },
  actions: { alignItems: 'center', flexDirection: 'row', justifyContent: 'flex-end', marginRight: spacing.xs },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../components';
import type { TabParamList } from '../routes';
import { TabIcon } from '../sprites';
import { colors, layout, spacing } from '../theme';

const tabNames = { Home: 'home', Library: 'library', Moods: 'moods', Settings: 'settings' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = tabNames[route.name as keyof TabParamList];
          const label = t(`tabs.${name}`);
          const isActive = index === state.index;
          const handlePress = () => {
            // The event scrolls the active tab's list to its top.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              // The label barely scales, so iOS enlarges it on a long press instead.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={handlePress}
              style={styles.tab}
            >
              <TabIcon name={name} isActive={isActive} />
              <Text
                variant="captionLabel"
                color={isActive ? 'link' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderTopColor: colors.outline, borderTopWidth: layout.outlineWidth },
  tabs: { alignSelf: 'center', flexDirection: 'row', maxWidth: layout.maxContentWidth, width: '100%' },
  tab: { alignItems: 'center', flex: 1, paddingVertical: spacing.xs },
  label: { fontSize: 12, lineHeight: 18 },
});

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { Mascot } from '../../sprites';
import { spacing, useIsSmallPhone, useIsWide } from '../../theme';
import { getPartOfDay } from './partOfDay';

export function HomeHeader() {
  const { t } = useTranslation('home');
  const isWide = useIsWide();
  const isSmallPhone = useIsSmallPhone();
  const [partOfDay, setPartOfDay] = useState(() => getPartOfDay(new Date()));
  useFocusEffect(useCallback(() => setPartOfDay(getPartOfDay(new Date())), []));

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {t(`greeting.${partOfDay}`)}
        </Text>
        <Text variant={isSmallPhone ? 'heading' : 'title'}>{t('title')}</Text>
      </View>
      <Mascot scale={isWide ? 3 : 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.md },
  texts: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components';
import { useAppNavigation } from '../../routes';
import { spacing, useHasLargeText, useIsRowStacked } from '../../theme';
import { useChildren } from '../children';
import { UnsentWorkBanner } from '../unsentWork';
import { HomeHeader } from './HomeHeader';
import { ModeTile } from './ModeTile';
import { RecentBooks } from './RecentBooks';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  // Loaded here, so that New Story opens at once, and offline too.
  useChildren();
  const isRowStacked = useIsRowStacked();
  const hasLargeText = useHasLargeText();
  const smallTileProps = hasLargeText ? { aspectRatio: 1.6 } : { aspectRatio: 1.4, style: styles.smallTile };

  return (
    <Screen largeTitle header={null}>
      <HomeHeader />
      <UnsentWorkBanner />
      <ModeTile
        title={t('kids.title')}
        description={t('kids.description')}
        scene="kidsTile"
        aspectRatio={2}
        isTextOverlaid={!isRowStacked}
        onPress={() => navigation.navigate('NewStory')}
      />
      <View style={[styles.smallTiles, !hasLargeText && styles.row]}>
        <ModeTile
          title={t('senior.title')}
          description={t('senior.description')}
          scene="grandmother"
          onPress={() => navigation.navigate('NewEssay')}
          {...smallTileProps}
        />
        <ModeTile
          title={t('fairyTales.title')}
          description={t('fairyTales.description')}
          scene="moonRabbit"
          onPress={() => navigation.navigate('FairyTales')}
          {...smallTileProps}
        />
      </View>
      <RecentBooks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  smallTiles: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  smallTile: { flex: 1 },
});

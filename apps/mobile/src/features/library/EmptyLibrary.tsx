import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components';
import { useAppNavigation } from '../../routes';
import { Scene, type SceneName } from '../../scenes';
import { spacing, surfaces } from '../../theme';

const sampleCovers: { scene: SceneName; rotate: string }[] = [
  { scene: 'grandmother', rotate: '-9deg' },
  { scene: 'moonDinosaur', rotate: '0deg' },
  { scene: 'cottage', rotate: '9deg' },
];

export function EmptyLibrary() {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      art={
        <View style={styles.fan}>
          {sampleCovers.map(({ scene, rotate }, index) => (
            <View key={scene} style={[styles.book, index === 1 && styles.frontBook, { transform: [{ rotate }] }]}>
              <Scene name={scene} />
            </View>
          ))}
        </View>
      }
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), icon: Sparkles, onPress: () => navigation.navigate('NewStory') }}
    />
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'flex-end', flexDirection: 'row', marginBottom: spacing.sm },
  book: { ...surfaces.raised, height: 116, overflow: 'hidden', width: 96 },
  frontBook: { height: 144, marginBottom: spacing.xs, marginHorizontal: -spacing.xxl, width: 120, zIndex: 1 },
});

import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components';
import { useAppNavigation } from '../../routes';
import { Scene, type SceneName } from '../../scenes';
import { spacing, surfaces, useIsWide } from '../../theme';

const sampleCovers: { scene: SceneName; rotate: string }[] = [
  { scene: 'grandmother', rotate: '-9deg' },
  { scene: 'moonDinosaur', rotate: '0deg' },
  { scene: 'cottage', rotate: '9deg' },
];

export function EmptyLibrary() {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  return (
    <EmptyState
      art={
        <View style={[styles.fan, { width: isWide ? 440 : 264 }]}>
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
  book: { ...surfaces.raised, aspectRatio: 5 / 6, overflow: 'hidden', width: '36%' },
  frontBook: { marginBottom: spacing.xs, marginHorizontal: '-9%', width: '46%', zIndex: 1 },
});

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components';
import { useAppNavigation } from '../../routes';
import { colors, spacing } from '../../theme';

export function LifeBookCard() {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  return (
    <Card
      variant="raised"
      backgroundColor={colors.successTint}
      onPress={() => navigation.navigate('EssayCollectionForm')}
      style={styles.card}
    >
      <LibraryBig color={colors.success} size={28} />
      <View style={styles.texts}>
        <Text variant="label">{t('lifeBook.title')}</Text>
        <Text variant="caption" color="success">
          {t('lifeBook.description')}
        </Text>
      </View>
      <ChevronRight color={colors.text} size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});

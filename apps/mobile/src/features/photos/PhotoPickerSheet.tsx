import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Card, Sheet, Text } from '../../components';
import { spacing } from '../../theme';
import { NewPhotoForm } from './NewPhotoForm';
import { PhotoImage } from './PhotoImage';
import type { Photo } from './queries';
import { usePhotoName } from './usePhotoName';

interface PhotoPickerSheetProps {
  visible: boolean;
  childId: string;
  savedPhotos: Photo[];
  photoId: string | null;
  onChoose: (photoId: string | null) => void;
  onClose: () => void;
}

export function PhotoPickerSheet({ visible, childId, savedPhotos, photoId, onChoose, onClose }: PhotoPickerSheetProps) {
  const { t } = useTranslation('photos');
  const getPhotoName = usePhotoName();

  return (
    <Sheet
      visible={visible}
      title={t('picker.title')}
      onClose={onClose}
      footer={<Button variant="text" label={t('picker.skip')} onPress={() => onChoose(null)} />}
    >
      <NewPhotoForm childId={childId} onAdded={({ id }) => onChoose(id)} />
      {savedPhotos.length > 0 && (
        <View role="radiogroup" aria-label={t('picker.saved')} style={styles.saved}>
          <Text variant="captionLabel" color="textMuted">
            {t('picker.saved')}
          </Text>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
            {savedPhotos.map((photo) => (
              <Card
                key={photo.id}
                padded={false}
                selected={photo.id === photoId}
                aria-label={t('photoOf', { name: getPhotoName(photo) })}
                onPress={() => onChoose(photo.id)}
                style={styles.card}
              >
                <PhotoImage photo={photo} />
                <Text variant="captionLabel" align="center" numberOfLines={1} style={styles.name}>
                  {getPhotoName(photo)}
                </Text>
              </Card>
            ))}
          </ScrollView>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  saved: { gap: spacing.sm },
  strip: { gap: spacing.md, paddingBottom: spacing.xs, paddingRight: spacing.xs },
  card: { width: 96 },
  name: { padding: spacing.xs },
});

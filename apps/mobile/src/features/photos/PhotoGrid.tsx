import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { useDescribeError, useIsOnline } from '../../api';
import { Card, ConfirmDialog, IconButton, Skeleton, Text } from '../../components';
import { formatDate, useLanguage } from '../../locales';
import { layout, spacing, useSizeMode } from '../../theme';
import { PhotoImage } from './PhotoImage';
import { useDeletePhoto, type Photo } from './queries';
import { usePhotoName } from './usePhotoName';

const CELL_WIDTH = 190;

function useCellStyle(): StyleProp<ViewStyle> {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = CELL_WIDTH * fontScale * useSizeMode().textScale;
  const columnCount = Math.max(1, Math.round(Math.min(width, layout.maxContentWidth) / cellWidth));
  return [styles.cell, { width: `${100 / columnCount}%` }];
}

export function PhotoGridSkeleton() {
  const cellStyle = useCellStyle();
  return (
    <View style={styles.grid}>
      {[0, 1].map((index) => (
        <View key={index} style={cellStyle}>
          <Skeleton aspectRatio={0.75} />
        </View>
      ))}
    </View>
  );
}

export function PhotoGrid({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation(['photos', 'common']);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const describeError = useDescribeError();
  const getPhotoName = usePhotoName();
  const deletePhoto = useDeletePhoto();
  const [photoIdToDelete, setPhotoIdToDelete] = useState<string | null>(null);
  const cellStyle = useCellStyle();

  const closeDialog = () => {
    setPhotoIdToDelete(null);
    deletePhoto.reset();
  };

  return (
    <View style={styles.grid}>
      {photos.map((photo) => (
        <View key={photo.id} style={cellStyle}>
          <Card variant="raised" padded={false}>
            <View accessible role="img" aria-label={t('photoOf', { name: getPhotoName(photo) })}>
              <PhotoImage photo={photo} />
            </View>
            <View style={styles.caption}>
              <View style={styles.texts}>
                <Text variant="captionLabel" numberOfLines={1}>
                  {getPhotoName(photo)}
                </Text>
                <Text variant="caption" color="textMuted" numberOfLines={1}>
                  {formatDate(photo.createdAt, language, 'short')}
                </Text>
              </View>
              <IconButton
                icon={Trash}
                color="textMuted"
                label={t('deleteOne.label', { name: getPhotoName(photo) })}
                disabled={!isOnline}
                onPress={() => setPhotoIdToDelete(photo.id)}
              />
            </View>
          </Card>
        </View>
      ))}
      <ConfirmDialog
        visible={photoIdToDelete !== null}
        title={t('deleteOne.title')}
        message={t('deleteOne.message')}
        confirmLabel={t('common:delete')}
        destructive
        loading={deletePhoto.isPending}
        error={deletePhoto.error && describeError(deletePhoto.error).message}
        onConfirm={() => {
          if (photoIdToDelete !== null) deletePhoto.mutate(photoIdToDelete, { onSuccess: closeDialog });
        }}
        onClose={closeDialog}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm },
  cell: { padding: spacing.sm },
  caption: { alignItems: 'center', flexDirection: 'row', paddingLeft: spacing.md, paddingVertical: spacing.xs },
  texts: { flex: 1 },
});

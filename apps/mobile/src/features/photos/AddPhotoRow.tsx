import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOfflineReason } from '../../api';
import { Row } from '../../components';
import { radius } from '../../theme';
import { useGuardianAction } from '../guardian';
import { PhotoImage } from './PhotoImage';
import { PhotoPickerSheet } from './PhotoPickerSheet';
import { usePhotos } from './queries';
import { usePhotoName } from './usePhotoName';

interface AddPhotoRowProps {
  childId: string;
  photoId: string | null;
  onChange: (photoId: string | null) => void;
}

/** Chooses the likeness photo of a story: one of `childId` or of a parent. It belongs inside a `RowGroup`. */
export function AddPhotoRow({ childId, photoId, onChange }: AddPhotoRowProps) {
  const { t } = useTranslation(['photos', 'common']);
  const offlineReason = useOfflineReason();
  const runGuardianAction = useGuardianAction();
  const getPhotoName = usePhotoName();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const usablePhotos = usePhotos().data?.filter((photo) => photo.subject === 'parent' || photo.childId === childId);
  const photo = usablePhotos?.find(({ id }) => id === photoId);

  const isChoiceUnusable = photoId !== null && usablePhotos !== undefined && photo === undefined;
  const clearChoice = useEffectEvent(() => onChange(null));
  useEffect(() => {
    if (isChoiceUnusable) clearChoice();
  }, [isChoiceUnusable]);

  const handleChoose = (chosenPhotoId: string | null) => {
    onChange(chosenPhotoId);
    setIsPickerOpen(false);
  };

  return (
    <>
      <Row
        icon={photo ? undefined : Camera}
        leading={photo && <PhotoImage photo={photo} style={styles.thumbnail} />}
        label={t(photo ? 'row.chosen' : 'row.add')}
        value={photo ? getPhotoName(photo) : t('common:optional')}
        disabledReason={offlineReason}
        onPress={() => runGuardianAction('photoConsent', () => setIsPickerOpen(true))}
      />
      <PhotoPickerSheet
        visible={isPickerOpen}
        childId={childId}
        savedPhotos={usablePhotos ?? []}
        photoId={photoId}
        onChoose={handleChoose}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // As wide in the layout as the icon that it replaces, so that the labels of the group stay aligned.
  thumbnail: { borderRadius: radius.sm, marginHorizontal: -6, width: 32 },
});

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorNotice, Notice, Row, RowGroup, SegmentedControl, Text, useAnnouncement } from '../../components';
import { useDevice, type PhotoSource } from '../../device';
import { colors } from '../../theme';
import { useAddPhoto, type Photo } from './queries';
import { usePhotoName } from './usePhotoName';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

export function NewPhotoForm({ childId, onAdded }: { childId: string; onAdded: (photo: Photo) => void }) {
  const { t } = useTranslation(['photos', 'common']);
  const { settingsLauncher } = useDevice();
  const getPhotoName = usePhotoName();
  const addPhoto = useAddPhoto();
  const [subject, setSubject] = useState<Photo['subject']>('child');
  const status = addPhoto.data?.status;
  useAnnouncement(addPhoto.isPending ? t('picker.checking') : null);

  const handlePick = (source: PhotoSource) =>
    addPhoto.mutate(
      { source, owner: { subject, childId: subject === 'child' ? childId : null } },
      {
        onSuccess(result) {
          if (result.status === 'added') onAdded(result.photo);
        },
      },
    );

  return (
    <>
      <SegmentedControl
        label={t('picker.subjectLabel')}
        options={[
          { value: 'child', label: getPhotoName({ subject: 'child', childId }) },
          { value: 'parent', label: t('subject.parent') },
        ]}
        value={subject}
        onChange={setSubject}
      />
      <Text color="textMuted">{t(`picker.effect.${subject}`)}</Text>
      <ErrorNotice error={addPhoto.error} />
      {status === 'unreadable' && <Notice tone="danger" title={t('unreadable.title')} message={t('unreadable.hint')} />}
      {status === 'denied' && (
        <Notice
          tone="warning"
          title={t('denied.title')}
          message={t('denied.hint')}
          action={{ label: t('common:openSettings'), onPress: () => void settingsLauncher.openAppSettings() }}
        />
      )}
      <RowGroup footer={t('picker.tip')}>
        {addPhoto.isPending ? (
          <Row
            icon={ScanFace}
            label={t('picker.checking')}
            trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
          />
        ) : (
          SOURCES.map(({ source, icon }) => (
            <Row key={source} icon={icon} label={t(`picker.${source}`)} onPress={() => handlePick(source)} />
          ))
        )}
      </RowGroup>
    </>
  );
}

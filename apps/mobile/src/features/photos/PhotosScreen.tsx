import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOfflineReason } from '../../api';
import { EmptyState, Notice, QueryState, RowGroup, Screen } from '../../components';
import type { ScreenProps } from '../../routes';
import { spacing } from '../../theme';
import { useGuardian, useSetPhotoConsent } from '../guardian';
import { DeleteAllPhotosRow } from './DeleteAllPhotosRow';
import { GuardedDeletionRow } from './GuardedDeletionRow';
import { PhotoGrid, PhotoGridSkeleton } from './PhotoGrid';
import { usePhotos, useUpdatePhotos } from './queries';

function SavedPhotos({ onCreateStory }: { onCreateStory: () => void }) {
  const { t } = useTranslation('photos');
  const photos = usePhotos();
  const updatePhotos = useUpdatePhotos();
  const setPhotoConsent = useSetPhotoConsent();

  const revokeConsent = async () => {
    await setPhotoConsent.mutateAsync(false);
    await updatePhotos(() => []);
  };

  return (
    <>
      <Notice tone="success" title={t('allowed.title')} message={t('allowed.message')} />
      <QueryState query={photos} skeleton={<PhotoGridSkeleton />}>
        {(savedPhotos) =>
          savedPhotos.length > 0 ? (
            <PhotoGrid photos={savedPhotos} />
          ) : (
            <EmptyState
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: onCreateStory }}
            />
          )
        }
      </QueryState>
      <RowGroup footer={t('retention')} style={styles.actions}>
        {Boolean(photos.data?.length) && <DeleteAllPhotosRow />}
        <GuardedDeletionRow kind="revoke" icon={ShieldOff} onDelete={revokeConsent} />
      </RowGroup>
    </>
  );
}

export function PhotosScreen({ navigation }: ScreenProps<'Photos'>) {
  const { t } = useTranslation('photos');
  const offlineReason = useOfflineReason();
  const guardian = useGuardian();

  return (
    <Screen title={t('title')}>
      <QueryState query={guardian} skeleton={<PhotoGridSkeleton />}>
        {({ hasPhotoConsent }) =>
          hasPhotoConsent ? (
            <SavedPhotos onCreateStory={() => navigation.navigate('NewStory')} />
          ) : (
            <EmptyState
              title={t('blocked.title')}
              message={t('blocked.message')}
              action={{
                label: t('blocked.action'),
                disabledReason: offlineReason,
                onPress: () => navigation.navigate('GuardianVerification'),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm },
});

import type { Schemas } from '@dotori/api-types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { ApiError, useApi } from '../../api';
import { useDevice, type FilePath, type PhotoSource, type PickResult } from '../../device';
import { useGuardian } from '../guardian';

export type Photo = Schemas['Photo'];

const PHOTOS_QUERY_KEY = ['photos'];
const NO_PHOTOS: Photo[] = [];

/** Without the consent the list is empty at once, whatever an earlier response held. */
export function usePhotos() {
  const api = useApi();
  const isRevoked = useGuardian().data?.hasPhotoConsent === false;
  return useQuery({
    queryKey: PHOTOS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/photos', { signal }),
    select: (photos) => (isRevoked ? NO_PHOTOS : photos),
  });
}

export function useUpdatePhotos() {
  const queryClient = useQueryClient();
  return async (update: (photos: Photo[]) => Photo[]) => {
    await queryClient.cancelQueries({ queryKey: PHOTOS_QUERY_KEY });
    queryClient.setQueryData<Photo[]>(PHOTOS_QUERY_KEY, (photos = []) => update(photos));
    void queryClient.invalidateQueries({ queryKey: PHOTOS_QUERY_KEY });
  };
}

type PhotoOwner = Pick<Photo, 'subject' | 'childId'>;

type AddPhotoResult = Exclude<PickResult, { status: 'picked' }> | { status: 'added'; photo: Photo };

/** Picks a photo, and uploads it only if it shows exactly one face. No copy stays on the phone. */
export function useAddPhoto() {
  const api = useApi();
  const { imagePicker, faceDetector, fileSystem, crypto } = useDevice();
  const updatePhotos = useUpdatePhotos();

  const uploadPhoto = async (path: FilePath, owner: PhotoOwner) => {
    const faceCount = await faceDetector.countFaces(path);
    if (faceCount !== 1) throw new ApiError('face_count_invalid');
    const storageKey = `${crypto.createUuid()}.jpg`;
    await api.uploadMedia(storageKey, path);
    return api.post('/photos', { body: { ...owner, storageKey, faceCount } });
  };

  return useMutation({
    mutationFn: async ({ source, owner }: { source: PhotoSource; owner: PhotoOwner }): Promise<AddPhotoResult> => {
      const pick = await imagePicker.pickPhoto(source);
      if (pick.status !== 'picked') return pick;
      const photo = await uploadPhoto(pick.path, owner).finally(() => fileSystem.remove(pick.path));
      await updatePhotos((photos) => [photo, ...photos]);
      return { status: 'added', photo };
    },
  });
}

export function useDeletePhoto() {
  const api = useApi();
  const updatePhotos = useUpdatePhotos();
  return useMutation({
    mutationFn: (id: string) => api.delete('/photos/{id}', { path: { id } }),
    onSuccess: (_response, id) => updatePhotos((photos) => photos.filter((photo) => photo.id !== id)),
  });
}

export function useDeleteAllPhotos() {
  const api = useApi();
  const updatePhotos = useUpdatePhotos();
  return useMutation({ mutationFn: () => api.delete('/photos'), onSuccess: () => updatePhotos(() => []) });
}

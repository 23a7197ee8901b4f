import type { Schemas } from '@dotori/api-types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api';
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

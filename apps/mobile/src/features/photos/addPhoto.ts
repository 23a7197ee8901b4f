import { useMutation } from '@tanstack/react-query';

import { ApiError, useApi } from '../../api';
import { useDevice, type FilePath, type PhotoSource, type PickResult } from '../../device';
import { definePreference, usePreference } from '../../session';
import { useUpdatePhotos, type Photo } from './queries';

type PhotoOwner = Pick<Photo, 'subject' | 'childId'>;

type AddPhotoResult = Exclude<PickResult, { status: 'picked' }> | { status: 'added'; photo: Photo };

/** Set while the camera or the library is open, which is when Android may end the app. */
const pendingOwnerPreference = definePreference<PhotoOwner | null>('pendingPhotoOwner', null, 'account');

/** Returns a function that uploads a photo only if it shows exactly one face. No copy stays on the phone. */
function useUploadPhoto(): (path: FilePath, owner: PhotoOwner) => Promise<Photo> {
  const api = useApi();
  const { faceDetector, fileSystem, crypto } = useDevice();
  const updatePhotos = useUpdatePhotos();

  const createPhoto = async (path: FilePath, owner: PhotoOwner) => {
    const faceCount = await faceDetector.countFaces(path);
    if (faceCount !== 1) throw new ApiError('face_count_invalid');
    const storageKey = `${crypto.createUuid()}.jpg`;
    await api.uploadMedia(storageKey, path);
    return api.post('/photos', { body: { ...owner, storageKey, faceCount } });
  };

  return async (path, owner) => {
    const photo = await createPhoto(path, owner).finally(() => fileSystem.remove(path));
    await updatePhotos((photos) => [photo, ...photos]);
    return photo;
  };
}

export function useAddPhoto() {
  const { imagePicker } = useDevice();
  const [, setPendingOwner] = usePreference(pendingOwnerPreference);
  const uploadPhoto = useUploadPhoto();

  return useMutation({
    mutationFn: async ({ source, owner }: { source: PhotoSource; owner: PhotoOwner }): Promise<AddPhotoResult> => {
      await setPendingOwner(owner);
      const pick = await imagePicker.pickPhoto(source).finally(() => void setPendingOwner(null));
      return pick.status === 'picked' ? { status: 'added', photo: await uploadPhoto(pick.path, owner) } : pick;
    },
  });
}

/** Returns a function that completes an interrupted `useAddPhoto`. A photo that this account did not ask for is deleted. */
export function useRecoverPhoto(): () => Promise<AddPhotoResult> {
  const { imagePicker, fileSystem } = useDevice();
  const [pendingOwner, setPendingOwner] = usePreference(pendingOwnerPreference);
  const uploadPhoto = useUploadPhoto();

  return async () => {
    if (pendingOwner !== null) void setPendingOwner(null);
    const pick = await imagePicker.recoverPhoto();
    if (pick.status !== 'picked') return pick;
    if (pendingOwner !== null) return { status: 'added', photo: await uploadPhoto(pick.path, pendingOwner) };
    await fileSystem.remove(pick.path);
    return { status: 'cancelled' };
  };
}

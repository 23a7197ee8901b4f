import ImageOff from 'lucide-react-native/icons/image-off';

import { GuardedDeletionRow } from './GuardedDeletionRow';
import { useDeleteAllPhotos } from './queries';

export function DeleteAllPhotosRow() {
  const deleteAllPhotos = useDeleteAllPhotos();
  return <GuardedDeletionRow kind="deleteAll" icon={ImageOff} onDelete={() => deleteAllPhotos.mutateAsync()} />;
}

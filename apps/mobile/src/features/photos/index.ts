export { AddPhotoRow } from './AddPhotoRow';
export { DeleteAllPhotosRow } from './DeleteAllPhotosRow';
export { PhotoRecovery } from './PhotoRecovery';
export { PhotosScreen } from './PhotosScreen';

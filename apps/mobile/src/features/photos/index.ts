export { AddPhotoRow } from './AddPhotoRow';
export { DeleteAllPhotosRow } from './DeleteAllPhotosRow';
export { PhotosScreen } from './PhotosScreen';

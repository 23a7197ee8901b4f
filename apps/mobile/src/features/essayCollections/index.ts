export { EssayCollectionFormScreen } from './EssayCollectionFormScreen';
export { EssayCollectionPdfScreen } from './EssayCollectionPdfScreen';
export { useDeleteEssayCollection } from './queries';

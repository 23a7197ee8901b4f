export { EssayCollectionFormScreen } from './EssayCollectionFormScreen';
export { EssayCollectionPdfScreen } from './EssayCollectionPdfScreen';

export { BookShelf, BookShelfSkeleton } from './BookShelf';
export { LibraryScreen } from './LibraryScreen';
export { listStoredCoverKeys, useCoverPrefetch, useLibrary } from './queries';

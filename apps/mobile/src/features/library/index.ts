export { BookShelf, BookShelfSkeleton } from './BookShelf';
export { LibraryScreen } from './LibraryScreen';
export { useCoverPrefetch, useLibrary } from './queries';

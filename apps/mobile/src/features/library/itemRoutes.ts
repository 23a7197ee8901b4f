import type { useAppNavigation } from '../../routes';
import type { LibraryItem } from './libraryFilter';

type Navigation = ReturnType<typeof useAppNavigation>;

export function openPdf(navigation: Navigation, { type, id }: LibraryItem): void {
  if (type === 'story') navigation.navigate('StoryPdf', { storyId: id });
  else if (type === 'essay') navigation.navigate('EssayPdf', { essayId: id });
  else navigation.navigate('EssayCollectionPdf', { collectionId: id });
}

export function openItem(navigation: Navigation, item: LibraryItem): void {
  if (item.type === 'story') navigation.navigate('Story', { storyId: item.id });
  else if (item.type === 'essay_collection') openPdf(navigation, item);
  else navigation.navigate(item.status === 'recording' ? 'MemoryRecorder' : 'Essay', { essayId: item.id });
}

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, IconButton, Screen, useAnnouncement } from '../../components';
import { spacing } from '../../theme';
import { LocalEssayList } from '../essays';
import { UnsentWorkBanner } from '../unsentWork';
import { EmptyLibrary } from './EmptyLibrary';
import { FilterBar } from './FilterBar';
import { ItemMenu } from './ItemMenu';
import { EMPTY_FILTER, type LibraryFilter, type LibraryItem } from './libraryFilter';
import { LibraryGrid } from './LibraryGrid';
import { LifeBookCard } from './LifeBookCard';
import { useFilteredLibrary } from './queries';
import { SearchField } from './SearchField';
import { useDeleteItem } from './useDeleteItem';

export function LibraryScreen() {
  const { t } = useTranslation('library');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const [menuItem, setMenuItem] = useState<LibraryItem | null>(null);
  const { query, items, isLibraryEmpty } = useFilteredLibrary(filter);
  const deleteItem = useDeleteItem();
  const hasFinishedEssay = items?.some((item) => item.type === 'essay' && item.status === 'finished');

  useAnnouncement(items?.length === 0 && !isLibraryEmpty ? t('noMatches.title') : null);

  const changeFilter = (change: Partial<LibraryFilter>) => setFilter((current) => ({ ...current, ...change }));

  const toggleSearch = () => {
    setIsSearching(!isSearching);
    changeFilter({ search: '' });
  };

  const clearFilter = () => {
    setIsSearching(false);
    setFilter(EMPTY_FILTER);
  };

  const searchButton = (
    <IconButton
      icon={isSearching ? X : Search}
      label={isSearching ? t('search.close') : t('search.open')}
      onPress={toggleSearch}
      style={styles.searchButton}
    />
  );

  const header = (
    <>
      <UnsentWorkBanner />
      {!isLibraryEmpty && isSearching && <SearchField onSearch={(search) => changeFilter({ search })} />}
      {!isLibraryEmpty && <FilterBar filter={filter} onChange={changeFilter} />}
      {!isSearching && filter.type !== 'stories' && <LocalEssayList />}
      {!isSearching && filter.type === 'essays' && hasFinishedEssay && <LifeBookCard />}
    </>
  );

  const noMatches = (
    <EmptyState
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{ label: t('noMatches.action'), variant: 'secondary', onPress: clearFilter }}
    />
  );

  return (
    <Screen largeTitle title={t('title')} headerRight={!isLibraryEmpty && searchButton} scroll={false} padded={false}>
      <LibraryGrid
        query={query}
        items={items}
        header={header}
        emptyState={isLibraryEmpty ? <EmptyLibrary /> : noMatches}
        onOpenMenu={setMenuItem}
      />
      {menuItem && <ItemMenu item={menuItem} onDelete={deleteItem} onDone={() => setMenuItem(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchButton: { marginRight: -spacing.md },
});

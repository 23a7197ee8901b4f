import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClothCover, EmptyState, QueryState, Screen, Skeleton } from '../../components';
import { useLanguage } from '../../locales';
import type { ScreenProps } from '../../routes';
import { getCollectionFields, suggestFields } from './collection';
import { CollectionForm } from './CollectionForm';
import { useEssayCollection, useFinishedEssays } from './queries';

export function EssayCollectionFormScreen({ route, navigation }: ScreenProps<'EssayCollectionForm'>) {
  const { t } = useTranslation('essayCollections');
  const uiLanguage = useLanguage();
  const collectionId = route.params?.collectionId;
  const collectionQuery = useEssayCollection(collectionId);
  const essaysQuery = useFinishedEssays();
  const { data: collection } = collectionQuery;
  const { data: essays = [] } = essaysQuery;
  const [latestEssay] = essays;
  const isAwaitingCollection = collectionId !== undefined && collection === undefined;

  if (latestEssay && !isAwaitingCollection) {
    const title = t('defaultTitle', { lng: latestEssay.language });
    const initialFields = collection
      ? getCollectionFields(collection)
      : { title, ...suggestFields(latestEssay, essays) };
    return <CollectionForm collection={collection} essays={essays} initialFields={initialFields} />;
  }

  const skeleton = [176, 60, 60, 200].map((height, index) => <Skeleton key={index} height={height} />);
  return (
    <Screen senior title={t('title')}>
      <QueryState<unknown> query={isAwaitingCollection ? collectionQuery : essaysQuery} skeleton={skeleton}>
        {() => (
          <EmptyState
            art={<ClothCover title={t('defaultTitle')} language={uiLanguage} seed="" style={styles.cover} />}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), icon: Mic, onPress: () => navigation.replace('NewEssay') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { width: 160 },
});

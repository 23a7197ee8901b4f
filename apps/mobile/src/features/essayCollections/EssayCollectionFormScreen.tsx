import Mic from 'lucide-react-native/icons/mic';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ClothCover, COVER_ASPECT_RATIO, EmptyState, QueryState, Screen, Skeleton } from '../../components';
import { useLanguage } from '../../locales';
import type { ScreenProps } from '../../routes';
import { useIsWide } from '../../theme';
import { getCollectionFields, suggestFields } from './collection';
import { CollectionForm } from './CollectionForm';
import { useEssayCollection, useFinishedEssays } from './queries';

const skeleton = (
  <>
    <Skeleton width={132} aspectRatio={COVER_ASPECT_RATIO} />
    {[60, 60, 84].map((fieldHeight, index) => (
      <Fragment key={index}>
        <Skeleton width="40%" height={20} />
        <Skeleton height={fieldHeight} />
      </Fragment>
    ))}
  </>
);

export function EssayCollectionFormScreen({ route, navigation }: ScreenProps<'EssayCollectionForm'>) {
  const { t } = useTranslation('essayCollections');
  const uiLanguage = useLanguage();
  const isWide = useIsWide();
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

  return (
    <Screen senior title={t('title')}>
      <QueryState<unknown> query={isAwaitingCollection ? collectionQuery : essaysQuery} skeleton={skeleton}>
        {() => (
          <EmptyState
            art={
              <ClothCover
                title={t('defaultTitle')}
                language={uiLanguage}
                seed=""
                style={{ width: isWide ? 240 : 160 }}
              />
            }
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), icon: Mic, onPress: () => navigation.replace('NewEssay') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Card, ProseSkeleton, QueryState, Screen } from '../../components';
import type { ScreenProps } from '../../routes';
import { A4_PAPER, PdfPreview } from '../pdf';
import { buildCollectionDocument } from './collectionDocument';
import { useEssayCollection } from './queries';

const skeleton = (
  <Card style={{ aspectRatio: A4_PAPER.width / A4_PAPER.height }}>
    <ProseSkeleton />
  </Card>
);

export function EssayCollectionPdfScreen({ route, navigation }: ScreenProps<'EssayCollectionPdf'>) {
  const { t, i18n } = useTranslation('essayCollections');
  const { collectionId } = route.params;
  const query = useEssayCollection(collectionId);
  const collection = query.data;

  if (collection === undefined) {
    return (
      <Screen senior title={t('title')}>
        <QueryState query={query} skeleton={skeleton}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  return (
    <PdfPreview
      senior
      titleLanguage={collection.language}
      onEdit={() => navigation.navigate('EssayCollectionForm', { collectionId })}
      source={{
        kind: 'essayCollection',
        id: collectionId,
        title: collection.title,
        pdfKey: collection.pdfKey,
        version: collection.revision,
        buildDocument: async () => buildCollectionDocument(collection, i18n),
      }}
    />
  );
}

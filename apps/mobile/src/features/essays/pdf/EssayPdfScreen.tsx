import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../routes';
import { PdfPreview } from '../../pdf';
import { EssayLoader } from '../EssayLoader';
import { buildEssayDocument } from './essayDocument';

export function EssayPdfScreen({ route }: ScreenProps<'EssayPdf'>) {
  const { i18n } = useTranslation();
  return (
    <EssayLoader essayId={route.params.essayId}>
      {(essay) => (
        <PdfPreview
          senior
          titleLanguage={essay.language}
          source={{
            kind: 'essay',
            id: essay.id,
            title: essay.title,
            pdfKey: essay.pdfKey,
            buildDocument: async () => buildEssayDocument(essay, i18n),
          }}
        />
      )}
    </EssayLoader>
  );
}

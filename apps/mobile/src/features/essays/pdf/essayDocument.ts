import type { i18n as I18n } from 'i18next';

import { formatDate } from '../../../locales';
import type { PdfDocument } from '../../pdf';
import type { Essay } from '../essay';
import { isTopic } from '../questions';
import { createKeepsakeDocument, renderChapter, renderTitleSheet } from './keepsakeDocument';

export function buildEssayDocument(essay: Essay, i18n: I18n): PdfDocument {
  const { title, body, language, topic, storytellerName, createdAt } = essay;
  const t = i18n.getFixedT(language, ['essays', 'common']);
  const eyebrow = isTopic(topic) ? t(`common:topic.${topic}`) : (topic ?? t('pdf.eyebrow'));
  const closing = t('pdf.closing', { name: storytellerName, date: formatDate(createdAt, language, 'long') });
  return createKeepsakeDocument({
    language,
    title,
    sheets: [renderTitleSheet({ eyebrow, title, storytellerName }), renderChapter({ title, body, language, closing })],
  });
}

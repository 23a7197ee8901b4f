import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { formatDate, useLanguage } from '../../locales';
import type { LibraryItem } from './libraryFilter';

export function useItemLabels(item: LibraryItem) {
  const { t } = useTranslation(['library', 'common']);
  const uiLanguage = useLanguage();

  function formatUpdateDate(): string {
    const date = dayjs(item.updatedAt);
    const today = dayjs();
    if (date.isSame(today, 'day')) return t('common:today');
    if (date.isSame(today.subtract(1, 'day'), 'day')) return t('common:yesterday');
    return formatDate(item.updatedAt, uiLanguage, date.isSame(today, 'year') ? 'short' : 'shortWithYear');
  }

  const finishedBadge = item.type === 'essay_collection' ? t('badge.lifeBook') : undefined;
  return {
    title:
      item.title ||
      t(item.type === 'story' ? 'untitled.story' : 'untitled.essay', { name: item.personName, lng: item.language }),
    subtitle: `${item.personName} · ${formatUpdateDate()}`,
    badge: item.status === 'finished' ? finishedBadge : t(`badge.${item.status}`),
  };
}

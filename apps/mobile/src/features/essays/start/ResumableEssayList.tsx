import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../../components';
import { formatDate, useLanguage } from '../../../locales';
import { useAppNavigation } from '../../../routes';
import { useResumableEssays } from '../queries';
import { LocalEssayList } from './LocalEssayList';

/** Lets a storyteller who comes back carry on instead of starting again. It is a shortcut, so it has no error state. */
export function ResumableEssayList() {
  const { t } = useTranslation('essays');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const items = useResumableEssays().data?.items ?? [];

  return (
    <>
      <LocalEssayList />
      {items.length > 0 && (
        <RowGroup title={t('start.resume')}>
          {items.map(({ id, personName, updatedAt }) => (
            <Row
              key={id}
              icon={Mic}
              label={personName}
              value={formatDate(updatedAt, language, 'short')}
              onPress={() => navigation.replace('MemoryRecorder', { essayId: id })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

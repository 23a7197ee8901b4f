import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../../components';
import { useAppNavigation } from '../../../routes';
import { useSyncItems } from '../../../sync';
import { essayCreation } from '../operations';
import { useTopicTitle } from '../useTopicTitle';

/** Lists the essays that the server does not have yet. Renders nothing when there are none. */
export function LocalEssayList() {
  const { t } = useTranslation('essays');
  const navigation = useAppNavigation();
  const getTopicTitle = useTopicTitle();
  const creations = useSyncItems(essayCreation);
  if (creations.length === 0) return null;

  return (
    <RowGroup title={t('local.title')} footer={t('local.footer')}>
      {creations.map(({ payload: { essayId, details } }) => (
        <Row
          key={essayId}
          icon={Smartphone}
          label={details.storytellerName}
          value={getTopicTitle(details.topic) ?? undefined}
          onPress={() => navigation.navigate('MemoryRecorder', { essayId })}
        />
      ))}
    </RowGroup>
  );
}

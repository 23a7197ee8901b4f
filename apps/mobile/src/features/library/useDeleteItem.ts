import { useTranslation } from 'react-i18next';

import { hasErrorCode, useDescribeError } from '../../api';
import { useToast } from '../../components';
import { useDeleteEssayCollection } from '../essayCollections';
import { useDeleteEssay } from '../essays';
import { useGuardianAction } from '../guardian';
import { useDeleteStory } from '../stories';
import type { LibraryItem } from './libraryFilter';

/** Deletes an item. The server decides whether that needs the guardian's PIN, which is then asked for. */
export function useDeleteItem(): (item: LibraryItem) => void {
  const { t } = useTranslation('library');
  const showToast = useToast();
  const describeError = useDescribeError();
  const runGuardianAction = useGuardianAction();
  const mutations = { story: useDeleteStory(), essay: useDeleteEssay(), essay_collection: useDeleteEssayCollection() };

  async function deleteItem(item: LibraryItem, canAskForPin: boolean) {
    try {
      await mutations[item.type].mutateAsync(item.id);
      showToast(t('delete.done'));
    } catch (error) {
      if (canAskForPin && hasErrorCode(error, 'unlock_required')) {
        runGuardianAction('unlock', () => void deleteItem(item, false));
      } else {
        showToast(`${t('delete.failed')} ${describeError(error).message}`, { tone: 'danger' });
      }
    }
  }

  return (item) => void deleteItem(item, true);
}

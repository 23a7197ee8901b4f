import { useTranslation } from 'react-i18next';

import { hasErrorCode, useDescribeError } from '../../api';
import { useToast } from '../../components';
import { joinSentences } from '../../text';
import { useDeleteRecord } from '../deletion';
import { useGuardianAction, useEnsureSessionLock } from '../guardian';
import type { LibraryItem } from './libraryFilter';

/** Deletes an item. The server decides whether that needs the guardian's PIN, which is then asked for. */
export function useDeleteItem(): (item: LibraryItem) => void {
  const { t } = useTranslation('library');
  const showToast = useToast();
  const describeError = useDescribeError();
  const runGuardianAction = useGuardianAction();
  const ensureSessionLock = useEnsureSessionLock();
  const deleteRecord = useDeleteRecord();

  async function deleteItem(item: LibraryItem, isFirstAttempt: boolean) {
    try {
      if (isFirstAttempt) await ensureSessionLock();
      await deleteRecord.mutateAsync({
        type: item.type === 'essay_collection' ? 'essayCollection' : item.type,
        id: item.id,
      });
      showToast(t('delete.done'));
    } catch (error) {
      if (isFirstAttempt && hasErrorCode(error, 'unlock_required')) {
        runGuardianAction('unlock', () => void deleteItem(item, false));
      } else {
        showToast(joinSentences(t('delete.failed'), describeError(error).message), { tone: 'danger' });
      }
    }
  }

  return (item) => void deleteItem(item, true);
}

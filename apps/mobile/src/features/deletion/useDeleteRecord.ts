import { useMutation } from '@tanstack/react-query';

import { hasErrorCode, useApi } from '../../api';
import type { SyncRecord } from '../../sync';
import { useRemoveLocalRecords } from './useRemoveLocalRecords';

const RECORD_URLS = {
  story: '/stories/{id}',
  essay: '/essays/{id}',
  essayCollection: '/essay-collections/{id}',
} as const;

/** Deletes a record on the server, then on the phone. A record that the server no longer has counts as deleted. */
export function useDeleteRecord() {
  const api = useApi();
  const removeLocalRecords = useRemoveLocalRecords();
  return useMutation({
    mutationFn: async (record: SyncRecord) => {
      try {
        await api.delete(RECORD_URLS[record.type], { path: { id: record.id } });
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
      await removeLocalRecords([record]);
    },
  });
}

import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { ApiError, useApi } from '../../api';
import { useDevice, type ExportRequest, type FilePath } from '../../device';
import { toLocalDate } from '../../locales';
import { useAccountStorage } from '../../session';

export type Archive = ExportRequest & { sizeBytes: number };

/** A failed download has a status but no error body, and this route answers 403 only for a missing unlock. */
function rethrowRefusal(error: unknown): never {
  throw error instanceof ApiError && error.status === 403 ? new ApiError('unlock_required') : error;
}

/** Downloads the account's archive. It holds everything that the family has, so it is deleted on unmount. */
export function useAccountExport() {
  const api = useApi();
  const { fileSystem, wakeLock } = useDevice();
  const path: FilePath = `${useAccountStorage().directory}/export.zip`;
  const [receivedBytes, setReceivedBytes] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  const download = useMutation({
    mutationFn: async (): Promise<Archive> => {
      abortControllerRef.current = new AbortController();
      setReceivedBytes(0);
      const releaseWakeLock = wakeLock.acquire();
      const request = { path, signal: abortControllerRef.current.signal, onProgress: setReceivedBytes };
      await api.download('/export', request).catch(rethrowRefusal).finally(releaseWakeLock);
      return { path, title: `Dotori ${toLocalDate()}`, sizeBytes: fileSystem.getInfo(path)?.sizeBytes ?? 0 };
    },
  });

  useEffect(
    () => () => {
      abortControllerRef.current?.abort();
      void fileSystem.remove(path);
    },
    [fileSystem, path],
  );

  return {
    archive: download.data,
    error: download.error,
    isDownloading: download.isPending,
    receivedBytes,
    startDownload: () => download.mutate(),
    cancelDownload() {
      download.reset();
      abortControllerRef.current?.abort();
    },
  };
}

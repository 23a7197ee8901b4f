import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice, type ExportRequest } from '../device';
import { useToast } from './Toast';

/** Shares a file or saves it to the device. `onExported` runs afterwards, unless the user cancelled saving. */
export function useFileExport(onExported?: () => void) {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const showToast = useToast();

  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: async ({ method, request }: { method: 'share' | 'save'; request: ExportRequest }) =>
      method === 'share' ? shareSheet.share(request) : shareSheet.saveToDevice(request),
    onSuccess: (result) => {
      if (result === 'saved') showToast(t('savedToDevice'), { tone: 'success' });
      if (result !== 'cancelled') onExported?.();
    },
  });

  return {
    shareFile: (request: ExportRequest) => mutate({ method: 'share', request }),
    saveFile: (request: ExportRequest) => mutate({ method: 'save', request }),
    pendingMethod: isPending ? variables.method : null,
    error,
  };
}

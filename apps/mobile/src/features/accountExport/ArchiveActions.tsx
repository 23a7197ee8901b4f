import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ErrorNotice, useToast } from '../../components';
import { useDevice, type ExportRequest } from '../../device';

export function ArchiveActions({ archive }: { archive: ExportRequest }) {
  const { t } = useTranslation(['accountExport', 'common']);
  const { shareSheet } = useDevice();
  const showToast = useToast();
  const archiveExport = useMutation({
    mutationFn: async (method: 'share' | 'save') => {
      if (method === 'share') await shareSheet.share(archive);
      else if ((await shareSheet.saveToDevice(archive)) === 'saved') showToast(t('saved'), { tone: 'success' });
    },
  });
  const pendingMethod = archiveExport.isPending ? archiveExport.variables : undefined;

  return (
    <>
      <ErrorNotice error={archiveExport.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Share}
          label={t('common:share')}
          loading={pendingMethod === 'share'}
          onPress={() => archiveExport.mutate('share')}
        />
        <Button
          icon={Download}
          label={t('save')}
          loading={pendingMethod === 'save'}
          onPress={() => archiveExport.mutate('save')}
        />
      </ButtonRow>
    </>
  );
}

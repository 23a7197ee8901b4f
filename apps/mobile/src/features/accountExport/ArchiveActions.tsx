import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ErrorNotice, useFileExport } from '../../components';
import type { ExportRequest } from '../../device';
import { useIsCompact } from '../../theme';

export function ArchiveActions({ archive }: { archive: ExportRequest }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { shareFile, saveFile, pendingMethod, error } = useFileExport();

  return (
    <>
      <ErrorNotice error={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Share}
          label={t('share')}
          loading={pendingMethod === 'share'}
          onPress={() => shareFile(archive)}
        />
        <Button
          icon={isCompact ? undefined : Download}
          label={t('saveToDevice')}
          loading={pendingMethod === 'save'}
          onPress={() => saveFile(archive)}
        />
      </ButtonRow>
    </>
  );
}

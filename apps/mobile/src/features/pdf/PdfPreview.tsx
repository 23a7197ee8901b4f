import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api';
import {
  Button,
  ButtonRow,
  ErrorState,
  IconButton,
  LoadingState,
  Notice,
  Screen,
  Text,
  useFileExport,
} from '../../components';
import type { Language } from '../../locales';
import { useAppNavigation } from '../../routes';
import { Mascot } from '../../sprites';
import { layout, spacing, surfaces, useIsCompact, useIsWide } from '../../theme';
import { A4_PAPER } from './pdfDocument';
import { PdfPages } from './PdfPages';
import { type PdfSource, usePdfFile } from './usePdfFile';

interface PdfPreviewProps {
  source: PdfSource;
  titleLanguage?: Language;
  senior?: boolean;
  /** For a record that can still change. */
  onEdit?: () => void;
}

/** The whole preview screen of a story, an essay or an essay collection. */
export function PdfPreview({ source, titleLanguage, senior, onEdit }: PdfPreviewProps) {
  const { t } = useTranslation(['pdf', 'common']);
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const file = usePdfFile(source);
  const { title } = source;

  const openLibrary = () => navigation.popTo('Tabs', { screen: 'Library' });
  const { shareFile, saveFile, pendingMethod, error: exportError } = useFileExport(openLibrary);
  const isExportDisabled = !isOnline || pendingMethod !== null;

  return (
    <Screen
      title={title}
      titleLanguage={titleLanguage}
      senior={senior}
      scroll={false}
      padded={false}
      headerRight={
        <>
          {onEdit && <IconButton icon={Pencil} label={t('common:edit')} onPress={onEdit} />}
          <Button variant="text" size="small" label={t('common:done')} onPress={openLibrary} />
        </>
      }
      footer={
        file.isSuccess && (
          <>
            {exportError && <Notice tone="danger" message={t('exportFailed')} />}
            {!isOnline && (
              <Text variant="caption" color="textMuted" align="center">
                {t('offlineReason')}
              </Text>
            )}
            <ButtonRow>
              <Button
                variant="secondary"
                // At Senior size and on a compact screen, the label needs the button's whole width.
                icon={senior || isCompact ? undefined : Download}
                label={t('common:saveToDevice')}
                disabled={isExportDisabled}
                onPress={() => saveFile({ path: file.data, title })}
              />
              <Button
                icon={Share}
                label={t('common:share')}
                disabled={isExportDisabled}
                onPress={() => shareFile({ path: file.data, title })}
              />
            </ButtonRow>
          </>
        )
      }
    >
      {file.isSuccess && <PdfPages path={file.data} title={title} />}
      {file.isError && (
        <View style={styles.state}>
          <ErrorState title={t('failed')} error={file.error} onRetry={() => void file.refetch()} />
        </View>
      )}
      {file.isPending && (
        <View style={styles.state}>
          <LoadingState>
            <View style={[styles.sheet, { width: isWide ? 400 : 240 }]}>
              <Mascot scale={isWide ? 5 : 3} />
              <Text color="textMuted" align="center">
                {t('preparing')}
              </Text>
            </View>
          </LoadingState>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, justifyContent: 'center', padding: layout.gutter },
  sheet: {
    ...surfaces.raised,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    aspectRatio: A4_PAPER.width / A4_PAPER.height,
  },
});

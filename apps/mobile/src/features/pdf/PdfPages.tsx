import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, FontScaleLimit, IconButton, Notice, Text } from '../../components';
import { type FilePath, useDevice } from '../../device';
import { colors, layout, spacing } from '../../theme';

interface PdfPagesProps {
  path: FilePath;
  title: string;
}

/** The system viewer is the fallback for a failed render, and the only view that Android's screen reader can read. */
export function PdfPages({ path, title }: PdfPagesProps) {
  const { t } = useTranslation('pdf');
  const { PdfViewer, shareSheet } = useDevice();
  const [position, setPosition] = useState<{ pageIndex: number; pageCount: number } | null>(null);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const openExternally = useMutation({ mutationFn: () => shareSheet.openInSystemViewer(path) });

  return (
    <View style={styles.container}>
      {openExternally.isError && <Notice tone="danger" message={t('noViewer')} />}
      {hasViewerFailed ? (
        <EmptyState
          failed
          title={t('viewerFailed.title')}
          message={t('viewerFailed.message')}
          action={{ label: t('openExternally'), icon: ExternalLink, onPress: () => openExternally.mutate() }}
        />
      ) : (
        <>
          <View style={styles.viewer}>
            <PdfViewer
              path={path}
              label={t('previewLabel', { title })}
              onPageChange={setPosition}
              onError={() => setHasViewerFailed(true)}
            />
          </View>
          <View style={styles.toolbar}>
            <FontScaleLimit>
              <Text variant="captionLabel" color="textMuted">
                {position && t('position', { number: position.pageIndex + 1, total: position.pageCount })}
              </Text>
            </FontScaleLimit>
            <IconButton icon={ExternalLink} label={t('openExternally')} onPress={() => openExternally.mutate()} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  viewer: { flex: 1, backgroundColor: colors.mutedFill, borderColor: colors.hairline, borderWidth: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: layout.gutter,
    paddingRight: spacing.sm,
  },
});

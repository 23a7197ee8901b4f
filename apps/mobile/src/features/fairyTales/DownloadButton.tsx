import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { useDescribeError, useIsOnline } from '../../api';
import { ConfirmDialog, Touchable, useToast } from '../../components';
import { joinSentences } from '../../text';
import { colors, radius } from '../../theme';
import { useBookDownload, type NarratedBook } from '../narration';

const MARK_SIZE = 32;
/** The ring is never empty, so that the first page already shows activity. */
const MIN_RING_PERCENT = 8;

export function DownloadButton({ book }: { book: NarratedBook }) {
  const { t } = useTranslation(['fairyTales', 'common']);
  const showToast = useToast();
  const describeError = useDescribeError();
  const isOnline = useIsOnline();
  const { isAvailable, isDownloaded, progress, download, removal } = useBookDownload(book);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { title } = book;
  if (!isAvailable && !isDownloaded) return null;

  function startDownload() {
    if (!isOnline) return showToast(t('download.offline'), { tone: 'danger' });
    download.mutate(undefined, {
      onSuccess: () => showToast(t('download.finished', { title })),
      onError: (error) =>
        showToast(joinSentences(t('download.failed'), describeError(error).message), {
          tone: 'danger',
          action: { label: t('common:retry'), onPress: startDownload },
        }),
    });
  }

  if (download.isPending) {
    const percent = Math.round(progress * 100);
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('download.running', { title })}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.target}
      >
        <View style={styles.mark}>
          <CircularProgress
            size={22}
            width={3}
            rotation={0}
            lineCap="round"
            fill={Math.max(percent, MIN_RING_PERCENT)}
            tintColor={colors.primary}
            backgroundColor={colors.hairline}
          />
        </View>
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t(isDownloaded ? 'download.remove' : 'download.start', { title })}
        onPress={isDownloaded ? () => setIsConfirmingRemoval(true) : startDownload}
        style={styles.target}
      >
        <View
          style={[
            styles.mark,
            isDownloaded && styles.downloadedMark,
            !isDownloaded && !isOnline && styles.unavailableMark,
          ]}
        >
          {isDownloaded ? (
            <Check color={colors.onPrimary} size={18} strokeWidth={3} />
          ) : (
            <Download color={colors.text} size={17} />
          )}
        </View>
      </Touchable>
      <ConfirmDialog
        visible={isConfirmingRemoval}
        title={t('download.removeTitle')}
        message={t('download.removeMessage', { title })}
        confirmLabel={t('common:remove')}
        error={removal.error ? describeError(removal.error).message : undefined}
        onConfirm={() => removal.mutate(undefined, { onSuccess: () => setIsConfirmingRemoval(false) })}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', height: 48, justifyContent: 'center', width: 48 },
  mark: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.pill,
    height: MARK_SIZE,
    justifyContent: 'center',
    width: MARK_SIZE,
  },
  downloadedMark: { backgroundColor: colors.success, borderColor: colors.surface, borderWidth: 2 },
  unavailableMark: { opacity: 0.5 },
});

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMediaCache } from '../../api';
import { Button, ConfirmDialog, ErrorNotice } from '../../components';
import { useDevice, type FilePath } from '../../device';
import { useAppNavigation } from '../../routes';
import { useAccountStorage } from '../../session';
import { useSyncQueue, type SyncItem } from '../../sync';
import { spacing, useIsCompact } from '../../theme';
import { isRecoverable } from './syncIssues';

export function RefusedItemActions({ item }: { item: SyncItem }) {
  const { t } = useTranslation(['unsentWork', 'common']);
  const { fileSystem, shareSheet } = useDevice();
  const navigation = useAppNavigation();
  const mediaCache = useMediaCache();
  const queue = useSyncQueue();
  // In the account's directory, so that signing out erases it.
  const textPath: FilePath = `${useAccountStorage().directory}/shared.txt`;
  const content = queue.getContent(item);
  const [isConfirming, setIsConfirming] = useState(false);

  const share = useMutation({
    mutationFn: async () => {
      if (content?.type === 'text') await fileSystem.writeText(textPath, content.text);
      const path = content?.type === 'audio' ? mediaCache.getPath(content.mediaKey) : textPath;
      await shareSheet.share({ path, title: t('fileName') });
    },
  });

  async function discardItem() {
    await queue.discard(({ id }) => id === item.id);
    if (content?.type === 'audio') await mediaCache.remove(content.mediaKey);
  }

  // Wrapped rows fill the width, so that no button is left on a ragged last row.
  const buttonProps = { size: 'small', style: useIsCompact() && styles.growing } as const;

  return (
    <>
      <View style={styles.actions}>
        {isRecoverable(item) && (
          <Button
            {...buttonProps}
            label={t('keepInNewEssay')}
            onPress={() => navigation.push('NewEssay', { recoveredRecordId: item.record.id })}
          />
        )}
        {item.status === 'rejected' && (
          <Button variant="secondary" {...buttonProps} label={t('sendAgain')} onPress={() => queue.retry(item.id)} />
        )}
        <Button variant="secondary" {...buttonProps} label={t('common:share')} onPress={() => share.mutate()} />
        <Button
          variant="secondary"
          {...buttonProps}
          label={t('discard.action')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ErrorNotice error={share.error} />
      <ConfirmDialog
        visible={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.action')}
        destructive
        onConfirm={() => void discardItem()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  growing: { flexGrow: 1 },
});

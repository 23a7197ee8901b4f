import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDescribeError } from '../../api';
import { ErrorNotice, Notice } from '../../components';
import type { Language } from '../../locales';
import { useHasSyncStorageError, type SyncItem } from '../../sync';
import { spacing } from '../../theme';
import { ConflictSheet } from './ConflictSheet';
import { RefusedItemActions } from './RefusedItemActions';

interface SyncIssueProps {
  item: SyncItem | undefined;
  /** The language of the item's text. */
  language?: Language;
}

/** Says why an item cannot be sent, and offers what can be done with it. Renders nothing while all is well. */
export function SyncIssue({ item, language }: SyncIssueProps) {
  const hasStorageError = useHasSyncStorageError();
  if (item === undefined) return null;
  if (item.status === 'pending') return <ErrorNotice error={hasStorageError ? 'device_storage_full' : null} />;
  return item.status === 'conflict' ? <Conflict item={item} language={language} /> : <Refusal item={item} />;
}

function Conflict({ item, language }: SyncIssueProps & { item: SyncItem }) {
  const { t } = useTranslation('unsentWork');
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        title={t('conflict.title')}
        message={t('conflict.message')}
        action={{ label: t('conflict.choose'), onPress: () => setIsChoosing(true) }}
      />
      <ConflictSheet item={item} language={language} visible={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}

function Refusal({ item }: { item: SyncItem }) {
  const { t } = useTranslation('unsentWork');
  const { message, hint } = useDescribeError()(item.errorCode);
  return (
    <View style={styles.refusal}>
      {item.status === 'orphaned' ? (
        <Notice tone="warning" title={t('orphaned.title')} message={t('orphaned.message')} />
      ) : (
        <Notice tone="danger" title={message} message={hint} />
      )}
      <RefusedItemActions item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { gap: spacing.md },
});

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Card, Sheet, Text, useFontScale } from '../../components';
import type { Language } from '../../locales';
import { keepLocalText, useSyncQueue, type SyncItem } from '../../sync';
import { spacing, useTextStyle } from '../../theme';
import { skipCommonStart } from './skipCommonStart';

/** The half line shows that the text goes on. */
const VISIBLE_LINE_COUNT = 5.5;

interface ConflictSheetProps {
  item: SyncItem;
  language?: Language;
  visible: boolean;
  onClose: () => void;
}

export function ConflictSheet({ item, language, visible, onClose }: ConflictSheetProps) {
  const { t } = useTranslation('unsentWork');
  const queue = useSyncQueue();
  const maxTextHeight = VISIBLE_LINE_COUNT * useTextStyle('body', language).lineHeight * useFontScale();
  const content = queue.getContent(item);
  const [localText, remoteText] = skipCommonStart(content?.type === 'text' ? content.text : '', item.remoteText ?? '');
  const versions = [
    { name: 'local', text: localText, keep: () => keepLocalText(queue, item) },
    { name: 'remote', text: remoteText, keep: () => void queue.discard(({ id }) => id === item.id) },
  ] as const;

  return (
    <Sheet visible={visible} title={t('conflict.choose')} onClose={onClose}>
      {versions.map(({ name, text, keep }) => (
        <Card key={name} style={styles.version}>
          <Text variant="captionLabel" color="textMuted">
            {t(`conflict.${name}.title`)}
          </Text>
          <ScrollView nestedScrollEnabled persistentScrollbar tabIndex={0} style={{ maxHeight: maxTextHeight }}>
            <Text language={language}>{text || t('emptyText')}</Text>
          </ScrollView>
          <Button variant="secondary" label={t(`conflict.${name}.keep`)} onPress={keep} />
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  version: { gap: spacing.md },
});

import BookCheck from 'lucide-react-native/icons/book-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOfflineReason } from '../../../api';
import { Button, ErrorNotice, Notice, PictureCover, Sheet, Text } from '../../../components';
import { useDevice } from '../../../device';
import { useAppNavigation } from '../../../routes';
import { spacing } from '../../../theme';
import { useFinishStory } from '../queries';
import { listFinishWarnings, type Story } from '../story';
import { BookDetailFields } from './BookDetailFields';

export function FinishSheet({ story, visible, onClose }: { story: Story; visible: boolean; onClose: () => void }) {
  const { t } = useTranslation(['stories', 'common']);
  const { haptics } = useDevice();
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const finish = useFinishStory(story.id);
  const warnings = listFinishWarnings(story);

  function finishStory() {
    finish.mutate(undefined, {
      onSuccess: () => {
        haptics.play('success');
        onClose();
      },
    });
  }

  return (
    <Sheet
      visible={visible}
      title={t('finish.title')}
      onClose={onClose}
      onHidden={() => {
        if (finish.isSuccess) navigation.navigate('StoryPdf', { storyId: story.id });
      }}
      footer={
        <>
          <ErrorNotice error={finish.error} />
          <Button
            icon={BookCheck}
            label={t(warnings.length > 0 ? 'finish.confirmAnyway' : 'finish.confirm')}
            loading={finish.isPending}
            disabledReason={offlineReason}
            onPress={finishStory}
          />
        </>
      }
    >
      <View style={styles.summary}>
        <PictureCover
          imageKey={story.pages.find((page) => page.thumbnailKey)?.thumbnailKey ?? null}
          seed={story.id}
          style={styles.cover}
        />
        <Text color="textMuted" style={styles.message}>
          {t('finish.message')}
        </Text>
      </View>
      {warnings.map(({ kind, pageNumbers }) => (
        <Notice
          key={kind}
          tone="warning"
          message={t(`finish.warning.${kind}`, { pages: pageNumbers.join(t('common:listSeparator')) })}
        />
      ))}
      <BookDetailFields story={story} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  cover: { width: 84 },
  message: { flex: 1 },
});

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api';
import { Button, IconButton, Text } from '../../../components';
import { useAppNavigation } from '../../../routes';
import { spacing, useIsCompact } from '../../../theme';
import { getProgress, type Story } from '../story';
import { StatusLine } from './StatusLine';

interface EditorActionsProps {
  story: Story;
  onContinue: () => void;
  onOpenMenu: () => void;
}

export function EditorActions({ story, onContinue, onOpenMenu }: EditorActionsProps) {
  const { t } = useTranslation(['stories', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const { id: storyId, status } = story;

  if (status === 'generating') {
    const { step, pageNumber } = getProgress(story);
    return <StatusLine isBusy message={t(`progress.${step}`, { number: pageNumber, total: story.pageCount })} />;
  }
  if (status === 'failed') return null;

  return (
    <>
      {!isOnline && status === 'ready' && (
        <Text variant="caption" color="textMuted" align="center">
          {t('editor.offlineReason')}
        </Text>
      )}
      <View style={styles.row}>
        <IconButton
          variant="raised"
          icon={Volume2}
          label={t('editor.readAloud')}
          onPress={() => navigation.navigate('StoryPlayer', { storyId })}
        />
        {status === 'finished' ? (
          <Button
            icon={isCompact ? undefined : FileText}
            label={t(isOnline ? 'editor.export' : 'editor.openPdf')}
            onPress={() => navigation.navigate('StoryPdf', { storyId })}
            style={styles.primary}
          />
        ) : (
          <Button
            icon={isCompact ? undefined : Sparkles}
            label={t(isCompact ? 'common:continue' : 'change.continue.action')}
            disabled={!isOnline || status !== 'ready' || story.activeChange?.status === 'pending'}
            onPress={onContinue}
            style={styles.primary}
          />
        )}
        <IconButton
          variant="raised"
          icon={Ellipsis}
          label={t('common:more')}
          disabled={status === 'draft'}
          onPress={onOpenMenu}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  primary: { flex: 1 },
});

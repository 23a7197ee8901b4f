import Headphones from 'lucide-react-native/icons/headphones';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode, toApiError, useOfflineReason } from '../../../api';
import { Button, EmptyState, ErrorNotice, Screen } from '../../../components';
import { formatDuration } from '../../../locales';
import { useAppNavigation } from '../../../routes';
import { Scene } from '../../../scenes';
import { surfaces, useSizeClassValue } from '../../../theme';
import { useRetryStory } from '../queries';
import type { Story } from '../story';
import { IdeaSummary } from './IdeaSummary';

interface StoryWaitingProps {
  story: Story;
  /** The server's `Retry-After`. Without it, the story starts only when the user asks. */
  retryAfterSeconds: number | undefined;
}

/** A draft that the server was too busy to start. The countdown keeps running while a tale plays on top. */
export function StoryWaiting({ story, retryAfterSeconds }: StoryWaitingProps) {
  const { t } = useTranslation('stories');
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const retry = useRetryStory(story.id);
  const sceneSize = useSizeClassValue({ compact: 104, regular: 200, wide: 320 });
  const [remainingSeconds, setRemainingSeconds] = useState(retryAfterSeconds);

  function startStory() {
    setRemainingSeconds(undefined);
    retry.mutate(undefined, {
      onError: (error) => {
        if (hasErrorCode(error, 'generation_busy')) setRemainingSeconds(toApiError(error).retryAfterSeconds);
      },
    });
  }

  const countDown = useEffectEvent((seconds: number) =>
    seconds > 1 ? setRemainingSeconds(seconds - 1) : startStory(),
  );
  useEffect(() => {
    if (remainingSeconds === undefined) return undefined;
    const timer = setTimeout(() => countDown(remainingSeconds), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return (
    <Screen
      narrow
      footer={
        <>
          <ErrorNotice error={hasErrorCode(retry.error, 'generation_busy') ? null : retry.error} />
          <Button icon={Headphones} label={t('waiting.tale')} onPress={() => navigation.navigate('FairyTales')} />
          <Button
            variant="text"
            label={t('waiting.tryNow')}
            loading={retry.isPending}
            disabledReason={offlineReason}
            onPress={startStory}
          />
        </>
      }
    >
      <EmptyState
        art={
          <View style={[styles.scene, { width: sceneSize, height: sceneSize }]}>
            <Scene name="moonRabbit" />
          </View>
        }
        title={t('waiting.title')}
        message={
          remainingSeconds === undefined
            ? t('waiting.draft')
            : t('waiting.countdown', { time: formatDuration(remainingSeconds) })
        }
      />
      <IdeaSummary story={story} />
    </Screen>
  );
}

const styles = StyleSheet.create({ scene: { ...surfaces.raised, overflow: 'hidden' } });

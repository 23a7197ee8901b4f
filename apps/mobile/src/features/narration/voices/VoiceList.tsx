import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api';
import { ErrorNotice, LoadingState, Notice, Row, RowGroup, Skeleton } from '../../../components';
import type { Language } from '../../../locales';
import { usePreference } from '../../../session';
import { colors, radius, spacing } from '../../../theme';
import { useDeviceVoices, useServerVoices } from './queries';
import { useInstallHint } from './useInstallHint';
import { useVoiceSample } from './useVoiceSample';
import { findEffectiveOption, getVoiceChoice, voiceChoicesPreference, type VoiceChoice } from './voiceChoice';

interface VoiceOption {
  choice: VoiceChoice;
  label: string;
}

export function VoiceList({ language }: { language: Language }) {
  const { t } = useTranslation('narration');
  const isOnline = useIsOnline();
  const [choices, setChoices] = usePreference(voiceChoicesPreference);
  const serverVoices = useServerVoices(language);
  const deviceVoices = useDeviceVoices(language);
  const sample = useVoiceSample(language);
  const installHint = useInstallHint(language);

  const serverOptions = (serverVoices.data ?? []).map(({ id }, index): VoiceOption => ({
    // The default voice has no id, so that choosing it keeps the audio that was cached before any choice.
    choice: { source: 'server', id: index === 0 ? undefined : id },
    label: t('voices.storyteller', { number: index + 1 }),
  }));
  const deviceOptions = (deviceVoices.data ?? []).map(({ id, name }, index): VoiceOption => ({
    choice: { source: 'device', id },
    label: name ?? t('voices.unnamed', { number: index + 1 }),
  }));
  const selectedOption = findEffectiveOption([...serverOptions, ...deviceOptions], getVoiceChoice(choices, language));

  const renderOption = (option: VoiceOption) => {
    const { choice, label } = option;
    const isPlaying =
      sample.isPending && sample.variables.source === choice.source && sample.variables.id === choice.id;
    return (
      <Row
        key={choice.id ?? 'default'}
        label={label}
        description={isPlaying ? t('voices.playingSample') : undefined}
        leading={<SampleIcon isPlaying={isPlaying} />}
        checked={option === selectedOption}
        onPress={() => {
          void setChoices({ ...choices, [language]: choice });
          sample.mutate(choice);
        }}
      />
    );
  };

  return (
    <>
      {sample.isError && <Notice tone="warning" message={t('voices.sampleFailed')} />}
      {serverVoices.isPending && (
        <LoadingState>
          <Skeleton height={128} />
        </LoadingState>
      )}
      {serverVoices.isLoadingError && isOnline && (
        <ErrorNotice error={serverVoices.error} onRetry={() => void serverVoices.refetch()} />
      )}
      {serverVoices.isLoadingError && !isOnline && <Notice tone="info" message={t('voices.serverOffline')} />}
      <View role="radiogroup" aria-label={t('voices.title')} style={styles.groups}>
        {serverOptions.length > 0 && (
          <RowGroup title={t('voices.serverTitle')} footer={t('voices.serverFooter')}>
            {serverOptions.map(renderOption)}
          </RowGroup>
        )}
        {deviceOptions.length > 0 && (
          <RowGroup title={t('voices.deviceTitle')} footer={t('voices.deviceFooter')}>
            {deviceOptions.map(renderOption)}
          </RowGroup>
        )}
      </View>
      {!deviceVoices.isPending && deviceOptions.length === 0 && <Notice tone="warning" {...installHint} />}
    </>
  );
}

function SampleIcon({ isPlaying }: { isPlaying: boolean }) {
  return (
    <View style={[styles.sampleIcon, isPlaying && styles.playingIcon]}>
      {isPlaying ? (
        <AudioLines color={colors.onPrimary} size={18} />
      ) : (
        <Play color={colors.primary} fill={colors.primary} size={16} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.xl },
  sampleIcon: {
    alignItems: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radius.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
  playingIcon: { backgroundColor: colors.primary },
});

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, Text, useAnnouncement, useMutedAnnouncements } from '../../../components';
import type { Recording } from '../../../device';
import { formatDuration } from '../../../locales';
import { spacing, useIsCompact } from '../../../theme';
import { LevelMeter } from './LevelMeter';
import { RecordButton } from './RecordButton';
import { MAX_RECORDING_SECONDS, type RecordingOutcome } from './useClipRecorder';

const SILENCE_LEVEL = 0.02;
const SILENCE_WARNING_SECONDS = 8;
const LIMIT_WARNING_SECONDS = 60;

const outcomeTones = {
  limitReached: 'success',
  interrupted: 'warning',
  empty: 'warning',
  diskFull: 'danger',
  failed: 'danger',
} as const;

interface RecorderPanelProps {
  recording: Recording | null;
  isBusy: boolean;
  outcome: RecordingOutcome | undefined;
  onStart: () => void;
}

export function RecorderPanel({ recording, isBusy, outcome, onStart }: RecorderPanelProps) {
  const { t } = useTranslation('essays');
  const isCompact = useIsCompact();
  useAnnouncement(outcome === 'saved' ? t('recorder.saved') : null);
  return (
    <View style={styles.panel}>
      {!isCompact && <LevelMeter recording={recording} />}
      <RecordButton
        isRecording={recording !== null}
        disabled={isBusy && recording === null}
        onPress={recording ? () => void recording.stop() : onStart}
      />
      {recording ? (
        <RecordingProgress recording={recording} />
      ) : (
        <Text variant="label" color={outcome === 'saved' ? 'success' : 'text'} align="center">
          {t(outcome === 'saved' ? 'recorder.saved' : 'recorder.invitation')}
        </Text>
      )}
      {isCompact && recording && <LevelMeter recording={recording} />}
      {outcome !== undefined && outcome !== 'cancelled' && outcome !== 'saved' && (
        <Notice
          announced
          tone={outcomeTones[outcome]}
          title={t(`recorder.outcome.${outcome}.title`)}
          message={t(`recorder.outcome.${outcome}.message`)}
          style={styles.notice}
        />
      )}
    </View>
  );
}

function RecordingProgress({ recording }: { recording: Recording }) {
  const { t } = useTranslation('essays');
  const [status, setStatus] = useState({ ...recording.getStatus(), lastSoundSeconds: 0 });
  const { state, durationSeconds, lastSoundSeconds } = status;
  // The microphone would record the screen reader's voice.
  useMutedAnnouncements();

  useEffect(
    () =>
      recording.subscribe((next) =>
        setStatus((previous) => ({
          ...next,
          lastSoundSeconds: next.level > SILENCE_LEVEL ? next.durationSeconds : previous.lastSoundSeconds,
        })),
      ),
    [recording],
  );

  // On Android a phone call does not pause a recording; it only silences the microphone.
  const isSilent = state === 'recording' && durationSeconds - lastSoundSeconds >= SILENCE_WARNING_SECONDS;
  const isNearLimit = MAX_RECORDING_SECONDS - durationSeconds <= LIMIT_WARNING_SECONDS;

  return (
    <>
      <Text role="timer" color="textMuted" align="center">
        <Text variant="title" color="text" language="en" style={styles.elapsed}>
          {formatDuration(Math.floor(durationSeconds))}
        </Text>{' '}
        {t(state === 'paused' ? 'recorder.paused' : 'recorder.running', {
          limit: formatDuration(MAX_RECORDING_SECONDS),
        })}
      </Text>
      {isSilent && <Notice tone="warning" message={t('recorder.silence')} style={styles.notice} />}
      {isNearLimit && <Notice tone="info" message={t('recorder.nearLimit')} style={styles.notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  elapsed: { fontVariant: ['tabular-nums'] },
  notice: { alignSelf: 'stretch', marginTop: spacing.xs },
});

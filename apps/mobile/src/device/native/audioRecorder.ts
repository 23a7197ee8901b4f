import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder as NativeRecorder,
  type PermissionResponse,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioRecorder, PermissionStatus } from '../audio';
import type { AudioFocus } from '../audioFocus';
import type { WakeLock } from '../system';
import { ANDROID_SAMPLE_RATE, PLAYBACK_MODE, RECORDING_MODE } from './audioModes';
import { createRecording } from './recording';

/** ADTS has no index at its end, so unlike M4A it stays playable when the app is killed while recording. */
function getRecorderOptions(): Partial<RecordingOptions> {
  const platformOptions: RecordingOptions['ios' | 'android'] =
    Platform.OS === 'ios'
      ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH, sampleRate: 44_100 }
      : { outputFormat: 'aac_adts', audioEncoder: 'aac', sampleRate: ANDROID_SAMPLE_RATE };
  // The constructor reads the platform's options from the top level.
  return {
    directory: 'document',
    extension: '.aac',
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
    ...platformOptions,
  };
}

/** Android asks again after one refusal, which for the app is the same as not having asked. */
function convertPermission({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createAudioRecorder(audioFocus: AudioFocus, wakeLock: WakeLock): AudioRecorder {
  return {
    getPermission: async () => convertPermission(await getRecordingPermissionsAsync()),
    requestPermission: async () => ((await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied'),
    async prepare() {
      const releaseFocus = audioFocus.acquire({});
      const releaseWakeLock = wakeLock.acquire();
      const releaseSession = async () => {
        releaseWakeLock();
        // This only ends the call-quality Bluetooth route early, so a failure must not fail the recording.
        await setAudioModeAsync(PLAYBACK_MODE).catch(() => undefined);
        releaseFocus();
      };

      let recorder: NativeRecorder | undefined;
      try {
        // Android binds its foreground service during preparation, and only if the mode already asks for it.
        await setAudioModeAsync(RECORDING_MODE);
        recorder = new AudioModule.AudioRecorder(getRecorderOptions());
        await recorder.prepareToRecordAsync();
        return createRecording(recorder, releaseSession);
      } catch (error) {
        recorder?.release();
        await releaseSession();
        throw error;
      }
    },
  };
}

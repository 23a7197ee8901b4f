import { WaveFile } from 'wavefile';

const SAMPLE_RATE = 16_000;

/** The input of a recording. */
export interface AudioSource {
  start: () => void;
  pause: () => void;
  getLevel: () => number;
  /** Resolves to the audio so far, as a WAV file. */
  readWav: () => Promise<BlobPart>;
  close: () => void;
}

/** Supplies the whole of `base64Wav`, however long the recording runs. */
export function createSampleSource(base64Wav: string): AudioSource {
  return {
    start: () => undefined,
    pause: () => undefined,
    close: () => undefined,
    getLevel: () => 0.35 + 0.55 * Math.abs(Math.sin(performance.now() / 130) * Math.cos(performance.now() / 470)),
    readWav: async () => Uint8Array.fromBase64(base64Wav),
  };
}

export async function openMicrophoneSource(): Promise<AudioSource> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext();
  const analyser = new AnalyserNode(context);
  context.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream);
  const chunks: Blob[] = [];
  recorder.addEventListener('dataavailable', ({ data }) => chunks.push(data));

  return {
    start: () => (recorder.state === 'paused' ? recorder.resume() : recorder.start()),
    pause: () => recorder.pause(),
    getLevel() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return Math.min(1, Math.sqrt(Math.max(...samples.map(Math.abs))));
    },
    async readWav() {
      await new Promise((resolve) => {
        recorder.addEventListener('dataavailable', resolve, { once: true });
        recorder.requestData();
      });
      const encodedAudio = await new Blob(chunks).arrayBuffer();
      const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(encodedAudio);
      const wav = new WaveFile();
      wav.fromScratch(1, SAMPLE_RATE, '32f', audio.getChannelData(0));
      wav.toBitDepth('16');
      return new Uint8Array(wav.toBuffer());
    },
    close() {
      stream.getTracks().forEach((track) => track.stop());
      void context.close();
    },
  };
}

export interface LatencyProfile {
  text: { firstCharacterSeconds: number; charactersPerSecond: number; charactersPerChunk: number; concurrency: number };
  image: { seconds: number; concurrency: number };
  transcription: { baseSeconds: number; secondsPerAudioSecond: number; concurrency: number };
  speech: { baseSeconds: number; secondsPerCharacter: number; concurrency: number };
}

export type Capability = keyof LatencyProfile;

/** A model of one self-hosted GPU machine, not a measurement of one. Text and safety share `text`. */
const singleGpu: LatencyProfile = {
  text: { firstCharacterSeconds: 0.5, charactersPerSecond: 160, charactersPerChunk: 8, concurrency: 8 },
  image: { seconds: 5, concurrency: 2 },
  transcription: { baseSeconds: 0.3, secondsPerAudioSecond: 0.05, concurrency: 4 },
  speech: { baseSeconds: 0.3, secondsPerCharacter: 0.004, concurrency: 2 },
};

export const latencyProfiles = {
  singleGpu,
  /**
   * The latencies of `singleGpu` for any number of requests at once. A stream is flushed four times a second rather
   * than twenty, because this one thread shares the CPUs with the API that it measures.
   */
  unlimitedGpus: {
    text: { ...singleGpu.text, charactersPerChunk: 40, concurrency: Infinity },
    image: { ...singleGpu.image, concurrency: Infinity },
    transcription: { ...singleGpu.transcription, concurrency: Infinity },
    speech: { ...singleGpu.speech, concurrency: Infinity },
  },
  /** Slow enough to show progress, for `npm run dev`. */
  demo: {
    ...singleGpu,
    text: { firstCharacterSeconds: 0.2, charactersPerSecond: 600, charactersPerChunk: 8, concurrency: 8 },
    image: { seconds: 1.5, concurrency: 2 },
  },
  instant: {
    text: { firstCharacterSeconds: 0, charactersPerSecond: Infinity, charactersPerChunk: 8, concurrency: Infinity },
    image: { seconds: 0, concurrency: Infinity },
    transcription: { baseSeconds: 0, secondsPerAudioSecond: 0, concurrency: Infinity },
    speech: { baseSeconds: 0, secondsPerCharacter: 0, concurrency: Infinity },
  },
} satisfies Record<string, LatencyProfile>;

export type LatencyProfileName = keyof typeof latencyProfiles;

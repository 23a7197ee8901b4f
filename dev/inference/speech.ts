import wavefile from 'wavefile';

import type { Operation } from './exchange.ts';

const SAMPLE_RATE = 16_000;
const NOTE_SECONDS = 0.5;
const NOTE_FREQUENCIES = [392, 330, 349, 294];

export async function parseSpeechRequest(request: Request): Promise<Operation> {
  const { input } = (await request.json()) as { input: string };
  return {
    request: { capability: 'speech', input },
    async sendReply({ response, profile, script, hold, sleepUntil }) {
      await hold?.released;
      await sleepUntil(profile.speech.baseSeconds + profile.speech.secondsPerCharacter * Array.from(input).length);
      response.writeHead(200, { 'Content-Type': 'audio/wav' }).end(createChimeWav(script.speechSeconds));
    },
  };
}

/** A chime, as 16 kHz mono WAV. It is loud enough to pass the API's silence check, so it serves as a clip too. */
export function createChimeWav(durationSeconds: number): Uint8Array {
  const samples = Int16Array.from({ length: durationSeconds * SAMPLE_RATE }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const frequency = NOTE_FREQUENCIES[Math.floor(seconds / NOTE_SECONDS) % NOTE_FREQUENCIES.length] ?? 0;
    const envelope = 1 - (seconds % NOTE_SECONDS) / NOTE_SECONDS;
    return 8000 * envelope * Math.sin(2 * Math.PI * frequency * seconds);
  });
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', samples);
  return wav.toBuffer();
}

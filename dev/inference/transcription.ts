import { type Operation, sendJson } from './exchange.ts';
import transcripts from './samples/transcripts.json' with { type: 'json' };

const WAV_BYTE_RATE_OFFSET = 28;

export async function parseTranscriptionRequest(request: Request): Promise<Operation> {
  const form = await request.formData();
  const language = form.get('language') as keyof typeof transcripts;
  const wav = Buffer.from(await (form.get('file') as File).arrayBuffer());
  const durationSeconds = wav.length / wav.readUInt32LE(WAV_BYTE_RATE_OFFSET);

  return {
    request: { capability: 'transcription', input: language },
    async sendReply({ response, profile, script, hold, sleepUntil }) {
      const { baseSeconds, secondsPerAudioSecond } = profile.transcription;
      await hold?.released;
      await sleepUntil(baseSeconds + secondsPerAudioSecond * durationSeconds);
      sendJson(response, 200, { text: script.transcript ?? transcripts[language] });
    },
  };
}

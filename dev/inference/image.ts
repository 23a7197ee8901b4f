import path from 'node:path';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';

import { type Operation, sendJson } from './exchange.ts';

const SAMPLE_NAME_PATTERN = /cottage|dinosaur|grandmother|meadow|rabbit|rocket/;
const SAMPLE_SIZE = 768;
const PIXEL_PNG = await sharp({ create: { width: 1, height: 1, channels: 3, background: '#9CC5A1' } })
  .png()
  .toBuffer();

export async function parseImageGeneration(request: Request): Promise<Operation> {
  const { prompt } = (await request.json()) as { prompt: string };
  return createImageOperation(prompt);
}

export async function parseImageEdit(request: Request): Promise<Operation> {
  const form = await request.formData();
  return createImageOperation(form.get('prompt') as string);
}

function createImageOperation(prompt: string): Operation {
  return {
    request: { capability: 'image', input: prompt },
    async sendReply({ response, profile, script, hold, sleepUntil }) {
      const image = script.hasSampleIllustrations ? await renderSample(prompt) : PIXEL_PNG;
      await hold?.released;
      await sleepUntil(profile.image.seconds);
      sendJson(response, 200, { data: [{ b64_json: image.toString('base64') }] });
    },
  };
}

/** Renders the first sample that `prompt` names, mirrored for half of all prompts so that pages and redraws vary. */
function renderSample(prompt: string): Promise<Buffer> {
  const name = SAMPLE_NAME_PATTERN.exec(prompt.toLowerCase())?.[0] ?? 'meadow';
  return sharp(path.join(import.meta.dirname, 'samples', `${name}.svg`), { density: 216 })
    .resize(SAMPLE_SIZE, SAMPLE_SIZE)
    .flop(crc32(prompt) % 2 === 1)
    .jpeg({ quality: 92 })
    .toBuffer();
}

import { type Exchange, type Operation, sendError, sendJson } from './exchange.ts';

interface ChatRequest {
  messages: { role: string; content: string }[];
  stream?: boolean;
  response_format: { json_schema: { name: string } };
}

export async function parseChatRequest(request: Request): Promise<Operation> {
  const body = (await request.json()) as ChatRequest;
  const schemaName = body.response_format.json_schema.name;
  const input: unknown = JSON.parse(body.messages.findLast(({ role }) => role === 'user')?.content ?? '');

  return {
    request: { capability: 'text', schemaName, input },
    async sendReply(exchange) {
      const responder = exchange.script.getResponder(schemaName);
      if (!responder) return sendError(exchange.response, 400, `No responder for schema name "${schemaName}".`);
      const characters = Array.from(JSON.stringify(responder(input as never)));
      await (body.stream ? streamCompletion : sendCompletion)(exchange, characters);
    },
  };
}

async function sendCompletion(exchange: Exchange, characters: string[]): Promise<void> {
  await exchange.hold?.released;
  await sleepUntilGenerated(exchange, characters.length);
  const message = { role: 'assistant', content: characters.join('') };
  sendJson(exchange.response, 200, { choices: [{ index: 0, message, finish_reason: 'stop' }] });
}

async function streamCompletion(exchange: Exchange, characters: string[]): Promise<void> {
  const { response, hold } = exchange;
  const { charactersPerChunk } = exchange.profile.text;
  const sendChunk = (delta: object, finishReason: string | null) =>
    response.write(`data: ${JSON.stringify({ choices: [{ index: 0, delta, finish_reason: finishReason }] })}\n\n`);

  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  sendChunk({ role: 'assistant', content: null }, null);
  for (let startIndex = 0; startIndex < characters.length; startIndex += charactersPerChunk) {
    const endIndex = Math.min(startIndex + charactersPerChunk, characters.length);
    if (hold && endIndex > hold.streamedRatio * characters.length) await hold.released;
    await sleepUntilGenerated(exchange, endIndex);
    sendChunk({ content: characters.slice(startIndex, endIndex).join('') }, null);
  }
  sendChunk({}, 'stop');
  response.end('data: [DONE]\n\n');
}

function sleepUntilGenerated({ profile, sleepUntil }: Exchange, characterCount: number): Promise<void> {
  return sleepUntil(profile.text.firstCharacterSeconds + characterCount / profile.text.charactersPerSecond);
}

import type { Capability } from './latency.ts';
import { type Responder, responders } from './responders/index.ts';

/** A capability, or the JSON schema name of a chat request, such as `story_pages`. */
export type Target = Capability | (string & {});

/** `error` is HTTP 500, `refusal` HTTP 400, `stall` never answers, `reset` drops the connection, `garble` sends noise. */
export type Fault = 'error' | 'refusal' | 'stall' | 'reset' | 'garble';

export interface RecordedRequest {
  capability: Capability;
  schemaName?: string;
  /** The chat request's data, the image prompt, the transcription language or the text to speak. */
  input: unknown;
}

interface RuleOptions {
  /** How many matching requests pass before the rule applies. */
  skipCount?: number;
  /** How many requests the rule applies to. */
  count?: number;
}

export interface Hold {
  released: Promise<void>;
  /** The share of a chat reply that is streamed before the pause. */
  streamedRatio: number;
}

interface Rule extends Required<RuleOptions> {
  target: Target;
  fault?: Fault;
  hold?: Hold;
}

/** What a test or benchmark tells the fake inference server to do, and what the server has been asked. */
export class InferenceScript {
  readonly requests: RecordedRequest[] = [];
  /** Replaces the fixed transcript. */
  transcript: string | undefined;
  /** The length of every narration. */
  speechSeconds = 2;
  /** Whether illustrations are painted samples rather than a 1x1 PNG. */
  hasSampleIllustrations = false;

  readonly #responders = new Map<string, Responder>();
  readonly #releases: (() => void)[] = [];
  #rules: Rule[] = [];

  /** Makes requests to `target` fail until the returned function is called. */
  injectFault(target: Target, fault: Fault, options?: RuleOptions): () => void {
    return this.#addRule({ target, fault, ...options });
  }

  /** Keeps replies from `target` back until the returned function is called. */
  holdReplies(
    target: Target,
    { streamedRatio = 0, ...options }: RuleOptions & { streamedRatio?: number } = {},
  ): () => void {
    const { promise: released, resolve } = Promise.withResolvers<void>();
    this.#addRule({ target, hold: { released, streamedRatio }, ...options });
    this.#releases.push(resolve);
    return resolve;
  }

  setResponder(schemaName: string, responder: Responder): void {
    this.#responders.set(schemaName, responder);
  }

  getResponder(schemaName: string): Responder | undefined {
    return this.#responders.get(schemaName) ?? responders[schemaName];
  }

  /** Records `request` and returns the first rule that applies to it. */
  takeRule(request: RecordedRequest): Rule | undefined {
    this.requests.push(request);
    for (const rule of this.#rules) {
      if (rule.target !== request.capability && rule.target !== request.schemaName) continue;
      if (rule.skipCount-- <= 0 && rule.count-- > 0) return rule;
    }
    return undefined;
  }

  reset(): void {
    for (const release of this.#releases.splice(0)) release();
    this.#rules = [];
    this.#responders.clear();
    this.requests.length = 0;
    this.transcript = undefined;
    this.speechSeconds = 2;
    this.hasSampleIllustrations = false;
  }

  #addRule(fields: Omit<Rule, keyof RuleOptions> & RuleOptions): () => void {
    const rule = { skipCount: 0, count: Infinity, ...fields };
    this.#rules.push(rule);
    return () => {
      rule.count = 0;
    };
  }
}

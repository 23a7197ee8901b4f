/** Turns the data of a chat request (its last user message, parsed) into the reply that a model would give. */
export type Responder = (input: never) => object;

/** By the request's JSON schema name. */
export const responders: Record<string, Responder> = {};

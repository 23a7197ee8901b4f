import { getErrorCode } from './nativeErrorCode';

const IDENTIFIER = /^\w{1,60}$/;
const STACK_FRAME = /^\s+at .*(:\d+:\d+|\(native\))\)?$/;

/** Returns an error with only the name, code and stack frames of `error`. A message can quote a story or a name. */
export function scrubError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);
  const label = [error.name, getErrorCode(error)].filter((part) => part !== null && IDENTIFIER.test(part)).join(' ');
  // The stack starts with the message, whose own lines could look like frames.
  const stackLines = (error.stack ?? '').replace(`: ${error.message}`, '').split('\n');
  const scrubbedError = new Error(label);
  scrubbedError.stack = [`Error: ${label}`, ...stackLines.filter((line) => STACK_FRAME.test(line))].join('\n');
  return scrubbedError;
}

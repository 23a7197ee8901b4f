import which from 'which';

/** A program or service that the README lists is missing. The message is one line that names it. */
export class MissingPrerequisiteError extends Error {}

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new MissingPrerequisiteError('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function findCargo(): string {
  const executablePath = which.sync('cargo', { nothrow: true });
  if (!executablePath) throw new MissingPrerequisiteError('cargo is not on PATH. Install Rust 1.95 or later.');
  return executablePath;
}

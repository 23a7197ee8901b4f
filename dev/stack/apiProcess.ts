import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { execa } from 'execa';

import { apiDirectory } from '../paths.ts';
import { findCargo } from './prerequisites.ts';
import { waitUntil } from './waitUntil.ts';

export type Environment = Record<string, string | undefined>;

export interface ApiProcess {
  url: string;
  pid: number;
  /** Everything that the process has logged so far. */
  getLog(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface ApiOptions {
  executablePath: string;
  /** The whole environment of the process; must hold `BIND_ADDRESS`. */
  environment: Environment;
  onLog?: (text: string) => void;
}

/** Builds the server, showing Cargo's progress, and returns its path. `API_EXECUTABLE` names a prebuilt one. */
export async function buildApi(profile: 'dev' | 'release'): Promise<string> {
  if (process.env.API_EXECUTABLE) return process.env.API_EXECUTABLE;
  await execa(findCargo(), ['build', '--locked', '--profile', profile], { cwd: apiDirectory, stdio: 'inherit' });
  const targetDirectory = path.resolve(apiDirectory, process.env.CARGO_TARGET_DIR ?? 'target');
  return path.join(targetDirectory, profile === 'dev' ? 'debug' : 'release', 'dotori-api');
}

export async function startApi({ executablePath, environment, onLog }: ApiOptions): Promise<ApiProcess> {
  const url = `http://${environment.BIND_ADDRESS?.replace('0.0.0.0', '127.0.0.1')}`;
  const child = spawn(executablePath, ['serve'], { env: environment as NodeJS.ProcessEnv });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      log += text;
      onLog?.(text);
    });
  }

  await waitUntil(`the API at ${url}`, () => {
    if (child.exitCode !== null) throw new Error(`The API exited with code ${child.exitCode}:\n${log}`);
    return log.includes('listening');
  });

  return {
    url,
    pid: Number(child.pid),
    getLog: () => log,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}

import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { type InferenceOptions, type InferenceServer, startInferenceServer } from '../inference/server.ts';
import { type ApiProcess, type Environment, startApi } from './apiProcess.ts';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, replaceDatabaseName } from './database.ts';
import { type SmtpInbox, startSmtpInbox } from './smtpInbox.ts';

/** The real API on its own database and storage directory, with fake servers behind it. */
export interface ScratchStack {
  api: ApiProcess;
  inference: InferenceServer;
  inbox: SmtpInbox;
  databaseUrl: string;
  storageDirectory: string;
  /** Starts another API process on the same database and storage directory. `stop` ends it too. */
  startReplica(environment?: Environment): Promise<ApiProcess>;
  stop(): Promise<void>;
}

export interface ScratchStackOptions {
  executablePath: string;
  inference?: InferenceOptions;
  /** Overrides the API's variables. */
  environment?: Environment;
}

export async function startScratchStack(options: ScratchStackOptions): Promise<ScratchStack> {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `dotori_scratch_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'dotori-storage-'));
  const inference = await startInferenceServer(options.inference);
  const inbox = await startSmtpInbox();
  const jwtSecret = randomBytes(32).toString('hex');
  const apiProcesses: ApiProcess[] = [];

  async function startReplica(environment: Environment = {}): Promise<ApiProcess> {
    const variables = { ...options.environment, ...environment };
    const bindAddress = variables.BIND_ADDRESS ?? `127.0.0.1:${await getPort()}`;
    const api = await startApi({
      executablePath: options.executablePath,
      environment: {
        BIND_ADDRESS: bindAddress,
        PUBLIC_URL: `http://${bindAddress}`,
        DATABASE_URL: databaseUrl,
        STORAGE_DIRECTORY: storageDirectory,
        JWT_SECRET: jwtSecret,
        SMTP_URL: inbox.url,
        MAIL_FROM: 'Dotori <dotori@example.test>',
        // Every account of a run signs in from loopback.
        CODE_SENDS_PER_IP_PER_HOUR: '100000',
        ...inference.environment,
        ...variables,
      },
    });
    apiProcesses.push(api);
    return api;
  }

  async function stop(): Promise<void> {
    await Promise.all(apiProcesses.map((api) => api.stop('SIGKILL')));
    await Promise.all([inference.stop(), inbox.stop(), dropDatabase(databaseUrl)]);
    await rm(storageDirectory, { recursive: true });
  }

  const api = await startReplica().catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { api, inference, inbox, databaseUrl, storageDirectory, startReplica, stop };
}

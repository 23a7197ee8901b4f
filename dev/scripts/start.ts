/** `npm run dev`: the real API with fake servers behind it, the Expo dev server and the browser preview. */
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { execa } from 'execa';

import { signIn } from '../client/account.ts';
import { GUARDIAN_PIN } from '../client/guardian.ts';
import { startInferenceServer } from '../inference/server.ts';
import { mobileDirectory, previewDirectory, repositoryDirectory } from '../paths.ts';
import { buildApi, type Environment, startApi } from '../stack/apiProcess.ts';
import { createDatabaseIfMissing, getDatabaseUrl } from '../stack/database.ts';
import { startOidcProvider } from '../stack/oidcProvider.ts';
import { findChromium, MissingPrerequisiteError } from '../stack/prerequisites.ts';
import { expoEnvironment } from '../stack/previewBuild.ts';
import { startPrintServer } from '../stack/printServer.ts';
import { startSmtpInbox } from '../stack/smtpInbox.ts';
import { DEMO_EMAIL, seedDemoFamily } from './seedDemoFamily.ts';

const EXPO_PORT = 8081;
const PREVIEW_PORT = 8082;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;
const dataDirectory = path.join(repositoryDirectory, '.dev-data');

/** The secret is kept between runs, so that a restart signs nobody out. */
async function loadJwtSecret(): Promise<string> {
  const secretPath = path.join(dataDirectory, 'jwt-secret');
  if (!existsSync(secretPath)) await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFile(secretPath, 'utf8');
}

/** Drops the fake's variables of each capability for which `.env` names a real server. */
function omitConfiguredCapabilities(fakeVariables: Environment): Environment {
  return Object.fromEntries(
    Object.entries(fakeVariables).filter(([name]) => !process.env[`${name.split('_')[0]}_BASE_URL`]),
  );
}

async function runExpo(projectDirectory: string, options: string[], environment: Environment): Promise<void> {
  await execa('expo', ['start', ...options], {
    cwd: projectDirectory,
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...expoEnvironment, BROWSER: 'none', ...environment },
  });
}

async function runDevelopmentStack(): Promise<void> {
  const chromiumPath = findChromium();
  await createDatabaseIfMissing(getDatabaseUrl());
  const executablePath = await buildApi('dev');
  await mkdir(dataDirectory, { recursive: true });

  const bindAddress = process.env.BIND_ADDRESS ?? '127.0.0.1:8080';
  const apiUrl = process.env.PUBLIC_URL ?? `http://${bindAddress}`;
  const [inference, inbox, google, apple, printServer] = await Promise.all([
    startInferenceServer({ profile: 'demo' }),
    startSmtpInbox(({ to, subject, code }) => console.log(`Mail to ${to}: ${code ? `code ${code}` : subject}`)),
    startOidcProvider('google', apiUrl),
    startOidcProvider('apple', apiUrl),
    chromium.launch({ executablePath: chromiumPath, handleSIGINT: false }).then(startPrintServer),
  ]);
  inference.script.hasSampleIllustrations = true;
  inference.script.speechSeconds = 6;

  const fakeVariables = omitConfiguredCapabilities(inference.environment);
  const api = await startApi({
    executablePath,
    onLog: (text) => process.stdout.write(text),
    environment: {
      BIND_ADDRESS: bindAddress,
      PUBLIC_URL: apiUrl,
      DATABASE_URL: getDatabaseUrl(),
      STORAGE_DIRECTORY: path.join(dataDirectory, 'storage'),
      JWT_SECRET: await loadJwtSecret(),
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Dotori <dotori@dotori.test>',
      CODE_RESEND_SECONDS: '0',
      CORS_ALLOWED_ORIGINS: previewUrl,
      OIDC_APP_REDIRECT_URI: `${previewUrl}/auth-callback.html`,
      RUST_LOG: 'warn,dotori_api::startup=info',
      ...fakeVariables,
      ...google.environment,
      ...apple.environment,
      ...process.env,
    },
  });
  process.on('exit', () => void api.stop());

  // Seeding needs the sign-in code, which only the development inbox can read.
  const seedMarkerPath = path.join(dataDirectory, 'seeded');
  if (!process.env.SMTP_URL && !existsSync(seedMarkerPath)) {
    console.log('Making the demo family…');
    await seedDemoFamily(await signIn({ api, inbox }, { email: DEMO_EMAIL }));
    await writeFile(seedMarkerPath, '');
  }

  console.log(`
  Browser preview  ${previewUrl}
  Expo dev server  port ${EXPO_PORT}, for a development build on a phone
  API              ${apiUrl}
  Stories          ${fakeVariables.TEXT_BASE_URL ? 'canned, until TEXT_BASE_URL is set in .env' : process.env.TEXT_BASE_URL}
  Demo login       ${DEMO_EMAIL}; the sign-in code is printed here; guardian PIN ${GUARDIAN_PIN}
`);

  const appEnvironment = { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_PRINT_SERVER_URL: printServer.url };
  await Promise.race([
    runExpo(mobileDirectory, ['--dev-client', '--port', String(EXPO_PORT)], appEnvironment),
    runExpo(previewDirectory, ['--web', '--localhost', '--port', String(PREVIEW_PORT)], appEnvironment),
  ]);
}

// Exiting ends every child: execa and Playwright clean up theirs, and the API has an exit handler.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

try {
  await runDevelopmentStack();
  process.exit();
} catch (error) {
  console.error(error instanceof MissingPrerequisiteError ? error.message : error);
  process.exit(1);
}

/** Writes `openapi.json`, the API types and the license list. With `--check`, fails when any is stale. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';
import openapiTS, { astToString } from 'openapi-typescript';

import { apiDirectory, mobileDirectory, repositoryDirectory } from '../paths.ts';
import { buildApi } from '../stack/apiProcess.ts';
import { collectLicenses } from './collectLicenses.ts';

interface OpenApiDocument {
  'x-limits': Record<string, number>;
}

async function generateTypes(openApiJson: string): Promise<string> {
  const document = JSON.parse(openApiJson) as OpenApiDocument;
  return [
    '// Generated from apps/api/openapi.json by `npm run generate`. Do not edit.',
    astToString(await openapiTS(openApiJson, { enumValues: true, defaultNonNullable: false })),
    "export type Schemas = components['schemas'];",
    `export const limits = ${JSON.stringify(document['x-limits'], null, 4)} as const;\n`,
  ].join('\n');
}

const { stdout: openApiJson } = await execa(await buildApi('dev'), ['openapi']);
const contentByPath = {
  [path.join(apiDirectory, 'openapi.json')]: `${openApiJson}\n`,
  [path.join(repositoryDirectory, 'packages/api-types/src/generated/index.ts')]: await generateTypes(openApiJson),
  [path.join(mobileDirectory, 'src/features/settings/licenses.json')]:
    `${JSON.stringify(await collectLicenses(), null, 2)}\n`,
};

for (const [filePath, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  } else if ((await readFile(filePath, 'utf8')) !== content) {
    console.error(`${path.relative(repositoryDirectory, filePath)} is stale. Run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}

import { readdir, readFile } from 'node:fs/promises';
import { findPackageJSON } from 'node:module';
import path from 'node:path';

import { mobileDirectory } from '../paths.ts';

interface PackageManifest {
  license?: string;
  dependencies?: Record<string, string>;
}

const appManifestPath = path.join(mobileDirectory, 'package.json');

async function readManifest(manifestPath: string): Promise<PackageManifest> {
  return JSON.parse(await readFile(manifestPath, 'utf8')) as PackageManifest;
}

/** License files are wrapped for a terminal, which leaves ragged lines on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

async function readLicense(name: string) {
  const manifestPath = findPackageJSON(name, appManifestPath);
  if (!manifestPath) throw new Error(`Package "${name}" is not installed.`);
  const { license } = await readManifest(manifestPath);
  if (!license) throw new Error(`Package "${name}" declares no license.`);

  const directory = path.dirname(manifestPath);
  const fileNames = (await readdir(directory)).filter((fileName) => /^licen[cs]e/i.test(fileName)).sort();
  const texts = await Promise.all(fileNames.map((fileName) => readFile(path.join(directory, fileName), 'utf8')));
  return { name, license, text: unwrapParagraphs(texts.join('\n\n')) || `Licensed under ${license}.` };
}

/** Returns the license of each of the app's direct dependencies, for its Licenses screen. */
export async function collectLicenses() {
  const { dependencies = {} } = await readManifest(appManifestPath);
  const names = Object.keys(dependencies).filter((name) => !name.startsWith('@dotori/'));
  return Promise.all(names.sort().map(readLicense));
}

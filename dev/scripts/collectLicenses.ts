import { readdir, readFile } from 'node:fs/promises';
import { findPackageJSON } from 'node:module';
import path from 'node:path';

import { mobileDirectory } from '../paths.ts';

interface PackageManifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

/** Libraries depend on these for their builds, their types, Node or the web. None of them reaches the phone. */
const UNSHIPPED_PACKAGES = [
  /^@dotori\//,
  /^@types\//,
  /^@babel\/(?!runtime$)/,
  /^@jridgewell\//,
  /^@expo\/(?!(dom-webview|log-box|log-box-utils)$)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(babel-preset-expo|expo-modules-autolinking|expo-modules-cli|flow-parser|hermes-compiler|metro-source-map)$/,
  /^(convert-source-map|react-devtools-core|resolve-from|tinyglobby|ws|xml2js|yargs)$/,
  /^(firebase|follow-redirects|form-data|https-proxy-agent)$/,
];

async function readManifest(manifestPath: string): Promise<PackageManifest> {
  return JSON.parse(await readFile(manifestPath, 'utf8')) as PackageManifest;
}

/** Returns the manifest paths of the direct and transitive dependencies of `rootManifestPath`. */
async function listShippedManifests(rootManifestPath: string): Promise<string[]> {
  const manifestPaths = new Set([rootManifestPath]);
  // Iterating a set also visits the entries that are added meanwhile.
  for (const manifestPath of manifestPaths) {
    const { dependencies = {} } = await readManifest(manifestPath);
    for (const name of Object.keys(dependencies)) {
      if (UNSHIPPED_PACKAGES.some((pattern) => pattern.test(name))) continue;
      const dependencyPath = findPackageJSON(name, manifestPath);
      if (!dependencyPath) throw new Error(`Package "${name}" is not installed.`);
      manifestPaths.add(dependencyPath);
    }
  }
  return [...manifestPaths].slice(1);
}

/** License files are wrapped for a terminal, which leaves ragged lines on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

async function readLicense(manifestPath: string) {
  const { name, license } = await readManifest(manifestPath);
  if (!license) throw new Error(`Package "${name}" declares no license.`);

  const directory = path.dirname(manifestPath);
  const fileNames = (await readdir(directory)).filter((fileName) => /^licen[cs]e/i.test(fileName)).sort();
  const texts = await Promise.all(fileNames.map((fileName) => readFile(path.join(directory, fileName), 'utf8')));
  return { name, license, text: unwrapParagraphs(texts.join('\n\n')) || `Licensed under ${license}.` };
}

/** Returns the license of each npm package that the app ships, for its Licenses screen. */
export async function collectLicenses() {
  const manifestPaths = await listShippedManifests(path.join(mobileDirectory, 'package.json'));
  const licenses = await Promise.all(manifestPaths.map(readLicense));
  // A package that is installed in several versions is listed once.
  const licensesByName = new Map(licenses.map((entry) => [entry.name, entry]));
  return [...licensesByName.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
}

// Exports the iOS and Android bundles, and fails when one is too large or holds non-app code.

import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findBundleViolations } from './bundle-rules';
import { runExpoExport } from './expo-cli';
import { REPOSITORY_DIRECTORY } from './project-paths';

const PLATFORMS = ['ios', 'android'];

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Prints the size of a platform's bundle and returns its violations. */
function checkBundle(outputDirectory: string, platform: string): string[] {
  const { fileMetadata } = readJson(
    path.join(outputDirectory, 'metadata.json')
  );
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const sizeBytes = statSync(bundlePath).size;
  const sourcePaths: string[] = readJson(`${bundlePath}.map`).sources;
  console.log(
    `${platform}: ${sizeBytes.toLocaleString('en-US')} bytes, ${sourcePaths.length} modules`
  );
  return findBundleViolations({ sizeBytes, sourcePaths }).map(
    (violation) => `${platform}: ${violation}`
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ridgelink-native-'));
try {
  runExpoExport(REPOSITORY_DIRECTORY, [
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
    `--output-dir=${outputDirectory}`,
  ]);
  const violations = PLATFORMS.flatMap((platform) =>
    checkBundle(outputDirectory, platform)
  );
  if (violations.length > 0) {
    console.error(violations.join('\n'));
    process.exitCode = 1;
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}

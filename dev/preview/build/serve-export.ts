// Exports the preview to a temporary directory and serves it on loopback.
// Usage: tsx serve-export.ts <port> <propagation server URL>

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { context } from 'esbuild';

import { runExpoExport } from '../../expo-cli';
import { PREVIEW_DIRECTORY } from '../../project-paths';
import { writePreviewAssets } from './write-preview-assets';

async function serveExport(port: number, serverUrl: string): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ridgelink-web-'));
  process.on('exit', () =>
    rmSync(outputDirectory, { recursive: true, force: true })
  );
  process.on('SIGINT', () => process.exit());
  process.on('SIGTERM', () => process.exit());

  runExpoExport(PREVIEW_DIRECTORY, [
    '--platform=web',
    '--no-minify',
    `--output-dir=${outputDirectory}`,
  ]);
  writePreviewAssets(outputDirectory, { serverUrl });

  const staticServer = await context({});
  await staticServer.serve({
    host: '127.0.0.1',
    port,
    servedir: outputDirectory,
    fallback: path.join(outputDirectory, 'index.html'),
  });
}

const [port, serverUrl] = process.argv.slice(2);
if (!port || !serverUrl) {
  throw new Error('Expected the arguments <port> <propagation server URL>');
}
serveExport(Number(port), serverUrl);

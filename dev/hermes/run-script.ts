// Runs app code on Hermes or on Node, from the same source.

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

import { REPOSITORY_DIRECTORY } from '../project-paths';

export type Engine = 'hermes' | 'node';

interface ScriptCall {
  readonly modulePath: string;
  /** An exported function. Its argument and its result, which may be a promise, are JSON values. */
  readonly functionName: string;
  readonly argument?: unknown;
}

const HERMES_DIRECTORIES: Partial<Record<string, string>> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
};
const hermesDirectory =
  HERMES_DIRECTORIES[`${process.platform}-${process.arch}`];

/** Undefined on a platform for which hermes-engine-cli has no build. */
export const HERMES_PATH =
  hermesDirectory &&
  path.join(
    REPOSITORY_DIRECTORY,
    'node_modules/hermes-engine-cli',
    hermesDirectory,
    'hermes'
  );

/** Calls the function in a new process of `engine`, and throws when it fails. */
export function runScript<Result>(engine: Engine, call: ScriptCall): Result {
  const executablePath = engine === 'node' ? process.execPath : HERMES_PATH;
  if (!executablePath) {
    throw new Error(
      `Hermes has no build for ${process.platform}-${process.arch}`
    );
  }
  const directory = mkdtempSync(path.join(tmpdir(), 'ridgelink-script-'));
  try {
    const scriptPath = path.join(directory, 'script.cjs');
    const argumentText = JSON.stringify(JSON.stringify(call.argument ?? null));
    writeFileSync(
      scriptPath,
      `var argumentJson = ${argumentText};\n${buildScript(engine, call)}`
    );
    const flags = engine === 'hermes' ? ['-O', '-w'] : [];
    const output = execFileSync(executablePath, [...flags, scriptPath], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
    const { result, error } = JSON.parse(output.trimEnd().split('\n').at(-1)!);
    if (error)
      throw new Error(`${call.functionName} failed on ${engine}: ${error}`);
    return result;
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function buildScript(
  engine: Engine,
  { modulePath, functionName }: ScriptCall
): string {
  const { outputFiles } = buildSync({
    stdin: {
      resolveDir: __dirname,
      contents: `
        ${engine === 'hermes' ? "import './engine-globals.js'; import './expo-globals.js';" : ''}
        import { ${functionName} as run } from ${JSON.stringify(modulePath)};
        Promise.resolve(JSON.parse(argumentJson))
          .then(run)
          .then((result) => ({ result }), (error) => ({ error: error.stack }))
          .then((outcome) => console.log(JSON.stringify(outcome)));`,
    },
    bundle: true,
    write: false,
    // Metro's order of resolution.
    platform: 'browser',
    mainFields: ['react-native', 'browser', 'main', 'module'],
    conditions: ['react-native'],
    define: { __DEV__: 'false' },
    loader: { '.data': 'text' },
  });
  const bundle = outputFiles[0]!.text;
  return engine === 'hermes' ? transpileForHermes(bundle) : bundle;
}

/** Hermes 0.12 predates classes and block scoping, which the preset's default profile compiles away. */
function transpileForHermes(source: string): string {
  return transformSync(source, {
    filename: 'script.js',
    babelrc: false,
    configFile: false,
    compact: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        {
          enableBabelRuntime: false,
          dev: false,
          unstable_transformProfile: 'default',
        },
      ],
    ],
  })!.code!;
}

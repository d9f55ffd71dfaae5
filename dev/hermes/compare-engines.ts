// Runs each file in cases/ on Hermes and on Node, and fails when their results differ. Such a file
// exports `runCases`, which returns JSON. Arguments select files by name.

import { deepStrictEqual } from 'node:assert';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { type Engine, HERMES_PATH, runScript } from './run-script';

const CASES_DIRECTORY = path.join(__dirname, 'cases');
/** The engines' trigonometric functions differ in their last digits. */
const SIGNIFICANT_DIGIT_COUNT = 11;

function runCases(engine: Engine, fileName: string): unknown {
  const results = runScript(engine, {
    modulePath: path.join(CASES_DIRECTORY, fileName),
    functionName: 'runCases',
  });
  return JSON.parse(JSON.stringify(results), (_key, value) =>
    typeof value === 'number'
      ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
      : value
  );
}

const selectedNames = process.argv.slice(2);
const fileNames = readdirSync(CASES_DIRECTORY).filter(
  (fileName) =>
    selectedNames.length === 0 ||
    selectedNames.includes(path.parse(fileName).name)
);
for (const fileName of fileNames) {
  test(
    `${fileName} gives the same results on Hermes and Node`,
    { skip: !HERMES_PATH && 'Hermes has no build for this platform' },
    () =>
      deepStrictEqual(runCases('hermes', fileName), runCases('node', fileName))
  );
}

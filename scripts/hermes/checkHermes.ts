/** Runs the screen analysis and all signals on a Hermes VM, and compares the records with Node's. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from '@swc/core';
import { buildSync } from 'esbuild';
import sharp from 'sharp';

import { SIGNAL_KEYS } from '@/lib/detection/signalScore';
import type { ScanRecord } from '@/lib/scan/scanRecord';
import { exitWithError } from '@/scripts/node/commandLine';
import { createNodeModelRuntime } from '@/scripts/node/nodeModelRuntime';
import { renderPixels } from '@/scripts/node/sharpImage';
import { PORTRAIT_PATH } from '@/test/support/faceVideo';

import type { HermesInput } from './hermesMain';
import { createRecordingRuntime, type ModelRecording } from './modelRecording';
import { runScenarios } from './scenarios';

const SCORE_TOLERANCE = 0.001;
const BUNDLE_PATH = path.resolve(__dirname, '../../output/hermes.js');
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
/** Expo's runtime defines this symbol before any app code runs. */
const EXPO_POLYFILL = "Symbol.asyncIterator = Symbol.for('Symbol.asyncIterator');";

/** The CLI's VM is older than the app's, so the bundle's syntax is lowered to ES5. */
function buildBundle(input: HermesInput): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'hermesMain.ts')],
    bundle: true,
    write: false,
    target: 'es2020',
  });
  const lowered = transformSync(outputFiles[0].text, { isModule: false, jsc: { target: 'es5' } });
  const inputDeclaration = `var HERMES_INPUT_JSON = ${JSON.stringify(JSON.stringify(input))};`;
  return [EXPO_POLYFILL, inputDeclaration, lowered.code].join('\n');
}

function runOnHermes(input: HermesInput): ScanRecord[] {
  mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  writeFileSync(BUNDLE_PATH, buildBundle(input));
  const hermesPath = require.resolve(`hermes-engine-cli/${HERMES_DIRECTORY}/hermes`);
  const { records, error } = JSON.parse(
    execFileSync(hermesPath, ['-w', BUNDLE_PATH], { encoding: 'utf8' }),
  );
  if (error) throw new Error(`Hermes threw ${error}`);
  return records;
}

function compareRecords(actual: ScanRecord, expected: ScanRecord): void {
  assert.equal(actual.qualityFlag, expected.qualityFlag);
  assert.equal(actual.framesAnalysed, expected.framesAnalysed);
  for (const [index, { key, score }] of expected.signals.entries()) {
    const actualScore = actual.signals[index].score;
    const comparison = `${expected.depth} ${key}: Node ${score}, Hermes ${actualScore}`;
    assert.ok(Math.abs((actualScore ?? -1) - (score ?? -1)) <= SCORE_TOLERANCE, comparison);
    console.log(comparison);
  }
}

async function checkHermes(): Promise<void> {
  const portrait = await renderPixels(sharp(PORTRAIT_PATH));
  const recording: ModelRecording = {};
  const expected = await runScenarios(
    createRecordingRuntime(createNodeModelRuntime(), recording),
    portrait,
  );
  const scoredKeys = expected[1].signals
    .filter(({ applicable }) => applicable)
    .map(({ key }) => key);
  assert.deepEqual(scoredKeys, SIGNAL_KEYS, 'the DEEP scenario must exercise every signal');
  assert.ok(
    Object.keys(recording).some((queueName) => queueName.startsWith('faceClassifier')),
    'the DEEP scenario must exercise the swap heads',
  );

  const { width, height, data } = portrait;
  const actual = runOnHermes({
    portrait: { width, height, base64: Buffer.from(data).toString('base64') },
    recording,
  });
  expected.forEach((record, index) => compareRecords(actual[index], record));
}

checkHermes().catch(exitWithError);

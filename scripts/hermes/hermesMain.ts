import { toByteArray } from 'base64-js';

import type { Size } from '@/lib/detection/image';

import { createReplayRuntime, type ModelRecording } from './modelRecording';
import { runScenarios } from './scenarios';

export interface HermesInput {
  portrait: Size & { base64: string };
  recording: ModelRecording;
}

/** `checkHermes.ts` prepends the input to the bundle; `print` is the Hermes CLI's output. */
declare const HERMES_INPUT_JSON: string;
declare function print(text: string): void;

const { portrait, recording }: HermesInput = JSON.parse(HERMES_INPUT_JSON);
runScenarios(createReplayRuntime(recording), {
  ...portrait,
  data: toByteArray(portrait.base64),
}).then(
  (records) => print(JSON.stringify({ records })),
  (error: Error) => print(JSON.stringify({ error: error.stack })),
);

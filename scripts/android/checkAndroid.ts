/** Runs every check of the Android side that needs no Android SDK, or only the named ones. */
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';
import { lintKotlin, testKotlin } from './checkKotlin';
import { checkPrebuild } from './checkPrebuild';
import { PROJECT_DIRECTORY } from './project';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output');
const CHECKS: Record<string, (scratchDirectory: string) => void | Promise<void>> = {
  ktlint: lintKotlin,
  kotlin: testKotlin,
  autolinking: checkAutolinking,
  prebuild: checkPrebuild,
  bundle: checkBundle,
};

async function runCheck(name: string): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const scratchDirectory = mkdtempSync(path.join(OUTPUT_DIRECTORY, 'android-check-'));
  try {
    if (!Object.hasOwn(CHECKS, name)) {
      throw new Error(`unknown check; expected one of ${Object.keys(CHECKS).join(', ')}`);
    }
    await CHECKS[name](scratchDirectory);
    console.log(`PASS ${name}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  } finally {
    rmSync(scratchDirectory, { recursive: true });
  }
}

async function runChecks(names: string[]): Promise<void> {
  for (const name of names.length > 0 ? names : Object.keys(CHECKS)) await runCheck(name);
}

void runChecks(process.argv.slice(2));

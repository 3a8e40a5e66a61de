import path from 'node:path';

import {
  listKotlinFiles,
  listModuleNames,
  listModuleSources,
  PROJECT_DIRECTORY,
  runCommand,
} from './project';

const TEST_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test/android/kotlin');
/** The Kotlin version with which React Native 0.86 builds. */
const LANGUAGE_VERSION = '2.1';

/** ktlint parses every file, so it reports syntax errors, but it resolves no symbol. */
export function lintKotlin(): void {
  const files = [
    ...listModuleNames().flatMap(listModuleSources),
    ...listKotlinFiles(TEST_DIRECTORY),
  ];
  const configPath = path.join(PROJECT_DIRECTORY, 'modules/.editorconfig');
  runCommand('ktlint', [`--editorconfig=${configPath}`, '--relative', ...files]);
}

/** Compiles each module's `core` package, which imports no Android class, and runs its tests. */
export function testKotlin(scratchDirectory: string): void {
  const coreFiles = listModuleNames()
    .flatMap(listModuleSources)
    .filter((filePath) => path.basename(path.dirname(filePath)) === 'core');
  const jarPath = path.join(scratchDirectory, 'tests.jar');
  const options = ['-Werror', '-language-version', LANGUAGE_VERSION, '-include-runtime'];
  const sources = [...coreFiles, ...listKotlinFiles(TEST_DIRECTORY)];
  runCommand('kotlinc', [...options, '-d', jarPath, ...sources]);
  process.stdout.write(runCommand('java', ['-jar', jarPath]));
}

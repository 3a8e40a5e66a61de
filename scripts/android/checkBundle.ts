import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runPackageCommand } from './project';

const MODELS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/models');
const TOOLING_PATTERN = /^\/?(dev|test|scripts)\/|__tests__|node_modules\/onnxruntime-(node|web)\//;

interface ExportMetadata {
  fileMetadata: { android: { bundle: string; assets: { path: string; ext: string }[] } };
}

/** Exports the production bundle, and checks that it has every model and no development code. */
export function checkBundle(outputDirectory: string): void {
  const args = [
    'export',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  runPackageCommand('expo', args);
  const readOutput = (relativePath: string): Buffer =>
    readFileSync(path.join(outputDirectory, relativePath));

  const metadata: ExportMetadata = JSON.parse(readOutput('metadata.json').toString());
  const { bundle, assets } = metadata.fileMetadata.android;
  const models = assets.filter(({ ext }) => ext === 'onnx').map((asset) => readOutput(asset.path));
  for (const fileName of readdirSync(MODELS_DIRECTORY).filter((name) => name.endsWith('.onnx'))) {
    const expected = readFileSync(path.join(MODELS_DIRECTORY, fileName));
    assert.ok(
      models.some((model) => model.equals(expected)),
      `the export lacks ${fileName}`,
    );
  }

  const { sources }: { sources: string[] } = JSON.parse(readOutput(`${bundle}.map`).toString());
  assert.ok(sources.includes('/index.ts'), 'the source map has no paths relative to the project');
  assert.deepEqual(
    sources.filter((source) => TOOLING_PATTERN.test(source)),
    [],
  );
}

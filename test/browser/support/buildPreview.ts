import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'dist');

/** Exports the preview as static files, and resolves to `outputDirectory`. */
export async function buildPreview(outputDirectory = PREVIEW_DIRECTORY): Promise<string> {
  await promisify(execFile)(
    'npm',
    ['run', 'export', '--workspace', 'dev', '--', '--output-dir', outputDirectory],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return outputDirectory;
}

import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');

export function listModuleNames(): string[] {
  return readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

export function listKotlinFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.kt'))
    .map((relativePath) => path.join(directory, relativePath));
}

export function listModuleSources(moduleName: string): string[] {
  return listKotlinFiles(path.join(MODULES_DIRECTORY, moduleName, 'android/src'));
}

/** Returns the command's standard output. A failure throws an error that contains all its output. */
export function runCommand(command: string, args: string[], cwd = PROJECT_DIRECTORY): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  try {
    return execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
  } catch (error) {
    const { code, stdout, stderr } = error as { code?: string; stdout: string; stderr: string };
    if (code === 'ENOENT') throw new Error(`${command} is not on PATH; see docs/android.md`);
    throw new Error(`${path.basename(command)} failed:\n${stdout}${stderr}`);
  }
}

/** Runs an executable of the project's npm dependencies. */
export function runPackageCommand(name: string, args: string[], cwd?: string): string {
  return runCommand(path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name), args, cwd);
}

/** Compares the merged permissions of a built release APK with plugins/permissions.json. */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { findPermissionProblems, parsePermissionDump } from './permissions';

const USAGE = 'Usage: npm run check:apk -- FILE.apk';

/** Returns the aapt2 of the newest build tools under ANDROID_HOME, or else the one on PATH. */
function findAapt2(): string {
  const sdkDirectory = process.env.ANDROID_HOME;
  const toolsDirectory = sdkDirectory && path.join(sdkDirectory, 'build-tools');
  if (!toolsDirectory || !existsSync(toolsDirectory)) return 'aapt2';
  const [newestVersion] = readdirSync(toolsDirectory).sort((first, second) =>
    second.localeCompare(first, 'en', { numeric: true }),
  );
  return newestVersion ? path.join(toolsDirectory, newestVersion, 'aapt2') : 'aapt2';
}

function dumpPermissions(apkPath: string): string {
  if (!existsSync(apkPath)) throw new Error(`${apkPath} does not exist`);
  try {
    return execFileSync(findAapt2(), ['dump', 'permissions', apkPath], { encoding: 'utf8' });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new Error('aapt2 was not found: set ANDROID_HOME, or add aapt2 to PATH');
  }
}

function checkApk(apkPaths: string[]): void {
  if (apkPaths.length !== 1) throw new Error(USAGE);
  const problems = findPermissionProblems(parsePermissionDump(dumpPermissions(apkPaths[0])));
  if (problems.length > 0) throw new Error(problems.join('\n'));
  console.log(`${apkPaths[0]} requests exactly the allowed permissions.`);
}

try {
  checkApk(process.argv.slice(2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}

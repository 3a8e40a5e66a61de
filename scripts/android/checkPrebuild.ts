import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { listLinkedDirectories } from './checkAutolinking';
import { APPLICATION_ID, findPermissionProblems } from './permissions';
import { PROJECT_DIRECTORY, runPackageCommand } from './project';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/icons', 'plugins'];
const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Prebuild edits package.json and replaces android/, so it runs on a copy of its inputs. */
function prebuildCopy(scratchDirectory: string): string {
  for (const input of PREBUILD_INPUTS) {
    const destination = path.join(scratchDirectory, input);
    cpSync(path.join(PROJECT_DIRECTORY, input), destination, { recursive: true });
  }
  const dependencies = path.join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(dependencies, path.join(scratchDirectory, 'node_modules'));
  const args = ['prebuild', '--platform', 'android', '--no-install'];
  runPackageCommand('expo', args, scratchDirectory);
  return path.join(scratchDirectory, 'android');
}

/** The permission elements of a Gradle project's source set. */
async function readPermissions(
  projectDirectory: string,
  sourceSet: string,
): Promise<{ name: string; isRemoved: boolean }[]> {
  const manifestPath = path.join(projectDirectory, 'src', sourceSet, 'AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

/** Repeats the manifest merger's rule for permissions. Only `check:apk` sees Maven libraries. */
async function checkPermissions(appDirectory: string): Promise<void> {
  const requested: string[] = [];
  for (const directory of [appDirectory, ...listLinkedDirectories()]) {
    for (const sourceSet of ['main', 'release']) {
      const permissions = await readPermissions(directory, sourceSet);
      requested.push(...permissions.filter(({ isRemoved }) => !isRemoved).map(({ name }) => name));
    }
  }
  assert.ok(requested.includes('android.permission.INTERNET'), 'a debug build cannot reach Metro');

  const releaseElements = await readPermissions(appDirectory, 'release');
  const removed = releaseElements.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  assert.deepEqual(findPermissionProblems(requested.filter((name) => !removed.includes(name))), []);
}

export async function checkPrebuild(scratchDirectory: string): Promise<void> {
  const androidDirectory = prebuildCopy(scratchDirectory);
  const readGeneratedFile = (relativePath: string): string =>
    readFileSync(path.join(androidDirectory, relativePath), 'utf8');

  await checkPermissions(path.join(androidDirectory, 'app'));

  const manifestPath = path.join(androidDirectory, 'app/src/main/AndroidManifest.xml');
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = readGeneratedFile('app/src/main/res/xml/data_extraction_rules.xml');
  assert.match(rules, /<cloud-backup>[^]*"database"[^]*<device-transfer>[^]*"database"/);
  assert.doesNotMatch(rules, /<include/);

  assert.match(
    readGeneratedFile('app/src/main/java/app/askance/MainActivity.kt'),
    /super\.onCreate\(null\)[^}]*setRecentsScreenshotEnabled\(false\)/,
  );
  assert.match(readGeneratedFile('gradle.properties'), /^android\.minSdkVersion=29$/m);
  assert.ok(readGeneratedFile('app/build.gradle').includes(`applicationId '${APPLICATION_ID}'`));
}

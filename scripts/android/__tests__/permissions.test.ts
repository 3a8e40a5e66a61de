import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { allowed } from '@/plugins/permissions.json';

import { findPermissionProblems, parsePermissionDump } from '../permissions';

const INTERNET = 'android.permission.INTERNET';
const RECEIVER_PERMISSION = 'app.askance.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION';

function createDump(names: string[]): string {
  const lines = names.map((name) => `uses-permission: name='${name}'`);
  return ['package: app.askance', ...lines].join('\n');
}

describe('parsePermissionDump', () => {
  test('returns every form of requested permission and no declared one', () => {
    const dump = [
      'package: app.askance',
      'permission: app.askance.DECLARED',
      "uses-permission: name='android.permission.READ_EXTERNAL_STORAGE' maxSdkVersion='32'",
      "uses-permission-sdk-23: name='android.permission.CAMERA'",
    ].join('\r\n');

    expect(parsePermissionDump(dump)).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.CAMERA',
    ]);
  });

  test.each(['', 'package: com.example'])('rejects the dump %j of another package', (dump) => {
    expect(() => parsePermissionDump(dump)).toThrow('expected package app.askance');
  });
});

describe('findPermissionProblems', () => {
  test("accepts the allowed permissions and the app's own receiver permission", () => {
    expect(findPermissionProblems([...allowed, RECEIVER_PERMISSION])).toEqual([]);
  });

  test('reports an unexpected and a missing permission', () => {
    expect(findPermissionProblems([...allowed.slice(1), INTERNET])).toEqual([
      `unexpected permission: ${INTERNET}`,
      `missing permission: ${allowed[0]}`,
    ]);
  });
});

describe('checkApk, with a stub aapt2 that prints the file', () => {
  let sdkDirectory: string;

  function runCheckApk(dump: string) {
    const apkPath = path.join(sdkDirectory, 'app.apk');
    writeFileSync(apkPath, dump);
    const args = ['--import', 'tsx', path.join(__dirname, '../checkApk.ts'), apkPath];
    const env = { ...process.env, ANDROID_HOME: sdkDirectory };
    return spawnSync(process.execPath, args, { env, encoding: 'utf8' });
  }

  beforeAll(() => {
    sdkDirectory = mkdtempSync(path.join(tmpdir(), 'askance-sdk-'));
    mkdirSync(path.join(sdkDirectory, 'build-tools/9.0.0'), { recursive: true });
    mkdirSync(path.join(sdkDirectory, 'build-tools/36.0.0'));
    const stubPath = path.join(sdkDirectory, 'build-tools/36.0.0/aapt2');
    writeFileSync(stubPath, '#!/bin/sh\ncat "$3"\n', { mode: 0o755 });
  });
  afterAll(() => rmSync(sdkDirectory, { recursive: true }));

  test('exits with 0 for the allowed permissions', () => {
    expect(runCheckApk(createDump(allowed)).status).toBe(0);
  });

  test('exits with 1 and names a network permission', () => {
    const { status, stderr } = runCheckApk(createDump([...allowed, INTERNET]));

    expect(status).toBe(1);
    expect(stderr).toContain(`unexpected permission: ${INTERNET}`);
  });
});

import assert from 'node:assert/strict';
import path from 'node:path';

import { listModuleNames, listModuleSources, runPackageCommand } from './project';

interface GradleProject {
  name: string;
  sourceDir: string;
  modules: { classifier: string }[];
}

interface ReactNativeDependency {
  platforms: { android: { sourceDir: string } | null };
}

function runAutolinking<Result>(command: string): Result {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse(runPackageCommand('expo-modules-autolinking', args));
}

function listExpoProjects(): GradleProject[] {
  const { modules } = runAutolinking<{ modules: { projects: GradleProject[] }[] }>('resolve');
  return modules.flatMap(({ projects }) => projects);
}

function getReactNativeDependencies(): Record<string, ReactNativeDependency> {
  type Config = { dependencies: Record<string, ReactNativeDependency> };
  return runAutolinking<Config>('react-native-config').dependencies;
}

/** The Gradle project directory of every native library in the app. */
export function listLinkedDirectories(): string[] {
  const reactNativeProjects = Object.values(getReactNativeDependencies()).flatMap(
    ({ platforms }) => platforms.android ?? [],
  );
  return [...listExpoProjects(), ...reactNativeProjects].map(({ sourceDir }) => sourceDir);
}

export function checkAutolinking(): void {
  const projects = listExpoProjects();
  for (const moduleName of listModuleNames()) {
    // The build.gradle files refer to each other by these project names.
    const className = projects.find(({ name }) => name === moduleName)?.modules[0]?.classifier;
    assert.ok(className, `module ${moduleName} is not autolinked`);
    const classPath = `${path.join(...className.split('.'))}.kt`;
    const hasSource = listModuleSources(moduleName).some((source) => source.endsWith(classPath));
    assert.ok(hasSource, `module ${moduleName} has no source file for ${className}`);
  }
  assert.ok(
    getReactNativeDependencies()['onnxruntime-react-native']?.platforms.android,
    'onnxruntime-react-native is not autolinked; its patch in patches/ may not be applied',
  );
}

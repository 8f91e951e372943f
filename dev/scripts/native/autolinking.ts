import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from './runExpoTool';

interface AppleModule {
  packageName: string;
  modules: { class: string }[];
}

interface AndroidModule {
  packageName: string;
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

interface ReactNativeDependency {
  platforms: { android?: { sourceDir: string } };
}

function runAutolinking<Output>(command: string, platform: 'apple' | 'android'): Output {
  return JSON.parse(
    runExpoTool('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

function resolveModules<Module>(platform: 'apple' | 'android'): Module[] {
  return runAutolinking<{ modules: Module[] }>('resolve', platform).modules;
}

/** Each directory in modules/ must link, on both platforms, a class whose source file exists. */
export function findUnlinkedModules(): string[] {
  const swiftPaths = resolveModules<AppleModule>('apple').flatMap(({ packageName, modules }) =>
    modules.map((module) => `modules/${packageName}/ios/${module.class}.swift`),
  );
  const kotlinPaths = resolveModules<AndroidModule>('android').flatMap(
    ({ packageName, projects = [] }) =>
      projects
        .flatMap((project) => project.modules)
        .map(
          ({ classifier }) =>
            `modules/${packageName}/android/src/main/java/${classifier.replaceAll('.', '/')}.kt`,
        ),
  );
  const linkedPaths = [...swiftPaths, ...kotlinPaths].filter((filePath) => existsSync(filePath));

  return readdirSync('modules', { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .flatMap(({ name }) => [`modules/${name}/ios/`, `modules/${name}/android/`])
    .filter((directory) => !linkedPaths.some((filePath) => filePath.startsWith(directory)))
    .map((directory) => `${directory} has no autolinked module class`);
}

/** Returns the manifests that Gradle merges into a release build from the linked npm packages. */
export function listLibraryManifests(): string[] {
  const { dependencies } = runAutolinking<{ dependencies: Record<string, ReactNativeDependency> }>(
    'react-native-config',
    'android',
  );
  const projects = [
    ...resolveModules<AndroidModule>('android').flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

import assert from 'node:assert/strict';

import { assertIncludes, assertSubset, findMatches } from './assertions';
import { MODULE_DIRECTORY, type Project } from './project';

type Platform = 'android' | 'ios';

interface ExpoModule {
  packageName: string;
  /** Android only. */
  projects?: { sourceDir: string }[];
}

interface ReactNativeLibrary {
  platforms: { android?: { sourceDir: string } };
}

function runAutolinking(project: Project, command: string, platform: string): string {
  return project.runCommand('npx', [
    '--no',
    'expo-modules-autolinking',
    command,
    '--json',
    '--platform',
    platform,
  ]);
}

function listExpoModules(project: Project, platform: Platform): ExpoModule[] {
  return JSON.parse(runAutolinking(project, 'resolve', platform === 'ios' ? 'apple' : platform)).modules;
}

function getLibraries(project: Project, platform: Platform): Record<string, ReactNativeLibrary> {
  return JSON.parse(runAutolinking(project, 'react-native-config', platform)).dependencies;
}

export function listAndroidLibraryDirectories(project: Project): string[] {
  return [
    ...listExpoModules(project, 'android').flatMap(({ projects }) => projects ?? []),
    ...Object.values(getLibraries(project, 'android')).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}

export function checkAutolinking(project: Project): void {
  for (const platform of ['android', 'ios'] as const) {
    const widgetModule = listExpoModules(project, platform).find(
      ({ packageName }) => packageName === 'verse-widget',
    );
    assert.ok(widgetModule, `${MODULE_DIRECTORY} is not autolinked on ${platform}`);

    // WatermelonDB's podspec depends on the simdjson pod, which exists only in node_modules.
    const expectedLibraries = ['@nozbe/watermelondb', ...(platform === 'ios' ? ['@nozbe/simdjson'] : [])];
    assertSubset(
      expectedLibraries,
      Object.keys(getLibraries(project, platform)),
      `Not autolinked on ${platform}`,
    );
  }

  const moduleConfig = project.readFile(`${MODULE_DIRECTORY}/expo-module.config.json`);
  for (const extension of ['.kt', '.swift']) {
    const [className] = findMatches(
      project.readFiles(MODULE_DIRECTORY, extension),
      /class (\w+) ?: Module\b/g,
    );
    assertIncludes(moduleConfig, `${className}"`, 'expo-module.config.json');
  }
}

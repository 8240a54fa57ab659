import assert from 'node:assert/strict';

import { LANGUAGES } from '@/domain/language';

import { assertIncludes, assertSameMembers, assertSubset, findMatches } from './assertions';
import { MODULE_DIRECTORY, type Project, TARGET_DIRECTORY } from './project';

export const APP_DIRECTORY = 'ios/DailyBibleJournal';

export function checkIosTargets(project: Project): void {
  const xcodeProject = project.readFile(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`);
  assertIncludes(xcodeProject, 'DailyVerseWidget.appex in Embed Foundation Extensions', 'project.pbxproj');
  assertIncludes(
    project.readFile(`${TARGET_DIRECTORY}/Info.plist`),
    'com.apple.widgetkit-extension',
    'The Info.plist of the widget',
  );
  assert.equal(
    new Set(findMatches(xcodeProject, /MARKETING_VERSION = (.+);/g)).size,
    1,
    'The app and its extension have different values of MARKETING_VERSION',
  );

  const infoPlist = project.readFile(`${APP_DIRECTORY}/Info.plist`);
  assertIncludes(infoPlist, '<string>dailybiblejournal</string>', 'Info.plist');
  assert.doesNotMatch(infoPlist, /ExpoLocalization_\w+RTL/, 'Info.plist has a key that overwrites forceRTL');
  // expo-dev-launcher adds the local-network description, and a build phase that removes it from release builds.
  assertSameMembers(
    findMatches(infoPlist, /<key>NS(\w+)UsageDescription/g),
    ['FaceID', 'LocalNetwork'],
    'iOS usage descriptions',
  );
}

export function checkIosAppGroup(project: Project): void {
  const moduleSource = project.readFiles(MODULE_DIRECTORY, '.swift');
  const targetSource = project.readFiles(TARGET_DIRECTORY, '.swift');
  const storagePattern = /let (?:appGroupIdentifier|snapshotFileName) = "(.+)"/g;
  assertSameMembers(
    findMatches(moduleSource, storagePattern),
    findMatches(targetSource, storagePattern),
    'Snapshot location',
  );

  const appGroups = findMatches(moduleSource, /let appGroupIdentifier = "(.+)"/g);
  for (const directory of [APP_DIRECTORY, 'ios/.targets']) {
    const entitlements = project.readFiles(directory, '.entitlements');
    assertSameMembers(
      findMatches(entitlements, /<key>(.+)<\/key>/g),
      ['com.apple.security.application-groups'],
      `Entitlements in ${directory}`,
    );
    assertSameMembers(
      findMatches(entitlements, /<string>(.+)<\/string>/g),
      appGroups,
      `App Groups in ${directory}`,
    );
  }
}

export function checkIosResources(project: Project): void {
  const source = project.readFiles(TARGET_DIRECTORY, '.swift');
  const colorSets = project.listFiles(TARGET_DIRECTORY, '.colorset').join('\n');
  assertSubset(
    findMatches(source, /Color\("(\w+)"\)/g),
    findMatches(colorSets, /(\w+)\.colorset/g),
    'Undefined iOS colors',
  );

  const xcodeProject = project.readFile(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`);
  const [knownRegions = ''] = findMatches(xcodeProject, /knownRegions = \((.*?)\)/gs);
  assertSubset(LANGUAGES, findMatches(knownRegions, /(\w+)/g), 'Languages that knownRegions lacks');

  for (const language of LANGUAGES) {
    const widgetStrings = project.readFile(`${TARGET_DIRECTORY}/${language}.lproj/Localizable.strings`);
    assertSameMembers(
      findMatches(widgetStrings, /^"(\w+)" = "[^"]+";$/gm),
      findMatches(source, /"(verse_widget_\w+)"/g),
      `iOS strings (${language})`,
    );
    const infoStringsPath = `${APP_DIRECTORY}/Supporting/${language}.lproj/InfoPlist.strings`;
    assertIncludes(project.readFile(infoStringsPath), 'NSFaceIDUsageDescription', infoStringsPath);
  }
}

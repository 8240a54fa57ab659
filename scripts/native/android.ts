import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { LANGUAGES } from '@/domain/language';

import { assertIncludes, assertSameMembers, assertSubset, findMatches } from './assertions';
import { listAndroidLibraryDirectories } from './autolinking';
import { MODULE_DIRECTORY, type Project } from './project';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const SOURCE_DIRECTORY = `${MODULE_DIRECTORY}/android/src/main`;
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/res`;

/** docs/device-builds.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

/** RemoteViews refuses to inflate most view classes, and the launcher then shows "Can't load widget". */
const REMOTE_VIEW_CLASSES = ['FrameLayout', 'LinearLayout', 'RelativeLayout', 'ImageView', 'TextView'];

export function checkAndroidManifest(project: Project): void {
  const manifest = project.readFile(MANIFEST_PATH);
  const [receiverName] = findMatches(manifest, /<receiver android:name="([\w.]+)"/g);
  assert.ok(receiverName, `${MANIFEST_PATH} has no receiver`);
  const receiverSource = project.readFile(`${SOURCE_DIRECTORY}/java/${receiverName.replaceAll('.', '/')}.kt`);
  assertIncludes(receiverSource, ': AppWidgetProvider()', receiverName);
  for (const expectedText of [
    'android.appwidget.action.APPWIDGET_UPDATE',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.appwidget.provider',
    'android:scheme="dailybiblejournal"',
    'android:supportsRtl="true"',
  ]) {
    assertIncludes(manifest, expectedText, MANIFEST_PATH);
  }
}

/** Merges the manifests that are in node_modules. Those of Maven dependencies exist only in a Gradle build. */
export function checkAndroidPermissions(project: Project): void {
  const manifests = listAndroidLibraryDirectories(project)
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .concat(MANIFEST_PATH)
    .map((manifestPath) => project.readFile(manifestPath))
    .join('\n');
  const declared = findMatches(manifests, /<uses-permission[^>]*android:name="([\w.]+)"/g);
  const removed = findMatches(
    manifests,
    /<uses-permission[^>]*android:name="([\w.]+)"[^>]*tools:node="remove"/g,
  );
  const permissions = declared.filter((permission) => !removed.includes(permission));
  assertSameMembers(permissions, EXPECTED_PERMISSIONS, 'Android permissions');
}

export async function checkAndroidResources(project: Project): Promise<void> {
  const filePaths = project.listFiles(RESOURCE_DIRECTORY, '.xml');
  await Promise.all(filePaths.map((filePath) => XML.parseXMLAsync(project.readFile(filePath))));

  const layouts = project.readFiles(`${RESOURCE_DIRECTORY}/layout`, '.xml');
  const definitions = [
    ...findMatches(filePaths.join('\n'), /\/(drawable|layout|xml)\/(\w+)\.xml/g),
    ...findMatches(
      project.readFiles(`${RESOURCE_DIRECTORY}/values`, '.xml'),
      /<(color|dimen|string|style) name="([\w.]+)"/g,
    ),
    ...findMatches(layouts, /@\+(id)\/(\w+)/g),
  ];
  const references = [
    ...findMatches(project.readFiles(RESOURCE_DIRECTORY, '.xml'), /@(\w+)\/([\w.]+)/g),
    ...findMatches(project.readFiles(SOURCE_DIRECTORY, '.kt'), /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
    ...findMatches(project.readFile(MANIFEST_PATH), /@(\w+)\/(verse_widget\w*)/g),
  ];
  assertSubset(references, definitions, 'Undefined Android resources');
  assertSubset(
    findMatches(layouts, /<([\w.]+)/g),
    REMOTE_VIEW_CLASSES,
    'View classes that RemoteViews rejects',
  );

  const listStringNames = (directory: string): string[] =>
    findMatches(project.readFile(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`), /<string name="(\w+)"/g);
  for (const language of LANGUAGES.filter((candidate) => candidate !== 'en')) {
    assertSameMembers(
      listStringNames(`values-${language}`),
      listStringNames('values'),
      `Android strings (${language})`,
    );
  }
}

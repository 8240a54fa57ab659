/** Checks the native projects as far as is possible without Xcode or the Android SDK. Requires ktlint on PATH. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { checkAndroidManifest, checkAndroidPermissions, checkAndroidResources } from './native/android';
import { checkAutolinking } from './native/autolinking';
import { checkModuleFunctions, checkSnapshotFields } from './native/contract';
import { checkAndroidFonts, checkIosFonts } from './native/fonts';
import { checkIosAppGroup, checkIosResources, checkIosTargets } from './native/ios';
import { Project } from './native/project';
import { checkKotlinSyntax, checkSwiftSyntax } from './native/syntax';

const project = new Project(mkdtempSync(path.join(tmpdir(), 'native-check-')));

before(() => project.prebuild());
after(() => rmSync(project.root, { recursive: true }));

test('the Android manifest registers the widget and the deep link', () => checkAndroidManifest(project));
test('Android requests only the expected permissions', () => checkAndroidPermissions(project));
test('each Android resource reference resolves in each language', () => checkAndroidResources(project));
test('the iOS app embeds the widget extension', () => checkIosTargets(project));
test('the iOS app and extension share one App Group', () => checkIosAppGroup(project));
test('each iOS color and string resolves in each language', () => checkIosResources(project));
test('the Android app embeds each text font', () => checkAndroidFonts(project));
test('the iOS app embeds and registers each font', () => checkIosFonts(project));
test('the widget module and WatermelonDB autolink', () => checkAutolinking(project));
test('the Kotlin files pass ktlint', () => checkKotlinSyntax(project));
test('the Swift files parse', () => checkSwiftSyntax(project));
test('the native field names match WidgetSnapshot', () => checkSnapshotFields(project));
test('the native function names match their TypeScript caller', () => checkModuleFunctions(project));

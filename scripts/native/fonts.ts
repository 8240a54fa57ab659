import path from 'node:path';

import fontFiles from '@/constants/fontFiles.json';

import { assertSameMembers, findMatches } from './assertions';
import { APP_DIRECTORY } from './ios';
import type { Project } from './project';

const TEXT_FONT_FILE_NAMES = Object.values(fontFiles).map((filePath) => path.basename(filePath));
/** The icon library's own Gradle task and podspec copy this file, so prebuild only registers it on iOS. */
const ICON_FONT_FILE_NAME = 'Feather.ttf';

export function checkAndroidFonts(project: Project): void {
  const filePaths = project.listFiles('android/app/src/main/assets/fonts', '.ttf');
  assertSameMembers(
    filePaths.map((filePath) => path.basename(filePath)),
    TEXT_FONT_FILE_NAMES,
    'Android fonts',
  );
}

export function checkIosFonts(project: Project): void {
  assertSameMembers(
    findMatches(project.readFile(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`), /(\w+\.ttf) in Resources/g),
    TEXT_FONT_FILE_NAMES,
    'Fonts in the Xcode project',
  );
  assertSameMembers(
    findMatches(project.readFile(`${APP_DIRECTORY}/Info.plist`), /<string>(\w+\.ttf)<\/string>/g),
    [...TEXT_FONT_FILE_NAMES, ICON_FONT_FILE_NAME],
    'UIAppFonts',
  );
}

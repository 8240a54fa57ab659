import path from 'node:path';

import { assertSameMembers, findMatches } from './assertions';
import { MODULE_DIRECTORY, type Project, REPOSITORY_ROOT, TARGET_DIRECTORY } from './project';

/** Returns `Type.field` for each field of each declaration. `declarationPattern` captures the name and the body. */
function listFields(source: string, declarationPattern: RegExp, fieldPattern: RegExp): string[] {
  return [...source.matchAll(declarationPattern)].flatMap(([, typeName, body = '']) =>
    findMatches(body, fieldPattern).map((fieldName) => `${typeName}.${fieldName}`),
  );
}

export function checkSnapshotFields(project: Project): void {
  const typeSource = project.readFile(path.join(REPOSITORY_ROOT, 'src/domain/widgetSnapshot.ts'));
  const kotlinSource = project.readFiles(MODULE_DIRECTORY, 'WidgetSnapshot.kt');
  const swiftSource = project.readFiles(TARGET_DIRECTORY, 'WidgetSnapshot.swift');
  const expectedFields = listFields(
    typeSource,
    /interface (WidgetSnapshot|WidgetVerse) \{(.*?)^\}/gms,
    /^ {2}(\w+)\??:/gm,
  );

  assertSameMembers(
    listFields(swiftSource, /struct (\w+): Decodable \{(.*?)^\}/gms, /let (\w+):/g),
    expectedFields,
    'Swift fields',
  );
  assertSameMembers(
    listFields(kotlinSource, /data class (\w+)\((.*?)^\)/gms, /val (\w+):/g),
    expectedFields,
    'Kotlin fields',
  );
  assertSameMembers(
    findMatches(kotlinSource, /(\w+) = \w+\.get(?:String|JSONArray)\("\1"\)/g),
    findMatches(expectedFields.join(), /\.(\w+)/g),
    'JSON keys that Kotlin reads',
  );
}

export function checkModuleFunctions(project: Project): void {
  const callerSource = project.readFile(path.join(REPOSITORY_ROOT, 'src/platform/expo/widgetStorage.ts'));
  const expectedNames = [
    ...findMatches(callerSource, /requireNativeModule<\w+>\('(\w+)'\)/g),
    ...findMatches(callerSource, /nativeModule\.(\w+)\(/g),
  ];
  for (const extension of ['.kt', '.swift']) {
    const names = findMatches(
      project.readFiles(MODULE_DIRECTORY, extension),
      /\b(?:Name|AsyncFunction(?:<\w+>)?)\("(\w+)"\)/g,
    );
    assertSameMembers(names, expectedNames, `Module and function names in ${extension} files`);
  }
}

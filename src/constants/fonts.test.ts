import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';

import fontFiles from './fontFiles.json';
import { getFontFamily } from './fonts';

afterEach(() => jest.restoreAllMocks());

it.each(Object.entries(fontFiles))('lists %s under the PostScript name in its file', (name, path) => {
  // A TrueType name table holds its strings as big-endian UTF-16.
  const encodedName = Buffer.from(name, 'utf16le').swap16();

  expect(readFileSync(`node_modules/${path}`).includes(encodedName)).toBe(true);
});

it.each([
  { platform: 'ios', expected: 'Literata-Italic' },
  { platform: 'android', expected: 'Literata_400Regular_Italic' },
] as const)('names a font $expected on $platform', ({ platform, expected }) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(getFontFamily('Literata-Italic')).toBe(expected);
});

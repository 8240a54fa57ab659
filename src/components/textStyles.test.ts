import { I18nManager, Platform } from 'react-native';

import { detectTextDirection, getProseFont, getProseInputStyle, getTextAlignmentStyle } from './textStyles';

afterEach(() => jest.restoreAllMocks());

describe('getTextAlignmentStyle', () => {
  it.each([
    { direction: 'ltr', isRTL: false, expected: 'left' },
    { direction: 'rtl', isRTL: false, expected: 'right' },
    { direction: 'ltr', isRTL: true, expected: 'right' },
    { direction: 'rtl', isRTL: true, expected: 'left' },
  ] as const)('uses $expected for $direction text when isRTL is $isRTL', ({ direction, isRTL, expected }) => {
    jest.replaceProperty(I18nManager, 'isRTL', isRTL);

    expect(getTextAlignmentStyle(direction).textAlign).toBe(expected);
  });
});

describe('getProseInputStyle', () => {
  it('does not swap the alignment in a right-to-left layout', () => {
    jest.replaceProperty(I18nManager, 'isRTL', true);

    expect(getProseInputStyle({ direction: 'rtl' }).textAlign).toBe('right');
  });
});

describe('getProseFont', () => {
  it.each([
    { platform: 'ios', expected: 'italic' },
    { platform: 'android', expected: undefined },
  ] as const)('gives italic text the fontStyle $expected on $platform', ({ platform, expected }) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(getProseFont({ direction: 'ltr', isItalic: true }).fontStyle).toBe(expected);
  });

  it('uses Amiri with a line height of 2 for right-to-left text', () => {
    const { fontFamily, fontSize = 0, lineHeight } = getProseFont({ direction: 'rtl', variant: 'reader' });

    expect({ fontFamily, lineHeight }).toEqual({ fontFamily: 'Amiri-Regular', lineHeight: fontSize * 2 });
  });
});

describe('detectTextDirection', () => {
  it.each([
    { text: '1. سلام and peace', fallback: 'ltr', expected: 'rtl' },
    { text: '“Život” سلام', fallback: 'rtl', expected: 'ltr' },
    { text: '23:4', fallback: 'rtl', expected: 'rtl' },
  ] as const)('returns $expected for $text', ({ text, fallback, expected }) => {
    expect(detectTextDirection(text, fallback)).toBe(expected);
  });
});

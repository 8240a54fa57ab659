import { createI18n } from './createI18n';
import { createFormatters } from './formatters';
import { resolveLocale } from './locale';

const getFormatters = (language, deviceTags = []) =>
  createFormatters(resolveLocale(language, deviceTags, null));

describe('references', () => {
  it.each([
    ['en', 'John 3:16–18,21'],
    ['de', 'Johannes 3,16–18.21'],
    ['ar', 'يوحنا \u20663:16–18,21\u2069'],
  ])('cites several verses in %s', (language, expected) => {
    expect(getFormatters(language).formatVerses({ bookId: 'JHN', chapter: 3 }, [21, 16, 17, 18])).toBe(
      expected,
    );
  });

  it('cites a psalm’s title as the psalm', () => {
    expect(getFormatters('en').formatReference({ bookId: 'PSA', chapter: 51, verse: 0 })).toBe('Psalm 51');
  });
});

describe('dates', () => {
  it('uses the device’s region for its own language', () => {
    expect(getFormatters('en', ['en-GB']).formatDate('2027-01-10', 'dayMonth')).toBe('10 Jan');
  });

  it('stays Gregorian with ASCII digits in Saudi Arabia', () => {
    expect(getFormatters('ar', ['ar-SA']).formatDate('2027-01-10', 'monthYear')).toBe('يناير 2027');
  });

  it('keeps a date after the time zone changes', () => {
    const { formatDate } = getFormatters('en');
    setTimeZone('Pacific/Kiritimati');
    formatDate('2027-03-01', 'dayMonth');
    setTimeZone('Pacific/Pago_Pago');

    expect(formatDate('2027-03-01', 'dayMonth')).toBe('Mar 1');
  });

  it.each([
    ['en', 0],
    ['de', 1],
    ['ar', 6],
  ])('starts the week of %s on day %d', (language, firstWeekday) => {
    expect(getFormatters(language).firstWeekday).toBe(firstWeekday);
  });

  it('prefers the device’s first weekday in the device’s language', () => {
    expect(resolveLocale('pt', ['pt-PT'], 1).firstWeekday).toBe(1);
  });
});

describe('numbers', () => {
  it('formats a percentage by locale', () => {
    expect(getFormatters('de').formatPercent(12.4)).toBe('12,4\u00a0%');
  });

  it('formats a count inside a translation by locale', () => {
    expect(createI18n(getFormatters('de')).t('app.streak', { count: 1200 })).toContain('1.200');
  });
});

describe('an engine that formats Arabic with Arabic-Indic digits', () => {
  const formatters = createFormatters({ language: 'ar', tag: 'ar-EG-u-nu-arab', firstWeekday: 6 });

  it('gives a date ASCII digits', () => {
    expect(formatters.formatDate('2027-01-10', 'monthYear')).toBe('يناير 2027');
  });

  it('gives a number ASCII digits and separators', () => {
    expect(formatters.formatNumber(1234567890.5)).toBe('1,234,567,890.5');
  });

  it('gives a percentage an ASCII sign', () => {
    expect(formatters.formatPercent(12.4)).toContain('12.4%');
  });
});

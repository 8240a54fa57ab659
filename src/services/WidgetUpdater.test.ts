import { listLocalDates } from '@/domain/localDate';
import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import { resolveLocale } from '@/i18n/locale';

import { addChapterRead, addReflection, addReflections } from '../../test/factories';
import { createDevice } from '../../test/testDevice';
import { getDailyVerse } from './dailyVerse';
import { getToday } from './Services';
import { WidgetUpdater } from './WidgetUpdater';

async function createUpdater(device, language = 'en') {
  const formatters = createFormatters(resolveLocale(language, [], null));
  const localization = { formatters, t: createI18n(formatters).t };
  return new WidgetUpdater(
    device.services,
    await device.getActiveEdition(),
    getToday(device.services),
    localization,
  );
}

async function writeSnapshot(device, language?) {
  await (await createUpdater(device, language)).updateSnapshot();
  return device.widgetStorage.snapshot;
}

it('lists the daily verse of every date from yesterday to 90 days ahead', async () => {
  const device = await createDevice();
  const { edition } = await device.getActiveEdition();

  const { verses } = await writeSnapshot(device);

  expect(verses.map(({ localDate }) => localDate)).toEqual(listLocalDates('2027-03-09', 92));
  for (const { localDate, text } of verses) {
    expect(text).toBe((await getDailyVerse(device.services, edition, localDate)).passage.text);
  }
});

it.each([
  ['through today', '2027-03-06', '5-day streak', '2027-03-12'],
  ['through yesterday', '2027-03-05', '5-day streak', '2027-03-11'],
  ['that has lapsed', '2027-03-04', '0-day streak', '2027-03-10'],
])('dates the lapse of a streak %s', async (_, firstDate, streakLabel, streakLapseDate) => {
  const device = await createDevice();
  await addReflections(device, listLocalDates(firstDate, 5));

  expect(await writeSnapshot(device)).toMatchObject({
    streakLabel,
    streakLapseDate,
    lapsedStreakLabel: '0-day streak',
  });
});

it.each([
  ['ar', 'en-kjv', { layoutDirection: 'rtl', verseDirection: 'ltr' }],
  ['en', 'ar-svd', { layoutDirection: 'ltr', verseDirection: 'rtl' }],
])('takes the layout’s direction from %s and the verse’s from %s', async (language, editionId, expected) => {
  expect(await writeSnapshot(await createDevice({ editionIds: [editionId] }), language)).toMatchObject(
    expected,
  );
});

it('updates after a save without reading a table again', async () => {
  const device = await createDevice();
  await addChapterRead(device, 'GEN', 1);
  const updater = await createUpdater(device);
  await updater.updateSnapshot();
  await addReflection(device, '2027-03-10');
  const fetchRows = jest.spyOn(device.services.store.rows, 'fetch');

  await updater.updateSnapshot();

  expect(fetchRows).not.toHaveBeenCalled();
  expect(device.widgetStorage.snapshot).toMatchObject({
    streakLabel: '1-day streak',
    percentageLabel: '0.1% read',
  });
});

it('recovers from a failed read', async () => {
  const device = await createDevice();
  const updater = await createUpdater(device);
  jest.spyOn(device.services.store.rows, 'fetch').mockRejectedValueOnce(new Error('database is locked'));
  await expect(updater.updateSnapshot()).rejects.toThrow();

  await updater.updateSnapshot();

  expect(device.widgetStorage.snapshot.streakLabel).toBe('0-day streak');
});

it('does not write a cancelled update', async () => {
  const device = await createDevice();
  const updater = await createUpdater(device);

  const update = updater.updateSnapshot();
  updater.cancelUpdate();
  await update;

  expect(device.widgetStorage.snapshot).toBeNull();
});

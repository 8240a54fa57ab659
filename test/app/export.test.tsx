import { screen, waitFor } from '@testing-library/react-native';

import { parseVerseKey } from '@/domain/scripture';
import { describeTextVersion } from '@/domain/text';

import { SPECIAL_TEXT } from '../backups';
import { addReflection, addReflections, deleteRecord, saveRecord } from '../factories';
import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';

async function exportJournal(device) {
  await launchApp(device, 'settings');
  await press(/^Export journal/);
  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled());
  return device.sharing.shareFile.mock.calls[0][0];
}

it('exports the date, reference, verse, question and answer with every character', async () => {
  const device = await createDevice();
  await addReflection(device, '2027-03-09', { ...parseVerseKey('JHN 11:35'), answer: SPECIAL_TEXT });

  expect(await exportJournal(device)).toEqual({
    name: 'daily-bible-journal-2027-03-10.txt',
    mimeType: 'text/plain',
    content: expect.stringContaining(
      'Tuesday, March 9, 2027 (2027-03-09)\n\nJohn 11:35 · KJV\nJesus wept.\n\n' +
        `Question\nWhat do you hear in this?\n\nAnswer\n${SPECIAL_TEXT}\n`,
    ),
  });
});

it('lists the reflections oldest first, without deleted ones', async () => {
  const device = await createDevice();
  await addReflections(device, ['2027-03-09', '2027-03-07']);
  await deleteRecord(device, await addReflection(device, '2027-03-08'));

  const { content } = await exportJournal(device);

  expect(content.match(/Written on .*/g)).toEqual(['Written on 2027-03-07', 'Written on 2027-03-09']);
});

it('puts an Other version under its reflection', async () => {
  const device = await createDevice();
  const reflection = await addReflection(device, '2027-03-08', { answer: 'From phone' });
  const { id, content } = describeTextVersion({ ...reflection, answer: 'From tablet' });
  await saveRecord(device, 'textVersion', id, content);

  expect((await exportJournal(device)).content).toContain('From phone\n\nOther version\nFrom tablet');
});

it('cites the edition’s own numbers', async () => {
  const device = await createDevice({ editionIds: ['en-dra'] });
  await addReflection(device, '2027-03-09', parseVerseKey('PSA 23:1'));

  expect((await exportJournal(device)).content).toContain('Psalm 22:1 · DRA');
});

it('exports a reflection whose verse no edition has', async () => {
  const device = await createDevice({ editionIds: ['hr-kok'] });
  await addReflection(device, '2027-03-09', parseVerseKey('GEN 1:1'));

  expect((await exportJournal(device)).content).toMatch(/Genesis 1:1\nThis verse is not in.*Written on/s);
});

it('says that an empty journal has nothing to export', async () => {
  const device = await createDevice();
  await launchApp(device, 'settings');

  await press(/^Export journal/);

  expect(await screen.findByText(/Your journal is empty/)).toBeOnTheScreen();
  expect(device.sharing.shareFile).not.toHaveBeenCalled();
});

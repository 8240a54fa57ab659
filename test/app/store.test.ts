import fc from 'fast-check';

import { defineLocalValue } from '@/database/documents';
import { listReadingPositions, saveReadingPosition } from '@/services/readingPositions';

import { addNote, addReflection, deleteRecord } from '../factories';
import { createDevice } from '../testDevice';

const createEmptyDevice = () => createDevice({ editionIds: [] });

it('reads back any text as it was written', async () => {
  const device = await createEmptyDevice();

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', minLength: 1 }), async (text) => {
      const note = await addNote(device, { text });
      expect(await device.services.store.records.findLive('note', note.id)).toEqual(note);
    }),
    { numRuns: 30 },
  );
});

it('stamps an edit later than the last one when the clock went back', async () => {
  const device = await createEmptyDevice();
  const first = await addReflection(device, '2027-03-10');
  device.setTime('2026-01-01T09:00');

  const second = await addReflection(device, '2027-03-10');

  expect(second.updatedAt).toBe(first.updatedAt + 1);
});

it('keeps the content of a deleted record', async () => {
  const device = await createEmptyDevice();
  const note = await addNote(device, { text: 'Keep me' });

  await deleteRecord(device, note);

  expect(await device.services.store.records.findStored('note', note.id)).toMatchObject({
    record: { text: 'Keep me', deletedAt: expect.any(Number) },
    needsPush: true,
  });
});

it('shows the stored text after an edit fails', async () => {
  const device = await createEmptyDevice();
  await addReflection(device, '2027-03-10', { answer: 'Stored' });
  device.hasWriteFault = true;

  await expect(addReflection(device, '2027-03-10', { answer: 'Refused' })).rejects.toThrow();

  expect(await device.listRecords('reflection')).toMatchObject([{ answer: 'Stored' }]);
});

it('keeps a document that is written after its delete failed', async () => {
  const device = await createEmptyDevice();
  const { store } = device.services;
  const key = defineLocalValue('example', null);
  await store.putDocument(key, 'first');
  device.hasWriteFault = true;
  await expect(store.transact((transaction) => transaction.deleteDocument(key))).rejects.toThrow();
  device.hasWriteFault = false;

  await store.putDocument(key, 'second');

  expect(await store.getDocument(key)).toBe('second');
});

it('resumes at the last saved position when the clock went back', async () => {
  const device = await createEmptyDevice();
  await saveReadingPosition(device.services, 'en-kjv', { bookId: 'EXO', chapter: 12, verse: 1 });
  device.setTime('2026-01-01T09:00');

  await saveReadingPosition(device.services, 'en-kjv', { bookId: 'JHN', chapter: 3, verse: 16 });

  expect(await listReadingPositions(device.services, 2)).toMatchObject([
    { bookId: 'JHN' },
    { bookId: 'EXO' },
  ]);
});

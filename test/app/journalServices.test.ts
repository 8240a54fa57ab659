import fc from 'fast-check';

import { PAGE_SIZE } from '@/constants/limits';
import { parseVerseKey } from '@/domain/scripture';
import { getRecordText } from '@/domain/text';
import { openReflectionSession } from '@/services/journal/editorSessions';
import { listDeletedItems, restoreItem } from '@/services/journal/recentlyDeleted';
import { getJournalPage } from '@/services/journal/reflections';
import { keepVersion, listOtherVersions, saveDraft } from '@/services/journal/textRecords';

import { addNote, addReflection, deleteRecord } from '../factories';
import { createDevice } from '../testDevice';
import { addStreak, addVersion } from '../writing';

const TODAY = '2027-03-10';

async function openDraft(device) {
  return (await openReflectionSession(device.services, await device.getActiveEdition(), 'en', TODAY)).draft;
}

async function writeToday(device, text) {
  return saveDraft(device.services, { ...(await openDraft(device)), text });
}

async function listDeleted(device) {
  return (await listDeletedItems(device.services, await device.getActiveEdition())).map(({ item }) => item);
}

describe('saveDraft', () => {
  it('keeps no version of text that the reader edited', async () => {
    const device = await createDevice();
    await writeToday(device, 'First');

    await writeToday(device, 'Second');

    expect(await device.services.store.records.countStored('textVersion')).toBe(0);
  });

  it('keeps text that arrived with the same updatedAt as the draft’s base', async () => {
    const device = await createDevice();
    const { id } = await addReflection(device, TODAY);
    const draft = await openDraft(device);
    const stored = await device.services.store.records.findStored('reflection', id);
    await device.services.store.transact((transaction) =>
      transaction.putStoredRecord({ ...stored, record: { ...stored.record, answer: 'From tablet' } }),
    );

    await saveDraft(device.services, { ...draft, text: 'From phone' });

    expect(await device.listRecords('textVersion')).toMatchObject([{ text: 'From tablet' }]);
  });

  it('leaves the record untouched when the text is the same', async () => {
    const device = await createDevice();
    const reflection = await addReflection(device, TODAY, { answer: 'Same' });

    await writeToday(device, 'Same ');

    expect(await device.listRecords('reflection')).toEqual([reflection]);
  });

  it.each([' ', 'a'.repeat(5001)])('refuses text outside the limits (%#)', async (text) => {
    await expect(writeToday(await createDevice(), text)).rejects.toThrow(RangeError);
  });

  it('keeps the deleted text of a date that is written again', async () => {
    const device = await createDevice();
    await deleteRecord(device, await addReflection(device, TODAY, { answer: 'First' }));

    await writeToday(device, 'Second');

    expect(await listDeleted(device)).toMatchObject([{ type: 'textVersion', text: 'First' }]);
  });
});

describe('keepVersion', () => {
  it('brings the version’s own verse and question with its text', async () => {
    const device = await createDevice();
    const fields = { ...parseVerseKey('PSA 23:1'), question: 'Who leads you?', answer: 'From tablet' };
    const version = await addVersion(device, await addReflection(device, TODAY), fields);

    await keepVersion(device.services, version);

    expect(await device.listRecords('reflection')).toMatchObject([fields]);
  });

  it('does not list the kept text as deleted', async () => {
    const device = await createDevice();
    const version = await addVersion(device, await addNote(device), { text: 'From tablet' });

    await keepVersion(device.services, version);

    expect(await listDeleted(device)).toEqual([]);
  });
});

describe('Recently deleted', () => {
  it.each([
    ['2027-04-09T08:59', 1],
    ['2027-04-09T09:00', 0],
  ])('at %s lists %i of the notes deleted on 2027-03-10T09:00', async (time, expectedCount) => {
    const device = await createDevice();
    await deleteRecord(device, await addNote(device));

    device.setTime(time);

    expect(await listDeleted(device)).toHaveLength(expectedCount);
  });

  it('restores a version beside a live record as an other version', async () => {
    const device = await createDevice();
    const note = await addNote(device);
    const version = await addVersion(device, note, { text: 'From tablet' }, { isDeleted: true });

    await restoreItem(device.services, version);

    expect(await device.listRecords('note')).toEqual([note]);
    expect(await listOtherVersions(device.services, [note])).toMatchObject([{ text: 'From tablet' }]);
  });

  it('restores a deleted record with a version’s text, and keeps its own text listed', async () => {
    const device = await createDevice();
    const note = await addNote(device);
    await deleteRecord(device, note);
    const version = await addVersion(device, note, { text: 'From tablet' }, { isDeleted: true });

    await restoreItem(device.services, version);

    expect(await device.listRecords('note')).toMatchObject([{ text: 'From tablet' }]);
    expect(await listDeleted(device)).toMatchObject([{ text: 'A note' }]);
  });

  it('rebuilds a purged record from its live version', async () => {
    const device = await createDevice();
    const reflection = await addReflection(device, TODAY);
    await addVersion(device, reflection, { answer: 'From tablet' });
    const record = {
      type: 'purged',
      recordType: 'reflection',
      id: reflection.id,
      updatedAt: 1,
      deletedAt: 1,
    };
    await device.services.store.transact((transaction) =>
      transaction.putStoredRecord({
        record,
        needsPush: false,
        baseSequence: 1,
        pushError: null,
        deleteReceivedAt: null,
      }),
    );

    await restoreItem(device.services, (await listDeleted(device))[0]);

    expect(await device.listRecords('reflection')).toMatchObject([
      { localDate: TODAY, question: reflection.question, answer: 'From tablet' },
    ]);
  });
});

it('keeps every text reachable through any sequence of concurrent saves, deletes, keeps and restores', async () => {
  const listVersions = async (device) =>
    listOtherVersions(device.services, await device.listRecords('reflection'));
  const steps = {
    // The draft started before any record existed, so it has seen none of the text that it replaces.
    save: (device, draft) => saveDraft(device.services, draft),
    delete: (device, draft) => deleteRecord(device, { type: 'reflection', id: draft.recordId }),
    async keep(device) {
      for (const version of (await listVersions(device)).slice(-1))
        await keepVersion(device.services, version);
    },
    async discard(device) {
      for (const version of (await listVersions(device)).slice(-1)) await deleteRecord(device, version);
    },
    async restore(device) {
      for (const item of (await listDeleted(device)).slice(-1)) await restoreItem(device.services, item);
    },
  };
  const stepArbitrary = fc.tuple(
    fc.constantFrom('save', ...Object.keys(steps)),
    fc.constantFrom('A', 'B', 'C'),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }), async (sequence) => {
      const device = await createDevice();
      const draft = await openDraft(device);
      for (const [name, text] of sequence) await steps[name](device, { ...draft, text });

      const reachableTexts = [
        ...(await device.listRecords('reflection')).map(getRecordText),
        ...[...(await listVersions(device)), ...(await listDeleted(device))].map(getRecordText),
      ];
      const savedTexts = new Set(sequence.filter(([name]) => name === 'save').map(([, text]) => text));
      expect(reachableTexts.sort()).toEqual([...savedTexts].sort());
    }),
    { numRuns: 30 },
  );
});

it('pages through the journal with one whole count for each month', async () => {
  const device = await createDevice();
  await addStreak(device, TODAY, PAGE_SIZE + 15);
  const active = await device.getActiveEdition();

  const firstPage = await getJournalPage(device.services, active, null);
  const lastPage = await getJournalPage(device.services, active, firstPage.nextCursor);

  const entries = [...firstPage.items, ...lastPage.items];
  expect(entries).toHaveLength(PAGE_SIZE + 15);
  expect(entries.flatMap(({ monthCount }) => monthCount ?? [])).toEqual([10, 28, 7]);
  expect(lastPage.nextCursor).toBeNull();
});

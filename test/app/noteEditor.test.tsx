import { screen, waitFor } from '@testing-library/react-native';

import { addNote, deleteRecord } from '../factories';
import { launchApp, press, relaunchApp } from '../launchApp';
import { createDevice } from '../testDevice';
import { addVersion, enterDraft, findField, listDrafts, saveText, waitForEditorToClose } from '../writing';

async function openSavedNote({ otherText } = {}) {
  const device = await createDevice();
  const note = await addNote(device);
  if (otherText) await addVersion(device, note, { text: otherText });
  await launchApp(device, `note/JHN/3?verse=16&noteId=${note.id}`);
  return { device, note };
}

it('saves a note on a canonical verse that it shows under the edition’s numbers', async () => {
  const device = await createDevice({ editionIds: ['en-dra'] });
  await launchApp(device, 'note/PSA/23?verse=1');
  expect(await screen.findByText('Psalm 22:1')).toBeVisible();

  await saveText('A shepherd');

  expect(await device.listRecords('note')).toMatchObject([{ chapter: 23, verse: 1, text: 'A shepherd' }]);
});

it('saves a note on a chapter', async () => {
  const device = await createDevice();
  await launchApp(device, 'note/PSA/23');

  await saveText('The whole psalm');

  expect(await device.listRecords('note')).toMatchObject([{ bookId: 'PSA', chapter: 23, verse: null }]);
});

it('edits a saved note', async () => {
  const { device, note } = await openSavedNote();

  await saveText('A better note');

  expect(await device.listRecords('note')).toMatchObject([{ id: note.id, text: 'A better note' }]);
});

it('leads from Today to an unfinished note', async () => {
  const device = await createDevice();
  await launchApp(device, 'note/JHN/3?verse=16');
  await enterDraft('Half a note');
  await relaunchApp(device);

  await press('Unfinished note, John 3:16');

  expect(await findField()).toHaveDisplayValue('Half a note');
});

it('keeps the drafts of a verse and of its chapter apart', async () => {
  const device = await createDevice();
  await launchApp(device, 'note/JHN/3?verse=16');
  await enterDraft('Half a note');

  await relaunchApp(device, 'note/JHN/3');

  expect(await findField()).toHaveDisplayValue('');
});

it('saves the draft of a note that was deleted meanwhile', async () => {
  const { device, note } = await openSavedNote();
  await enterDraft('Still writing');
  await deleteRecord(device, note);
  await relaunchApp(device);

  await press('Unfinished note, John 3:16');
  await press('Save');

  await waitForEditorToClose();
  expect(await device.listRecords('note')).toMatchObject([{ text: 'Still writing' }]);
});

it('restores a deleted note on undo', async () => {
  const { device } = await openSavedNote();
  await press('Delete note');
  await press('Delete');
  await waitForEditorToClose();
  expect(await device.listRecords('note')).toEqual([]);

  await press('Undo');

  await waitFor(async () => expect(await device.listRecords('note')).toHaveLength(1));
});

it('warns that deleting a note erases its draft', async () => {
  const { device } = await openSavedNote();
  await enterDraft('Still writing');

  await press('Delete note');
  expect(await screen.findByText(/^Your unsaved changes will be erased/)).toBeVisible();
  await press('Delete');

  await waitForEditorToClose();
  expect(await listDrafts(device)).toEqual([]);
});

it('puts a kept version in the field', async () => {
  await openSavedNote({ otherText: 'From tablet' });

  await press('Keep this one');

  expect(await screen.findByDisplayValue('From tablet')).toBeVisible();
  expect(await screen.findByText('A note')).toBeVisible();
});

it('does not let a version replace unsaved text', async () => {
  await openSavedNote({ otherText: 'From tablet' });

  await enterDraft('Still writing');

  expect(await screen.findByRole('button', { name: 'Keep this one' })).toBeDisabled();
});

it.each(['note/XYZ/1', 'note/JHN/99', 'note/JHN/three', 'note/JHN/3?verse=1.5'])(
  'explains the link %s',
  async (path) => {
    await launchApp(await createDevice(), path);

    expect(await screen.findByText('This passage was not found')).toBeVisible();
  },
);

it('explains a link to a note that does not exist', async () => {
  await launchApp(await createDevice(), 'note/JHN/3?noteId=missing');

  expect(await screen.findByText('This note is no longer here')).toBeVisible();
});

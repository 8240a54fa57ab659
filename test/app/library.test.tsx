import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addChapterRead, addFavorite, addHighlight, addNote, addReflection } from '../factories';
import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';

async function deleteItem(name) {
  const item = await screen.findByRole('button', { name });
  fireEvent(item, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

const waitForRemoval = (name) => waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());

it.each([
  ['favorites', 'No favorites yet'],
  ['highlights', 'No highlights yet'],
  ['notes', 'No notes yet'],
  ['activity', 'No activity yet'],
  ['unknown', 'No favorites yet'],
])('shows the empty state of segment %s', async (segment, title) => {
  await launchApp(await createDevice(), `library?segment=${segment}`);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it("shows a favorite under the active edition's numbers", async () => {
  const device = await createDevice({ editionIds: ['en-dra'] });
  await addFavorite(device, 'PSA 23:1');

  await launchApp(device, 'library');

  expect(await screen.findByRole('button', { name: /^Psalm 22:1, .*my shepherd/ })).toBeOnTheScreen();
});

it('shows a verse that the active edition lacks from another edition', async () => {
  const device = await createDevice({ editionIds: ['hr-kok', 'en-kjv'] });
  await addFavorite(device, 'GEN 1:1');

  await launchApp(device, 'library');

  expect(
    await screen.findByRole('button', { name: /^Genesis 1:1, King James.*In the beginning/ }),
  ).toBeOnTheScreen();
});

it('explains a verse that no downloaded edition has', async () => {
  const device = await createDevice({ editionIds: ['hr-kok'] });
  await addFavorite(device, 'GEN 1:1');

  await launchApp(device, 'library');

  expect(
    await screen.findByRole('button', { name: /^Genesis 1:1, .*not in your downloaded editions/ }),
  ).toBeOnTheScreen();
});

it('restores a deleted favorite on undo', async () => {
  const device = await createDevice();
  await addFavorite(device, 'JHN 3:16');
  await launchApp(device, 'library');
  await deleteItem(/^John 3:16/);
  await screen.findByText('No favorites yet');

  await press('Undo');

  expect(await screen.findByRole('button', { name: /^John 3:16/ })).toBeOnTheScreen();
});

it('keeps an item whose delete fails', async () => {
  const device = await createDevice();
  await addNote(device);
  await launchApp(device, 'library?segment=notes');
  await screen.findByText('A note');
  device.hasWriteFault = true;

  await deleteItem(/^John 3:16/);

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('A note')).toBeOnTheScreen();
});

it('filters highlights by color', async () => {
  const device = await createDevice();
  await addHighlight(device, 'JHN 3:16', 'yellow');
  await addHighlight(device, 'PSA 23:1', 'blue');
  await launchApp(device, 'library');
  await press('Highlights', 'tab');

  await press('Blue', 'radio');

  expect(await screen.findByRole('button', { name: /^Psalm 23:1, Blue/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^John 3:16/ })).toBeNull();
});

it('shows a chapter note without a verse', async () => {
  const device = await createDevice();
  await addNote(device, { verse: null });

  await launchApp(device, 'library?segment=notes');

  expect(await screen.findByRole('button', { name: /^John 3, .*A note/ })).toBeOnTheScreen();
  expect(screen.queryByText(/not in your downloaded editions/)).toBeNull();
});

it("opens a favorite at its verse in the active edition's Reader", async () => {
  const device = await createDevice({ editionIds: ['en-dra'] });
  await addFavorite(device, 'PSA 23:1');
  await launchApp(device, 'library');

  await press(/^Psalm 22:1/);

  expect(await screen.findByRole('button', { name: /^1 .*my shepherd/ })).toBeOnTheScreen();
});

it('shows a note as it was edited', async () => {
  const device = await createDevice();
  await addNote(device);
  await launchApp(device, 'library?segment=notes');
  await press('Edit the note on John 3:16');
  fireEvent.changeText(await screen.findByLabelText('Your note'), 'A second thought');

  await press('Save');

  expect(await screen.findByRole('button', { name: /^John 3:16, .*A second thought/ })).toBeOnTheScreen();
});

it('lists activity by day, newest first', async () => {
  const device = await createDevice();
  await addNote(device);
  await addChapterRead(device, 'GEN', 1, { localDate: '2027-03-09' });
  await addReflection(device, '2026-12-31');

  await launchApp(device, 'library?segment=activity');

  await screen.findByRole('button', { name: 'Genesis 1, Chapter read' });
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Library', 'Today', 'Yesterday', 'Thursday, December 31, 2026']);
});

it("lists a chapter read in another edition under the active edition's number", async () => {
  const device = await createDevice({ editionIds: ['en-kjv', 'en-dra'] });
  await addChapterRead(device, 'PSA', 22, { editionId: 'en-dra' });

  await launchApp(device, 'library?segment=activity');

  expect(await screen.findByRole('button', { name: 'Psalm 23, Chapter read' })).toBeOnTheScreen();
});

it('keeps a reflection when its delete is cancelled', async () => {
  const device = await createDevice();
  await addReflection(device, '2027-03-10');
  await launchApp(device, 'library?segment=activity');
  await deleteItem(/^John 3:16, Reflection/);

  await press('Cancel');

  expect(await device.listRecords('reflection')).toHaveLength(1);
});

it('deletes a reflection once that is confirmed', async () => {
  const device = await createDevice();
  await addReflection(device, '2027-03-10');
  await launchApp(device, 'library?segment=activity');
  await deleteItem(/^John 3:16, Reflection/);

  await press(/^Delete/);

  await waitForRemoval(/^John 3:16, Reflection/);
  expect(await device.listRecords('reflection')).toEqual([]);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { addNote, addReflection, deleteRecord } from '../factories';
import { press } from '../launchApp';
import { searchOn } from '../searchDriver';
import { createDevice } from '../testDevice';

async function createDeviceWithWriting() {
  const device = await createDevice();
  await addReflection(device, '2027-03-01', { answer: 'A quiet café in the morning.' });
  await addReflection(device, '2027-03-02', { answer: 'Nothing to add.' });
  const note = await addNote(device, { text: 'Morning prayer,\nthen the CAFE.' });
  return { device, note };
}

it('finds reflections and notes by words in any order', async () => {
  await searchOn((await createDeviceWithWriting()).device, 'morning cafe', 'journal/search');

  expect(await screen.findByText('2 entries')).toBeOnTheScreen();
  expect(screen.getByText('café')).toHaveStyle({ textDecorationLine: 'underline' });
});

it('filters by type', async () => {
  await searchOn((await createDeviceWithWriting()).device, 'cafe', 'journal/search');

  await press('Notes', 'radio');

  await screen.findByText('1 entry');
  expect(screen.getByRole('button', { name: /Morning prayer/ })).toBeOnTheScreen();
});

it('drops a result that is edited to no longer match', async () => {
  await searchOn((await createDeviceWithWriting()).device, 'cafe', 'journal/search');
  await press(/Morning prayer/);
  fireEvent.changeText(await screen.findByLabelText('Your note'), 'Evening prayer');

  await press('Save');

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
});

it('omits deleted writing', async () => {
  const { device, note } = await createDeviceWithWriting();
  await deleteRecord(device, note);

  await searchOn(device, 'prayer', 'journal/search');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

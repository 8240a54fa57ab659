import { screen } from '@testing-library/react-native';

import { launchApp, press } from '../launchApp';
import { findChapter, findVerse, openPassagePicker, waitForPositions } from '../readerDriver';
import { createDevice } from '../testDevice';

describe('turning chapters', () => {
  it.each([
    ['read/GEN/50', 'Next chapter, Exodus 1', 'Exodus 1'],
    ['read/MAT/1', 'Previous chapter, Malachi 4', 'Malachi 4'],
    ['read/PSA/117', 'Continue to Psalm 118', 'Psalm 118'],
  ])('goes from %s by "%s"', async (path, control, expected) => {
    await launchApp(await createDevice(), path);

    await press(control);

    expect(await findChapter(expected)).toBeOnTheScreen();
  });

  it('offers no chapter after the last one', async () => {
    await launchApp(await createDevice(), 'read/REV/22');
    await screen.findByText('End of Revelation 22');

    expect(screen.queryByLabelText(/^(Next chapter|Continue to)/)).toBeNull();
  });

  it('opens the chapter chosen in the picker', async () => {
    const device = await createDevice();
    await launchApp(device, 'read/PSA/117');

    await openPassagePicker();
    await press('Ruth');
    await press('Chapter 2');

    expect(await findChapter('Ruth 2')).toBeOnTheScreen();
    await waitForPositions(device, ['RUT 2:1']);
  });
});

describe('links', () => {
  it('marks the verse when asked to', async () => {
    await launchApp(await createDevice(), 'read/JHN/3/16?shouldFlash=true');

    expect(await findVerse(16)).toContainElement(screen.getByTestId('verse-flash'));
  });

  it.each([
    ['read/JHN/99', 'John 21'],
    ['read/JHN/-4', 'John 1'],
    ['read/JHN/3/999', 'John 3'],
  ])('opens the passage nearest to %s and says so', async (path, expected) => {
    await launchApp(await createDevice(), path);

    expect(await findChapter(expected)).toBeOnTheScreen();
    expect(await screen.findByRole('alert')).toHaveTextContent(/nearest/);
  });

  it('opens the first chapter when the numbers are not numbers', async () => {
    await launchApp(await createDevice(), 'read/jhn/abc/def');

    expect(await findChapter('John 1')).toBeOnTheScreen();
  });

  it('offers the picker for an unknown book', async () => {
    await launchApp(await createDevice(), 'read/XYZ/1');
    await screen.findByText('That passage could not be found');

    await press('Choose a passage');
    await press('Jude');
    await press('Chapter 1');

    expect(await findChapter('Jude 1')).toBeOnTheScreen();
  });

  it('opens a book that the edition lacks once another edition is chosen', async () => {
    await launchApp(await createDevice({ editionIds: ['hr-kok', 'en-kjv'] }), 'read/GEN/2');
    await screen.findByText('Genesis is not in this edition');

    await press('Choose another edition');
    await press(/^King James/, 'radio');

    expect(await findChapter('Genesis 2')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { addChapterRead } from '../factories';
import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';

const findButton = (name) => screen.findByRole('button', { name });

it('shows the read chapters of each book', async () => {
  const device = await createDevice();
  await addChapterRead(device, 'GEN', 1);

  await launchApp(device, 'bible');

  expect(await findButton('Genesis, 1 of 50 chapters')).toBeOnTheScreen();
});

it('does not count a second reading of a chapter toward its testament', async () => {
  const device = await createDevice();
  await addChapterRead(device, 'GEN', 1);
  await addChapterRead(device, 'GEN', 1);

  await launchApp(device, 'bible');

  expect(await screen.findByText('1 of 929')).toBeOnTheScreen();
});

it('opens a book’s grid with its read chapters filled', async () => {
  const device = await createDevice();
  await addChapterRead(device, 'RUT', 2);
  await launchApp(device, 'bible');

  await press(/^Ruth,/);

  expect(await findButton('Chapter 2, read')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Chapter \d$/ })).toHaveLength(3);
});

it('opens the first unread chapter from the summary', async () => {
  const device = await createDevice();
  await addChapterRead(device, 'RUT', 1);
  await addChapterRead(device, 'RUT', 3);
  await launchApp(device, 'book/RUT');

  await press('2 of 4 chapters, Next up: chapter 2');

  expect(await findButton(/^1 And Naomi had a kinsman/)).toBeOnTheScreen();
});

it('says when a whole book is read', async () => {
  const device = await createDevice();
  await addChapterRead(device, 'JUD', 1);

  await launchApp(device, 'book/JUD');

  expect(await screen.findByText('You have read this whole book')).toBeOnTheScreen();
});

it('opens a chapter under the edition’s printed number', async () => {
  await launchApp(await createDevice({ editionIds: ['en-dra'] }), 'book/PSA');

  await press('Chapter 22');

  expect(await findButton(/^1 The LORD is my shepherd/i)).toBeOnTheScreen();
});

it('fills the grid on return from the Reader', async () => {
  await launchApp(await createDevice(), 'book/RUT');
  await press('Chapter 1');

  await press('Mark as read');
  await press('Back');

  expect(await findButton('Chapter 1, read')).toBeOnTheScreen();
});

it('fills KJV Psalm 23 after DRA Psalm 22 is read', async () => {
  const device = await createDevice({ editionIds: ['en-kjv', 'en-dra'] });
  await addChapterRead(device, 'PSA', 22, { editionId: 'en-dra' });

  await launchApp(device, 'book/PSA');

  expect(await findButton(/, read$/)).toHaveAccessibleName('Chapter 23, read');
});

it('leads from a missing testament to the editions', async () => {
  await launchApp(await createDevice({ editionIds: ['hr-kok'] }), 'bible');

  await press(/^Old Testament, Not in this edition/);

  expect(await screen.findByRole('heading', { name: 'Bible editions' })).toBeOnTheScreen();
});

it('explains a book that the edition lacks', async () => {
  await launchApp(await createDevice(), 'book/TOB');

  expect(await screen.findByText('This book is not in your edition')).toBeOnTheScreen();
});

it.each(['book/XYZ', 'theme/unknown', 'plan/constructor'])(
  'leads from the link %s to the books',
  async (path) => {
    await launchApp(await createDevice(), path);

    await press('Open the Bible');

    expect(await findButton(/^Genesis,/)).toBeOnTheScreen();
  },
);

it('shows the books for an unknown segment', async () => {
  await launchApp(await createDevice(), 'bible?segment=unknown');

  expect(await screen.findByRole('tab', { name: 'Books' })).toBeSelected();
});

it('opens Search from the header', async () => {
  await launchApp(await createDevice(), 'bible');

  await press('Search the Bible');

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

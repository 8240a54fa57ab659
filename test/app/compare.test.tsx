import { screen } from '@testing-library/react-native';

import { launchApp, press } from '../launchApp';
import { openPsalm23, selectVerse } from '../readerDriver';
import { createDevice } from '../testDevice';

it("shows the selected verse under each edition's own number and direction", async () => {
  await openPsalm23({ editionIds: ['en-kjv', 'en-dra', 'ar-svd'] });

  await selectVerse(1);
  await press('Compare');

  expect(await screen.findByText('Psalm 22:1')).toBeOnTheScreen();
  expect(screen.getAllByText('The LORD is my shepherd; I shall not want.')).toHaveLength(2);
  expect(screen.getByText('آية PSA 23:1')).toHaveStyle({ writingDirection: 'rtl' });
});

it('says that an edition lacks the verse', async () => {
  await launchApp(await createDevice({ editionIds: ['en-kjv', 'hr-kok'] }), 'compare?verseKeys=PSA%2023:1');

  expect(await screen.findByText('This edition does not include this verse.')).toBeOnTheScreen();
});

it('suggests a download when there is one edition', async () => {
  await launchApp(await createDevice(), 'compare?verseKeys=PSA%2023:1');

  expect(await screen.findByText(/^Download another edition/)).toBeOnTheScreen();
});

it.each(['compare', 'compare?verseKeys=nonsense', 'compare?verseKeys=JHN%2099:1'])(
  'explains %s',
  async (path) => {
    await launchApp(await createDevice(), path);

    expect(await screen.findByText('No verses to compare')).toBeOnTheScreen();
  },
);

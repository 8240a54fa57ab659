import { fireEvent, screen } from '@testing-library/react-native';

import { addFavorite, addHighlight, addNote } from '../factories';
import { launchApp, press, user } from '../launchApp';
import {
  findChapter,
  findVerse,
  openPsalm23,
  selectVerse,
  switchEdition,
  waitForRecords,
} from '../readerDriver';
import { createDevice } from '../testDevice';

const PSALM_23 = { bookId: 'PSA', chapter: 23 };

describe('highlights', () => {
  it('colors every selected verse', async () => {
    await openPsalm23();

    await selectVerse(1);
    await user.press(await findVerse(2));
    await press('Highlight in green');

    expect(await screen.findAllByLabelText(/Highlighted in green$/)).toHaveLength(2);
  });

  it('follows the verse between editions', async () => {
    const device = await createDevice({ editionIds: ['en-kjv', 'en-dra'] });
    await launchApp(device, 'read/PSA/51');
    await selectVerse(10);
    await press('Highlight in yellow');

    await switchEdition(/^Douay-Rheims/);
    await screen.findByLabelText(/^12 Create in me.*Highlighted in yellow$/);
    await selectVerse(12);
    await press('Highlight in blue');
    await waitForRecords(device, 'highlight', [{ chapter: 51, verse: 10, color: 'blue' }]);

    await switchEdition(/^King James/);
    await findChapter('Psalm 51');
    await selectVerse(10);
    await press('Remove highlight');
    await waitForRecords(device, 'highlight', []);
  });

  it('colors both printed parts of a split verse', async () => {
    const device = await createDevice({ editionIds: ['en-dra'] });
    await addHighlight(device, 'PSA 51:0');

    await launchApp(device, 'read/PSA/51');

    expect(await screen.findAllByLabelText(/Highlighted in yellow$/)).toHaveLength(2);
  });

  it('says so when the write fails', async () => {
    const device = await openPsalm23();
    await selectVerse(1);
    device.hasWriteFault = true;

    await press('Highlight in green');

    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be saved/);
  });
});

describe('saving', () => {
  it('marks a saved verse', async () => {
    await openPsalm23();

    await selectVerse(4);
    await press('Save');

    expect(await screen.findByLabelText(/^4 .*, Saved$/)).toBeOnTheScreen();
  });

  it('removes a saved verse', async () => {
    const device = await createDevice();
    await addFavorite(device, 'PSA 23:4');
    await launchApp(device, 'read/PSA/23');

    await selectVerse(4);
    await press('Saved. Remove from Favorites');

    await screen.findByText('Removed from Favorites');
    await waitForRecords(device, 'favorite', []);
  });
});

describe('copy and share', () => {
  it('copies the text with the printed reference and the edition', async () => {
    const device = await openPsalm23({ editionIds: ['en-dra'] });

    await selectVerse(1);
    await press('Copy');

    await screen.findByText('Psalm 22:1 copied');
    expect(device.sharing.copyText).toHaveBeenCalledWith(
      'The LORD is my shepherd; I shall not want.\nPsalm 22:1 (DRA)',
    );
  });

  it('shares verses in reading order and marks a gap', async () => {
    const device = await openPsalm23();

    await selectVerse(3);
    await user.press(await findVerse(1));
    await press('Share');

    expect(device.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^The LORD .* want\. … He restoreth .*\nPsalm 23:1,3 \(KJV\)$/),
    );
  });

  it.each([
    ['Copy', 'copyText', /could not be copied/],
    ['Share', 'shareText', /could not be shared/],
  ])('says so when %s fails', async (action, method, message) => {
    const device = await openPsalm23();
    device.sharing[method].mockRejectedValue(new Error('unavailable'));

    await selectVerse(1);
    await press(action);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });
});

describe('notes', () => {
  it("opens the verse's existing note", async () => {
    const device = await createDevice();
    await addNote(device, { ...PSALM_23, verse: 4, text: 'Not alone' });
    await launchApp(device, 'read/PSA/23');
    await screen.findByLabelText(/^4 .*, Has a note$/);

    await selectVerse(4);
    await press('Note');

    expect(await screen.findByDisplayValue('Not alone')).toBeOnTheScreen();
  });

  it.each(['From phone', 'From tablet'])('reaches "%s" among the notes on one verse', async (text) => {
    const device = await createDevice();
    await addNote(device, { ...PSALM_23, verse: 4, text: 'From phone' });
    await addNote(device, { ...PSALM_23, verse: 4, text: 'From tablet' });
    await launchApp(device, 'read/PSA/23');

    await selectVerse(4);
    await press('Note');
    await press(new RegExp(text));

    expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
  });

  it('anchors a chapter note to the canonical chapter', async () => {
    const device = await openPsalm23({ editionIds: ['en-dra'] });
    await findVerse(1);

    await press('Chapter note');
    fireEvent.changeText(await screen.findByDisplayValue(''), 'The whole psalm');
    await press('Save');

    await screen.findByRole('button', { name: '1 note on this chapter' });
    await waitForRecords(device, 'note', [{ ...PSALM_23, verse: null }]);
  });

  it.each([114, 115])('shows a note on KJV Psalm 116 in DRA Psalm %d', async (chapter) => {
    const device = await createDevice({ editionIds: ['en-dra'] });
    await addNote(device, { bookId: 'PSA', chapter: 116, verse: null, text: 'He heard' });
    await launchApp(device, `read/PSA/${chapter}?editionId=en-dra`);

    await press('1 note on this chapter');

    expect(await screen.findByDisplayValue('He heard')).toBeOnTheScreen();
  });
});

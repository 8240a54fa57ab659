import { screen, waitFor } from '@testing-library/react-native';

import { Store } from '@/database/Store';
import { saveReadingPosition } from '@/services/readingPositions';

import { addHighlight } from '../factories';
import { launchApp, press } from '../launchApp';
import {
  layOutChapter,
  openPassagePicker,
  openPsalm23,
  scrollToVerse,
  selectVerse,
  waitForPositions,
} from '../readerDriver';
import { createDevice } from '../testDevice';

const mockRenderedVerses = [];
const mockRenderedTexts = [];
jest.mock('@/components/reader/VerseRow', () => {
  const { VerseRow } = jest.requireActual('@/components/reader/VerseRow');
  // Wrapping the inner function keeps the real memo comparison.
  const type = (props) => {
    mockRenderedVerses.push(props.number);
    mockRenderedTexts.push(props.text);
    return VerseRow.type(props);
  };
  return { VerseRow: { ...VerseRow, type } };
});

const PSALM_24_PATTERN = /^1 The earth is the LORD/;

const findHiddenVerse = (label) => screen.findByLabelText(label, { includeHiddenElements: true });

describe('rendering', () => {
  it('renders only the highlighted row again', async () => {
    await openPsalm23();
    await layOutChapter();
    await findHiddenVerse(PSALM_24_PATTERN);
    mockRenderedVerses.length = 0;

    await selectVerse(4);
    await press('Highlight in green');
    await screen.findByLabelText(/Highlighted in green$/);

    expect(new Set(mockRenderedVerses)).toEqual(new Set([4]));
  });

  it('renders no row again for a scroll that saves the position and marks the chapter', async () => {
    const device = await openPsalm23();
    await layOutChapter();
    await findHiddenVerse(PSALM_24_PATTERN);
    mockRenderedVerses.length = 0;

    scrollToVerse(5);
    await screen.findByText('Chapter read');
    await waitForPositions(device, ['PSA 23:5']);

    expect(mockRenderedVerses).toEqual([]);
  });
});

it('fills the scroll indicator of a chapter that opens at its last verse', async () => {
  await launchApp(await createDevice(), 'read/PSA/23/6');

  await layOutChapter();

  await waitFor(() =>
    expect(screen.getByTestId('scroll-progress')).toHaveStyle({ transform: [{ scaleX: 1 }] }),
  );
});

describe('the next chapter', () => {
  it('is out of a screen reader’s reach until the page turns', async () => {
    await openPsalm23();

    await findHiddenVerse(PSALM_24_PATTERN);

    expect(screen.queryByLabelText(PSALM_24_PATTERN)).toBeNull();
  });

  it('is revealed without rendering its first verse again', async () => {
    await openPsalm23();
    await findHiddenVerse(PSALM_24_PATTERN);
    mockRenderedTexts.length = 0;

    await press('Next chapter, Psalm 24');
    await screen.findByText('End of Psalm 24');

    expect(mockRenderedTexts).not.toContainEqual(expect.stringContaining('and the fulness thereof'));
  });

  it('shows a highlight that arrived while it was hidden', async () => {
    const subscribe = jest.spyOn(Store.prototype, 'subscribe');
    await openPsalm23();
    const runningApp = { services: { store: subscribe.mock.contexts[0] } };
    subscribe.mockRestore();
    await findHiddenVerse(PSALM_24_PATTERN);

    await addHighlight(runningApp, 'PSA 24:1', 'blue');
    await press('Next chapter, Psalm 24');

    expect(await screen.findByLabelText(/^1 The earth .*Highlighted in blue$/)).toBeOnTheScreen();
  });

  it('does not replace the previous chapter', async () => {
    await openPsalm23();
    await findHiddenVerse(PSALM_24_PATTERN);

    await press('Previous chapter, Psalm 22');

    expect(await screen.findByLabelText(/^1 My God, my God/)).toBeOnTheScreen();
  });

  it('opens at the verse of a recent position in it', async () => {
    const device = await createDevice();
    await saveReadingPosition(device.services, 'en-kjv', { bookId: 'PSA', chapter: 24, verse: 7 });
    await launchApp(device, 'read/PSA/23');
    await findHiddenVerse(PSALM_24_PATTERN);

    await openPassagePicker();
    await press(/Psalm 24:7/);
    await screen.findByText('End of Psalm 24');

    expect(await layOutChapter()).toBe(7);
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, press } from '../launchApp';
import { layOutChapter, openPsalm23, scrollToVerse, selectVerse, waitForPositions } from '../readerDriver';
import { createDevice } from '../testDevice';

const mockRenderedVerses = [];
jest.mock('@/components/reader/VerseRow', () => {
  const { VerseRow } = jest.requireActual('@/components/reader/VerseRow');
  // Wrapping the inner function keeps the real memo comparison.
  const type = (props) => {
    mockRenderedVerses.push(props.number);
    return VerseRow.type(props);
  };
  return { VerseRow: { ...VerseRow, type } };
});

describe('rendering', () => {
  it('renders only the highlighted row again', async () => {
    await openPsalm23();
    await layOutChapter();
    mockRenderedVerses.length = 0;

    await selectVerse(4);
    await press('Highlight in green');
    await screen.findByLabelText(/Highlighted in green$/);

    expect(new Set(mockRenderedVerses)).toEqual(new Set([4]));
  });

  it('renders no row again for a scroll that saves the position and marks the chapter', async () => {
    const device = await openPsalm23();
    await layOutChapter();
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

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { toVerseKey } from '@/domain/scripture';
import { listReadingPositions } from '@/services/readingPositions';

import { launchApp, press } from './launchApp';
import { createDevice } from './testDevice';

const HEADING_HEIGHT = 120;
const VIEWPORT_HEIGHT = 700;
const DEFAULT_ROW_HEIGHT = 100;
const VERSE_LABEL_PATTERN = /^\d+ /;

let geometry = { rowHeight: DEFAULT_ROW_HEIGHT, rowCount: 0, viewportHeight: VIEWPORT_HEIGHT };

const getRowTop = (rowIndex) => HEADING_HEIGHT + rowIndex * geometry.rowHeight;
const getContentHeight = () => getRowTop(geometry.rowCount) + geometry.viewportHeight;
const getScrollView = () => screen.getByTestId('chapter-scroll');
const createLayoutEvent = (height) => ({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });

export async function openPsalm23(options?) {
  const device = await createDevice(options);
  await launchApp(device, 'read/PSA/23');
  return device;
}

export const findVerse = (number) => screen.findByRole('button', { name: new RegExp(`^${number} `) });

export const findChapter = (reference) => screen.findByRole('heading', { name: reference });

function sendScrollEvent(offset) {
  fireEvent.scroll(getScrollView(), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: getContentHeight() },
      layoutMeasurement: { width: 390, height: geometry.viewportHeight },
    },
  });
}

/**
 * Reports a layout with rows of equal height, as the native views would, and echoes the scroll that the
 * Reader requests. Returns the number of the verse that it scrolled to, or null if it did not scroll.
 */
export async function layOutChapter({
  rowHeight = DEFAULT_ROW_HEIGHT,
  viewportHeight = VIEWPORT_HEIGHT,
} = {}) {
  await screen.findByText(/^End of /);
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  const rows = screen.getAllByLabelText(VERSE_LABEL_PATTERN);
  geometry = { rowHeight, rowCount: rows.length, viewportHeight };
  await act(async () => {
    getScrollView().props.onLayout(createLayoutEvent(viewportHeight));
    getScrollView().props.onContentSizeChange(390, getContentHeight());
    screen.getByTestId('chapter-heading').props.onLayout(createLayoutEvent(HEADING_HEIGHT));
    rows.forEach((row) => row.props.onLayout(createLayoutEvent(rowHeight)));
    await new Promise((resolve) => requestAnimationFrame(resolve));
  });
  const offset = scrollTo.mock.lastCall?.[0].y;
  if (offset === undefined) return null;
  sendScrollEvent(offset);
  return (offset - HEADING_HEIGHT) / rowHeight + 1;
}

/** Scrolls as the user does. The chapter's verses must be numbered from 1 without gaps. */
export function scrollToVerse(number) {
  sendScrollEvent(getRowTop(number - 1));
}

export function scrollToEnd() {
  scrollToVerse(geometry.rowCount);
}

export async function selectVerse(number) {
  fireEvent(await findVerse(number), 'longPress');
}

export async function openPassagePicker() {
  await press(/, choose a passage$/);
}

async function listPositionKeys(device) {
  return (await listReadingPositions(device.services, 10)).map(toVerseKey);
}

export function waitForPositions(device, verseKeys) {
  return waitFor(async () => expect(await listPositionKeys(device)).toEqual(verseKeys));
}

export function waitForRecords(device, type, records) {
  return waitFor(async () => expect(await device.listRecords(type)).toMatchObject(records));
}

/** Writes commit in order, so every write that began before the highlight's is stored once it shows. */
export async function waitForEarlierWrites() {
  await selectVerse(1);
  await press('Highlight in pink');
  await screen.findByLabelText(/^1 .*Highlighted in pink/);
}

export async function switchEdition(name) {
  await press(/^Change edition/);
  await press(name, 'radio');
}

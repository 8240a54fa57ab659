import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launchApp } from '../launchApp';
import {
  findChapter,
  findVerse,
  openPsalm23,
  selectVerse,
  waitForEarlierWrites,
  waitForPositions,
} from '../readerDriver';
import { createDevice } from '../testDevice';

const STEP_COUNT = 6;
const { width } = Dimensions.get('window');

function createTouchEvent(previous, current) {
  const touch = {
    touchActive: true,
    previousPageX: previous.x,
    previousPageY: previous.y,
    currentPageX: current.x,
    currentPageY: current.y,
    currentTimeStamp: current.time,
  };
  return {
    nativeEvent: { touches: [touch] },
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: current.time,
    },
  };
}

/** Sends one finger's drag through the responder system's steps. Returns whether the Reader took it. */
async function simulateDrag({
  dx,
  dy = 0,
  startX = width / 2,
  durationMs = 1200,
  end = 'onResponderRelease',
}) {
  await findVerse(1);
  const getHandlers = () => screen.getByTestId('chapter-swipe').props;
  const [start, ...points] = Array.from({ length: STEP_COUNT + 1 }, (_, step) => {
    const fraction = step / STEP_COUNT;
    return { x: startX + dx * fraction, y: 300 + dy * fraction, time: durationMs * fraction };
  });
  const events = points.map((point, index) => createTouchEvent(points[index - 1] ?? start, point));
  let isResponder = false;
  getHandlers().onStartShouldSetResponderCapture(createTouchEvent(start, start));
  for (const event of events) {
    if (isResponder) await act(async () => getHandlers().onResponderMove(event));
    else if ((isResponder = getHandlers().onMoveShouldSetResponderCapture(event)))
      getHandlers().onResponderGrant(event);
  }
  if (isResponder) await act(async () => getHandlers()[end](events.at(-1)));
  return isResponder;
}

it.each([
  ['en', -120, 'JHN 4:1'],
  ['en', 120, 'JHN 2:1'],
  ['ar', 120, 'JHN 4:1'],
])('in language %s, a swipe of %d points opens %s', async (uiLanguage, dx, expected) => {
  const device = await createDevice({ settings: { uiLanguage } });
  await launchApp(device, 'read/JHN/3');

  await simulateDrag({ dx });

  await waitForPositions(device, [expected]);
});

it('turns the page on a short, quick flick', async () => {
  await openPsalm23();

  await simulateDrag({ dx: -48, durationMs: 60 });

  expect(await findChapter('Psalm 24')).toBeOnTheScreen();
});

it('turns one page for each swipe', async () => {
  await openPsalm23();
  await simulateDrag({ dx: -120 });
  await findChapter('Psalm 24');

  await simulateDrag({ dx: -120 });

  expect(await findChapter('Psalm 25')).toBeOnTheScreen();
});

it.each([
  ['a short swipe', { dx: -30 }],
  ['a swipe that the system cancels', { dx: -120, end: 'onResponderTerminate' }],
])('stays in the chapter after %s', async (_, gesture) => {
  await openPsalm23();

  await simulateDrag(gesture);
  await waitForEarlierWrites();

  expect(await findChapter('Psalm 23')).toBeOnTheScreen();
});

it.each([
  ['a diagonal scroll', { dx: -120, dy: 120 }],
  ['a swipe from the left edge', { dx: 120, startX: 10 }],
  ['a swipe from the right edge', { dx: -120, startX: width - 10 }],
])('leaves %s to the system', async (_, gesture) => {
  await openPsalm23();

  expect(await simulateDrag(gesture)).toBe(false);
});

it('takes no swipe while a verse is selected', async () => {
  await openPsalm23();
  await selectVerse(1);
  await screen.findByRole('button', { name: 'Highlight in pink' });

  expect(await simulateDrag({ dx: -120 })).toBe(false);
});

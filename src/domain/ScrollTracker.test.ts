import fc from 'fast-check';

import { ScrollTracker } from './ScrollTracker';

const HEADING_HEIGHT = 100;
const VIEWPORT_HEIGHT = 500;
const ROW_HEIGHTS = Array(20).fill(100);

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Returns a function that reports a scroll event under this layout. */
function layOut(tracker, rowHeights = ROW_HEIGHTS, viewportHeight = VIEWPORT_HEIGHT) {
  const contentHeight = HEADING_HEIGHT + sum(rowHeights) + VIEWPORT_HEIGHT;
  tracker.setHeadingHeight(HEADING_HEIGHT);
  rowHeights.forEach((height, index) => tracker.setRowHeight(index, height));
  tracker.setContentHeight(contentHeight);
  tracker.setViewportHeight(viewportHeight);
  return (offset, changes = {}) =>
    tracker.handleScroll({ offset, contentHeight, viewportHeight, ...changes });
}

function createTracker(initialRowIndex = 0) {
  const tracker = new ScrollTracker(ROW_HEIGHTS.length, initialRowIndex);
  return { tracker, scroll: layOut(tracker) };
}

it('restores any row to an offset at which that row is the top one', () => {
  const rowHeights = fc.array(fc.double({ min: 44, max: 900, noNaN: true }), {
    minLength: 2,
    maxLength: 176,
  });
  fc.assert(
    fc.property(rowHeights, fc.nat(), (heights, seed) => {
      const rowIndex = 1 + (seed % (heights.length - 1));
      const restored = new ScrollTracker(heights.length, rowIndex);
      layOut(restored, heights);
      const scroll = layOut(new ScrollTracker(heights.length, 0), heights);

      expect(scroll(Math.round(restored.requestRestore())).rowIndex).toBe(rowIndex);
    }),
  );
});

it('does not restore until the rows above are measured', () => {
  const tracker = new ScrollTracker(20, 10);
  layOut(tracker, ROW_HEIGHTS.slice(0, 5));

  expect(tracker.requestRestore()).toBeNull();
});

it('ignores the repeated and rounded events of a restore', () => {
  const { tracker, scroll } = createTracker(19);
  const offset = tracker.requestRestore();

  expect([scroll(offset), scroll(offset + 0.5), scroll(offset)]).toEqual([null, null, null]);
});

it('ignores a late event of an earlier restore', () => {
  const { tracker } = createTracker(10);
  const firstOffset = tracker.requestRestore();
  const scroll = layOut(tracker, Array(20).fill(150));
  const secondOffset = tracker.requestRestore();

  expect([scroll(firstOffset), scroll(secondOffset)]).toEqual([null, null]);
});

it('reports a scroll that has no drag event', () => {
  const { tracker, scroll } = createTracker(10);
  scroll(tracker.requestRestore());

  expect(scroll(600)).toEqual({ rowIndex: 5, hasReachedEnd: false });
});

it('does not restore when only rows below the anchor change', () => {
  const { tracker, scroll } = createTracker();
  scroll(650);

  layOut(tracker, [...ROW_HEIGHTS.slice(0, 10), ...Array(10).fill(300)]);

  expect(tracker.requestRestore()).toBeNull();
});

it('ignores a scroll that arrives with a new content height', () => {
  expect(createTracker().scroll(600, { contentHeight: 9000 })).toBeNull();
});

it('ignores a scroll between a layout change and its restore', () => {
  const { tracker, scroll } = createTracker(10);
  scroll(tracker.requestRestore());

  expect(layOut(tracker, Array(20).fill(150))(1590, { isRestorePending: true })).toBeNull();
});

it('ignores the clamp after the viewport grows', () => {
  const { tracker, scroll } = createTracker();
  scroll(2100);

  expect(layOut(tracker, ROW_HEIGHTS, 800)(1800)).toBeNull();
});

it('reaches the end when the last row is wholly on screen', () => {
  const { scroll } = createTracker();

  expect([scroll(1599).hasReachedEnd, scroll(1600).hasReachedEnd]).toEqual([false, true]);
});

it('does not reach the end on the rebound from a pull at the top', () => {
  const scroll = layOut(new ScrollTracker(2, 0), [100, 100]);
  scroll(-60);

  expect(scroll(0).hasReachedEnd).toBe(false);
});

describe('revealing a row', () => {
  it('leaves a row that is clear', () => {
    expect(createTracker().tracker.requestReveal(1, 200)).toBeNull();
  });

  it('scrolls a covered row just clear', () => {
    expect(createTracker().tracker.requestReveal(3, 200)).toBe(200);
  });

  it('keeps the top of a tall row on screen', () => {
    expect(createTracker().tracker.requestReveal(3, 450)).toBe(400);
  });

  it('ignores each frame of the animation, and no scroll after it', () => {
    const { tracker, scroll } = createTracker();
    tracker.requestReveal(3, 200);

    expect([40, 150, 199, 200].map((offset) => scroll(offset))).toEqual([null, null, null, null]);
    expect(scroll(100)).not.toBeNull();
  });

  it('reports a drag that interrupts the animation', () => {
    const { tracker, scroll } = createTracker();
    tracker.requestReveal(3, 200);

    tracker.handleDragStart();

    expect(scroll(100)).not.toBeNull();
  });
});

import { act, screen } from '@testing-library/react-native';

import { addChapterRead } from '../factories';
import { launchApp, press, setAppState } from '../launchApp';
import {
  findChapter,
  findVerse,
  layOutChapter,
  openPassagePicker,
  scrollToEnd,
  scrollToVerse,
  switchEdition,
  waitForEarlierWrites,
  waitForRecords,
} from '../readerDriver';
import { createDevice } from '../testDevice';

const MARK_UNREAD = 'Read. Mark as unread';
const READ_BEFORE = /^Read before/;

async function expectReadCount(device, count) {
  await waitForEarlierWrites();
  await waitForRecords(device, 'chapterRead', Array(count).fill({}));
}

const TICK_MS = 1000;
const tickCallbacks = new Set();

// Only the one-second interval is faked, so that a slow machine adds no seconds and other timers still run.
beforeEach(() => {
  const { setInterval, clearInterval } = global;
  jest.spyOn(global, 'setInterval').mockImplementation((callback, delay) => {
    if (delay !== TICK_MS) return setInterval(callback, delay);
    tickCallbacks.add(callback);
    return callback;
  });
  jest
    .spyOn(global, 'clearInterval')
    .mockImplementation((timer) => tickCallbacks.delete(timer) || clearInterval(timer));
});

afterEach(() => {
  setInterval.mockRestore();
  clearInterval.mockRestore();
});

describe('by time', () => {
  function passSeconds(seconds) {
    return act(async () => {
      for (let second = 0; second < seconds; second += 1) tickCallbacks.forEach((callback) => callback());
    });
  }

  async function openPsalm() {
    const device = await createDevice();
    await launchApp(device, 'read/PSA/117');
    await layOutChapter();
    return device;
  }

  it('marks a chapter after 30 seconds', async () => {
    const device = await openPsalm();

    await passSeconds(30);

    await waitForRecords(device, 'chapterRead', [{ bookId: 'PSA', chapter: 117, localDate: '2027-03-10' }]);
  });

  it('does not mark a chapter that fits the screen after 2 seconds', async () => {
    const device = await openPsalm();

    await passSeconds(2);

    await expectReadCount(device, 0);
  });

  it('does not count the time in the background', async () => {
    const device = await openPsalm();

    await passSeconds(5);
    await setAppState('background');
    await passSeconds(60);
    await setAppState('active');

    await expectReadCount(device, 0);
  });

  it('adds up the time before and after the background', async () => {
    const device = await openPsalm();

    await passSeconds(20);
    await setAppState('background');
    await setAppState('active');
    await passSeconds(10);

    await expectReadCount(device, 1);
  });

  it('does not count the time under another screen', async () => {
    const device = await openPsalm();

    await press(/^Change edition/);
    await passSeconds(60);
    await press('Back');

    await expectReadCount(device, 0);
  });

  it('does not count the time in the picker', async () => {
    const device = await openPsalm();

    await openPassagePicker();
    await passSeconds(60);
    await press('Close');

    await expectReadCount(device, 0);
  });

  it('starts again in the next chapter', async () => {
    const device = await openPsalm();

    await passSeconds(20);
    await press(/^Next chapter/);
    await findChapter('Psalm 118');
    await passSeconds(20);

    await expectReadCount(device, 0);
  });
});

describe('by scrolling', () => {
  it('marks a chapter once per visit', async () => {
    const device = await createDevice();
    await launchApp(device, 'read/GEN/1');
    await layOutChapter();

    scrollToEnd();
    await screen.findByLabelText(MARK_UNREAD);
    scrollToVerse(2);
    scrollToEnd();

    await expectReadCount(device, 1);
  });

  it('marks the next chapter too', async () => {
    const device = await createDevice();
    await launchApp(device, 'read/PSA/22');
    await layOutChapter();
    scrollToEnd();

    await press(/^Next chapter/);
    await findChapter('Psalm 23');
    await layOutChapter();
    scrollToEnd();

    await expectReadCount(device, 2);
  });

  it('does not mark a chapter that a link opens at its last verse', async () => {
    const device = await createDevice();
    await launchApp(device, 'read/GEN/1/31?shouldFlash=true');

    expect(await layOutChapter()).toBe(31);
    scrollToVerse(29);

    await expectReadCount(device, 0);
  });

  it('adds a read when a chapter is read again', async () => {
    const device = await createDevice();
    await addChapterRead(device, 'GEN', 1, { localDate: '2027-03-01' });
    await launchApp(device, 'read/GEN/1');
    await layOutChapter();

    scrollToEnd();

    await expectReadCount(device, 2);
  });

  it('does not mark a chapter that was marked unread in this visit', async () => {
    const device = await createDevice();
    await addChapterRead(device, 'GEN', 1);
    await launchApp(device, 'read/GEN/1');
    await layOutChapter();
    await press(MARK_UNREAD);
    await screen.findByLabelText('Mark as read');

    scrollToEnd();

    await expectReadCount(device, 0);
  });
});

describe('by the button', () => {
  it('restores every read on undo', async () => {
    const device = await createDevice();
    await addChapterRead(device, 'PSA', 117, { localDate: '2027-03-01' });
    await addChapterRead(device, 'PSA', 117);
    await launchApp(device, 'read/PSA/117');

    await press(MARK_UNREAD);
    await waitForRecords(device, 'chapterRead', []);
    await press('Undo');

    await expectReadCount(device, 2);
  });

  it('says so when the write fails', async () => {
    const device = await createDevice();
    await launchApp(device, 'read/PSA/117');
    await findVerse(1);
    device.hasWriteFault = true;

    await press('Mark as read');

    expect(await screen.findByRole('alert')).toHaveTextContent(/could not be saved/);
  });

  it('announces the hundredth chapter', async () => {
    const device = await createDevice();
    for (let chapter = 1; chapter < 100; chapter += 1) await addChapterRead(device, 'PSA', chapter);
    await launchApp(device, 'read/PSA/117');

    await press('Mark as read');

    expect(await screen.findByText('Milestone: 100 chapters read')).toBeOnTheScreen();
  });
});

describe('a chapter read on an earlier day', () => {
  async function openOptions() {
    const device = await createDevice();
    await addChapterRead(device, 'PSA', 117, { localDate: '2027-03-01' });
    await addChapterRead(device, 'PSA', 117, { localDate: '2026-12-24' });
    await launchApp(device, 'read/PSA/117');
    await press(READ_BEFORE);
    return device;
  }

  it('shows the date of its last read', async () => {
    await openOptions();

    expect(await screen.findByText('Last read on Mar 1, 2027')).toBeOnTheScreen();
  });

  it('can be marked read today, keeping the earlier reads', async () => {
    const device = await openOptions();

    await press('Mark as read today');

    await screen.findByLabelText(MARK_UNREAD);
    const dates = (await device.listRecords('chapterRead')).map(({ localDate }) => localDate);
    expect(dates.sort()).toEqual(['2026-12-24', '2027-03-01', '2027-03-10']);
  });

  it('can be marked unread', async () => {
    const device = await openOptions();

    await press('Mark as unread');

    await waitForRecords(device, 'chapterRead', []);
  });
});

describe('across editions', () => {
  it('shows DRA Psalm 22 as read in KJV Psalm 23', async () => {
    await launchApp(await createDevice({ editionIds: ['en-dra', 'en-kjv'] }), 'read/PSA/22?editionId=en-dra');
    await press('Mark as read');

    await switchEdition(/^King James/);

    await findChapter('Psalm 23');
    expect(await screen.findByLabelText(MARK_UNREAD)).toBeOnTheScreen();
  });

  it('fills only DRA Psalm 114, which is half of a KJV psalm', async () => {
    const device = await createDevice({ editionIds: ['en-dra'] });
    await launchApp(device, 'read/PSA/114?editionId=en-dra');

    await press('Mark as read');
    await screen.findByLabelText(MARK_UNREAD);
    await press(/^Next chapter/);

    await screen.findByText('End of Psalm 115');
    await waitForEarlierWrites();
    expect(screen.getByLabelText('Mark as read')).toBeOnTheScreen();
  });

  it("deletes another edition's reads when marked unread", async () => {
    const device = await createDevice({ editionIds: ['en-kjv', 'en-dra'] });
    for (const chapter of [114, 115, 116])
      await addChapterRead(device, 'PSA', chapter, { editionId: 'en-dra' });
    await launchApp(device, 'read/PSA/116');

    await press(MARK_UNREAD);

    await waitForRecords(device, 'chapterRead', [{ chapter: 116 }]);
  });
});

import fc from 'fast-check';

import { getGoalOnDate } from './dailyGoal';
import { mergeRecords } from './mergeRecords';

const TODAY = '2027-03-10';

const createNote = (text, updatedAt) => ({ type: 'note', id: 'id', text, updatedAt, deletedAt: null });
const createDeleted = (record) => ({ ...record, deletedAt: record.updatedAt });
const createPurged = (updatedAt, recordType = 'note') =>
  createDeleted({ type: 'purged', recordType, id: 'id', updatedAt });
const createVersion = (updatedAt) => ({ ...createNote('Text', updatedAt), type: 'textVersion' });

function createSettings(updatedAt, goalsByDate) {
  const goalHistory = Object.entries(goalsByDate).map(([localDate, dailyGoal]) => ({ localDate, dailyGoal }));
  return {
    type: 'settings',
    id: 'id',
    updatedAt,
    deletedAt: null,
    goalHistory,
    dailyGoal: goalHistory.at(-1).dailyGoal,
  };
}

function mergeOnPhone(
  local,
  remote,
  { baseSequence = 1, remoteDeviceId = 'tablet', sentUpdatedAt = undefined } = {},
) {
  return mergeRecords(
    { record: local, deviceId: 'phone', baseSequence, sentUpdatedAt },
    { record: remote, deviceId: remoteDeviceId },
    TODAY,
  );
}

describe('text', () => {
  const [older, newer] = [createNote('Older', 1), createNote('Newer', 2)];

  it('keeps a newer local text and the remote one as another version', () => {
    expect(mergeOnPhone(newer, older)).toEqual({
      record: newer,
      needsPush: true,
      losingText: { record: older, isDeleted: false },
    });
  });

  it('takes a newer remote text and keeps the local one as another version', () => {
    expect(mergeOnPhone(older, newer)).toEqual({
      record: newer,
      needsPush: false,
      losingText: { record: older, isDeleted: false },
    });
  });

  it('stamps the winner of a tie later than the text that it replaces', () => {
    const result = mergeOnPhone(older, createNote('Tied', 1));

    expect(result).toMatchObject({ record: createNote('Tied', 2), needsPush: true });
  });

  it('keeps no version of identical text', () => {
    expect(mergeOnPhone(older, { ...older, updatedAt: 2 }).losingText).toBeNull();
  });

  it.each([
    ['loses to a delete', older, createDeleted(newer)],
    ['loses to a purged record', older, createPurged(2)],
    ['was deleted before it lost', createDeleted(older), newer],
  ])('lists text that %s in Recently deleted', (_title, loser, winner) => {
    const expected = { record: winner, losingText: { record: loser, isDeleted: true } };

    expect(mergeOnPhone(loser, winner)).toMatchObject(expected);
    expect(mergeOnPhone(winner, loser)).toMatchObject(expected);
  });

  it('revives a purged record with a later edit', () => {
    expect(mergeOnPhone(newer, createPurged(1))).toEqual({
      record: newer,
      needsPush: true,
      losingText: null,
    });
  });

  it('does not bring back the content of a delete that either side has purged', () => {
    const expected = { record: createPurged(1), needsPush: false, losingText: null };

    expect(mergeOnPhone(createPurged(1), createDeleted(older))).toEqual(expected);
    expect(mergeOnPhone(createDeleted(older), createPurged(1))).toEqual(expected);
  });

  it("does not treat the device's own earlier version as a conflict", () => {
    const result = mergeOnPhone(newer, older, { remoteDeviceId: 'phone', sentUpdatedAt: older.updatedAt });

    expect(result).toEqual({ record: newer, needsPush: true, losingText: null });
  });

  it("takes the device's own current version as the acknowledgement", () => {
    const result = mergeOnPhone(newer, newer, { remoteDeviceId: 'phone', sentUpdatedAt: newer.updatedAt });

    expect(result.needsPush).toBe(false);
  });

  it("keeps the device's own earlier text when this database did not send it", () => {
    expect(mergeOnPhone(newer, older, { remoteDeviceId: 'phone' }).losingText.record).toBe(older);
  });

  it("keeps the local text when the device's own later version comes back", () => {
    expect(mergeOnPhone(older, newer, { remoteDeviceId: 'phone' }).losingText.record).toBe(older);
  });

  const noteArbitrary = fc
    .tuple(fc.constantFrom('A', 'B'), fc.nat(2), fc.boolean())
    .map(([text, updatedAt, isLive]) =>
      isLive ? createNote(text, updatedAt) : createDeleted(createNote(text, updatedAt)),
    );

  it('gives the same result on either device, ties included', () => {
    fc.assert(
      fc.property(noteArbitrary, noteArbitrary, (phoneNote, tabletNote) => {
        const { record, losingText } = mergeOnPhone(phoneNote, tabletNote);
        const local = { record: tabletNote, deviceId: 'tablet', baseSequence: 1 };

        expect(mergeRecords(local, { record: phoneNote, deviceId: 'phone' }, TODAY)).toMatchObject({
          record,
          losingText,
        });
      }),
    );
  });

  it('keeps both texts', () => {
    fc.assert(
      fc.property(noteArbitrary, noteArbitrary, (local, remote) => {
        const { record, losingText } = mergeOnPhone(local, remote);

        expect([record.text, losingText?.record.text]).toEqual(
          expect.arrayContaining([local.text, remote.text]),
        );
      }),
    );
  });
});

it.each([
  ['a live text version to a later discard', createVersion(1), createDeleted(createVersion(2))],
  [
    'a restorable text version to a later purged one',
    createDeleted(createVersion(1)),
    createPurged(2, 'textVersion'),
  ],
  [
    'the milestone that was achieved first',
    { type: 'milestone', achievedAt: 1, updatedAt: 1, deletedAt: null },
    { type: 'milestone', achievedAt: 2, updatedAt: 2, deletedAt: null },
  ],
])('prefers %s', (_title, expected, other) => {
  expect(mergeOnPhone(expected, other).record).toBe(expected);
  expect(mergeOnPhone(other, expected).record).toBe(expected);
});

describe('settings', () => {
  const listGoals = ({ record }, dates) => dates.map((localDate) => getGoalOnDate(record, localDate));

  it("takes the account's settings on first sign-in, although they are older", () => {
    const remote = createSettings(1, { '2027-01-01': 3 });

    const result = mergeOnPhone(createSettings(2, { '2027-03-01': 1 }), remote, { baseSequence: 0 });

    expect(result).toMatchObject({ record: remote, needsPush: false });
  });

  it("keeps the device's goals for the days before the account's first one", () => {
    const [local, remote] = [createSettings(2, { '2026-06-01': 5 }), createSettings(1, { '2027-01-01': 3 })];

    const result = mergeOnPhone(local, remote, { baseSequence: 0 });

    expect(listGoals(result, ['2026-12-31', '2027-01-01', TODAY])).toEqual([5, 3, 3]);
    expect(result.needsPush).toBe(true);
  });

  it('keeps a losing goal for the past days on which it held', () => {
    const local = createSettings(1, { '2027-01-01': 1, '2027-03-05': 4 });

    const result = mergeOnPhone(local, createSettings(2, { '2027-01-01': 1 }));

    expect(listGoals(result, ['2027-03-04', '2027-03-09', TODAY])).toEqual([1, 4, 1]);
  });
});

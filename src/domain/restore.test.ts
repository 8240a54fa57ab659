import fc from 'fast-check';

import { planRestoreChange } from './restore';

const NOW = 5;
const createNote = (updatedAt, fields = {}) => ({
  type: 'note',
  id: 'id',
  text: 'a',
  updatedAt,
  deletedAt: null,
  ...fields,
});
const createMilestone = (achievedAt, updatedAt) => ({
  type: 'milestone',
  id: 'id',
  achievedAt,
  updatedAt,
  deletedAt: null,
});

const time = fc.nat(10);
const note = fc
  .tuple(time, fc.boolean())
  .map(([at, isDeleted]) => createNote(at, { deletedAt: isDeleted ? at : null }));
const purged = time.map((at) => ({ type: 'purged', id: 'id', updatedAt: at, deletedAt: at }));
const localNote = fc.option(fc.oneof(note, purged), { nil: undefined });

it('changes nothing the second time', () => {
  fc.assert(
    fc.property(note, localNote, (backup, local) => {
      const restored = planRestoreChange(backup, local, NOW)?.record ?? local;
      expect(planRestoreChange(backup, restored, NOW)).toBeNull();
    }),
  );
});

it('stores only versions that are newer than the local one', () => {
  fc.assert(
    fc.property(note, fc.oneof(note, purged), (backup, local) => {
      const change = planRestoreChange(backup, local, NOW);
      fc.pre(change !== null);
      expect(change.record.updatedAt).toBeGreaterThan(local.updatedAt);
    }),
  );
});

it('keeps the earliest date of a milestone', () => {
  fc.assert(
    fc.property(fc.tuple(time, time), fc.tuple(time, time), (backupTimes, localTimes) => {
      const local = createMilestone(...localTimes);
      const restored = planRestoreChange(createMilestone(...backupTimes), local, NOW)?.record ?? local;
      expect(restored.achievedAt).toBe(Math.min(backupTimes[0], localTimes[0]));
    }),
  );
});

it('brings a deleted record back with its latest text', () => {
  const local = createNote(3, { text: 'edited', deletedAt: 3 });

  expect(planRestoreChange(createNote(1), local, NOW)).toEqual({
    action: 'undelete',
    record: createNote(NOW, { text: 'edited' }),
  });
});

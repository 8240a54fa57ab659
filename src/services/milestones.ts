import { whereDateBetween } from '@/database/queries';
import { addLocalDays, parseLocalDate } from '@/domain/localDate';
import {
  listReadingMilestones,
  listStreakMilestones,
  STREAK_MILESTONE_IDS,
  STREAK_TARGETS,
} from '@/domain/milestones';
import { createKeyedId, type MilestoneId } from '@/domain/records';
import { calculateStreaks, findStreakCompletionDate } from '@/domain/streak';

import { type ActiveEdition, getActiveEdition } from './activeEdition';
import { getToday, type Services } from './Services';
import { getSettings } from './settings';
import { getReadingProgress } from './statistics';

/** Returns the milestones that were not recorded before. `achievedAt` is limited to the present, its default. */
function recordMilestones(
  { store }: Services,
  reachedIds: readonly MilestoneId[],
  achievedAt = Infinity,
): Promise<MilestoneId[]> {
  return store.transact(async (transaction) => {
    const recordedIds = (await store.records.listLive('milestone')).map(({ milestoneId }) => milestoneId);
    const newIds = reachedIds.filter((milestoneId) => !recordedIds.includes(milestoneId));
    for (const milestoneId of newIds) {
      const id = createKeyedId('milestone', milestoneId);
      await transaction.saveRecord('milestone', id, {
        milestoneId,
        achievedAt: Math.min(achievedAt, transaction.now),
      });
    }
    return newIds;
  });
}

/** Reads no further back than the longest streak milestone, so its cost does not grow with the journal. */
export async function recordStreakMilestones(services: Services): Promise<MilestoneId[]> {
  const today = getToday(services);
  const isRecent = whereDateBetween(addLocalDays(today, -STREAK_TARGETS.streak_100), today);
  const dates = (await services.store.records.listLive('reflection', isRecent)).map(
    ({ localDate }) => localDate,
  );
  return recordMilestones(services, listStreakMilestones(calculateStreaks(dates, today).currentStreak));
}

export async function recordReadingMilestones(
  services: Services,
  active: ActiveEdition,
): Promise<MilestoneId[]> {
  const { readChapterKeys } = await getReadingProgress(services, active);
  return recordMilestones(services, listReadingMilestones(readChapterKeys.size, active.outline));
}

/** Merged reflections can complete a run that has since ended. Each milestone takes the date that completed it. */
async function recordPastStreakMilestones(services: Services): Promise<void> {
  const today = getToday(services);
  const dates = (await services.store.reflectionDates.listValues()).filter((localDate) => localDate <= today);
  for (const milestoneId of STREAK_MILESTONE_IDS) {
    const localDate = findStreakCompletionDate(dates, STREAK_TARGETS[milestoneId]);
    if (localDate) await recordMilestones(services, [milestoneId], parseLocalDate(localDate).getTime());
  }
}

/** For records that arrived by sync or restore, which are not celebrated. */
export async function recordAllMilestones(services: Services): Promise<void> {
  await recordPastStreakMilestones(services);
  const active = await getActiveEdition(services, (await getSettings(services)).editionId);
  if (active) await recordReadingMilestones(services, active);
}

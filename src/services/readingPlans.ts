import { Q } from '@nozbe/watermelondb';

import { addLocalDays, toLocalDate } from '@/domain/localDate';
import { findReadChapters } from '@/domain/readChapters';
import {
  createSchedule,
  findMissingTestament,
  getRescheduledStartDate,
  type PlanDay,
  type StartedPlan,
} from '@/domain/readingPlans';
import { createKeyedId, type PlanId } from '@/domain/records';

import type { ActiveEdition } from './activeEdition';
import { getToday, type Services } from './Services';

/** The greatest difference between the dates of one instant in two time zones. */
const MAX_TIME_ZONE_DAY_OFFSET = 2;

/** Returns the started plans that the edition can serve, most recently started first. */
export async function listStartedPlans(
  { store }: Services,
  { edition, outline }: ActiveEdition,
): Promise<StartedPlan[]> {
  const records = (await store.records.listLive('readingPlan', Q.sortBy('started_at', Q.desc))).filter(
    ({ planId }) => !findMissingTestament(planId, outline),
  );
  const oldest = records.at(-1);
  if (!oldest) return [];
  // `local_date` is indexed and `read_at` is not.
  const firstDate = addLocalDays(toLocalDate(oldest.startedAt), -MAX_TIME_ZONE_DAY_OFFSET);
  const reads = await store.records.listLive('chapterRead', Q.where('local_date', Q.gte(firstDate)));
  return records.map((record) => {
    const planReads = reads.filter(({ readAt }) => readAt >= record.startedAt);
    return {
      record,
      ...createSchedule(record.planId, outline, findReadChapters(edition.id, outline, planReads)),
    };
  });
}

/** Starts at day 1 with no chapter read, replacing an earlier run of the same plan. */
export async function startPlan(services: Services, planId: PlanId): Promise<void> {
  await services.store.transact((transaction) =>
    transaction.saveRecord('readingPlan', createKeyedId('readingPlan', planId), {
      planId,
      startDate: getToday(services),
      startedAt: transaction.now,
    }),
  );
}

/** Moves the schedule so that `day` is today. Read chapters stay read. */
export function reschedulePlan(services: Services, planId: PlanId, day: PlanDay): Promise<void> {
  return services.store.transact(async (transaction) => {
    const record = await services.store.records.findLive('readingPlan', createKeyedId('readingPlan', planId));
    if (!record) return;
    await transaction.saveRecord('readingPlan', record.id, {
      planId,
      startDate: getRescheduledStartDate(day, getToday(services)),
      startedAt: record.startedAt,
    });
  });
}

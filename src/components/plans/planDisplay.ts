import type { PlanDay } from '@/domain/readingPlans';
import type { PlanId } from '@/domain/records';
import type { Formatters } from '@/i18n/formatters';

import type { IconName } from '../Icon';

export const PLAN_ICONS: Record<PlanId, IconName> = {
  bible_year: 'calendar',
  new_testament_90: 'sunrise',
  gospels_30: 'compass',
  psalms_proverbs_60: 'music',
};

/** "Genesis 49–50 · Exodus 1" */
export function formatPlanDay({ chapters }: PlanDay, { formatChapters }: Formatters): string {
  const bookIds = [...new Set(chapters.map(({ bookId }) => bookId))];
  const listNumbers = (id: string): number[] =>
    chapters.filter(({ bookId }) => bookId === id).map(({ chapter }) => chapter);
  return bookIds.map((bookId) => formatChapters(bookId, listNumbers(bookId))).join(' · ');
}
